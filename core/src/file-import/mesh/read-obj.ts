import type { ByteSource } from "../byte-source";
import { assertWithinLimit, ImportError } from "../import-error";
import type { MeshResult } from "../import-result";
import type { WorkScheduler } from "../work-scheduler";
import { calculateFanOverlapArea } from "./fan-overlap";
import { createMeshResult } from "./mesh-measurement";
import { parseCoordinate } from "./parse-coordinate";
import { streamText } from "./text-chunks";
import { COORDINATES_PER_TRIANGLE, TriangleAccumulator } from "./triangle-accumulator";
import { TripleList } from "./triple-list";

const VERTEX_OR_FACE_LINE = /^[ \t]*([vf])[ \t]+([^\r\n#]*)/gm;
/** A face with fewer than three corners. */
const PARTIAL_FACE_LINE = /^[ \t]*f(?:[ \t]+[-\d/]+){0,2}[ \t]*$/;
const LINE_CONTINUATION = /\\(\r\n?|\n)/g;
const MAX_LINE_LENGTH = 256 * 1024;

export function isObj(head: string): boolean {
  return /^[ \t]*v([ \t]+[-+.\d][-+.,\deE]*){3}/m.test(head);
}

/** A final carriage return is skipped, because its line feed may be in the next chunk. */
function findLastLineEnd(text: string): number {
  return Math.max(text.lastIndexOf("\n"), text.slice(0, -1).lastIndexOf("\r")) + 1;
}

class ObjParser {
  private readonly accumulator = new TriangleAccumulator();
  private readonly vertices = new TripleList(Float32Array);
  private readonly isVertexUsed: boolean[] = [];
  private coordinates: number[] = [];
  private fanOverlapArea = 0;
  private pendingText = "";
  private isLastStatementFace = false;

  write(chunk: string): void {
    const text = this.pendingText + chunk;
    // Until its line break is complete, a trailing backslash is not yet a continuation.
    const heldBackLength = text.endsWith("\\\r") ? 2 : 0;
    const joinedText = text.slice(0, text.length - heldBackLength).replace(LINE_CONTINUATION, " ");
    const lineEnd = findLastLineEnd(joinedText);
    this.parseLines(joinedText.slice(0, lineEnd));
    this.pendingText = joinedText.slice(lineEnd) + text.slice(text.length - heldBackLength);
    if (this.pendingText.length > MAX_LINE_LENGTH) {
      throw new ImportError("corrupt", `an OBJ line exceeds MAX_LINE_LENGTH ${MAX_LINE_LENGTH}`);
    }
  }

  end(): MeshResult {
    this.parseLines(this.pendingText);
    if (this.isTruncated()) throw new ImportError("corrupt", "the OBJ file is truncated");
    const measurement = this.accumulator.getMeasurement();
    return createMeshResult({ ...measurement, area: measurement.area - this.fanOverlapArea });
  }

  /** OBJ has no end marker, so look for a file that stops mid-line with faces still to come. */
  private isTruncated(): boolean {
    if (PARTIAL_FACE_LINE.test(this.pendingText)) return true;
    const stopsMidLine = /^[ \t]*[vf][^\r]*$/.test(this.pendingText);
    const isSurfaceUnfinished = !this.isLastStatementFace || this.accumulator.isOpen();
    return stopsMidLine && isSurfaceUnfinished && this.isVertexUsed.includes(false);
  }

  private parseLines(text: string): void {
    for (const match of text.matchAll(VERTEX_OR_FACE_LINE)) {
      const fields = match[2]!.trimEnd().split(/\s+/);
      this.isLastStatementFace = match[1] === "f";
      if (this.isLastStatementFace) this.addFace(fields);
      else this.addVertex(fields);
    }
    // A mesh whose triangles share no vertex has three vertices for each.
    assertWithinLimit("triangleCount", Math.floor(this.vertices.count / 3));
    const triangleCount = this.coordinates.length / COORDINATES_PER_TRIANGLE;
    this.accumulator.addTriangles(this.coordinates, triangleCount);
    this.coordinates = [];
  }

  private addVertex(fields: string[]): void {
    this.isVertexUsed.push(false);
    this.vertices.push(
      parseCoordinate(fields[0]),
      parseCoordinate(fields[1]),
      parseCoordinate(fields[2]),
    );
  }

  private addFace(fields: string[]): void {
    const startIndex = this.coordinates.length;
    for (let corner = 2; corner < fields.length; corner += 1) {
      this.addCorner(fields[0]!);
      this.addCorner(fields[corner - 1]!);
      this.addCorner(fields[corner]!);
    }
    if (fields.length > 3) {
      this.fanOverlapArea += calculateFanOverlapArea(this.coordinates, startIndex);
    }
  }

  /** `field` is v, v/vt, v//vn or v/vt/vn. v counts from 1, or back from the latest vertex. */
  private addCorner(field: string): void {
    const { values, count } = this.vertices;
    const reference = parseInt(field, 10);
    const index = reference < 0 ? count + reference : reference - 1;
    if (!(index >= 0 && index < count)) {
      throw new ImportError("corrupt", `OBJ vertex ${reference} is outside 1 to ${count}`);
    }
    this.isVertexUsed[index] = true;
    this.coordinates.push(values[index * 3]!, values[index * 3 + 1]!, values[index * 3 + 2]!);
  }
}

export async function readObj(source: ByteSource, scheduler: WorkScheduler): Promise<MeshResult> {
  const parser = new ObjParser();
  await streamText(source, scheduler, (text) => parser.write(text));
  return parser.end();
}
