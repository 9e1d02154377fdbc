import type { ByteSource } from "../byte-source";
import { ImportError } from "../import-error";
import type { MeshResult } from "../import-result";
import type { WorkScheduler } from "../work-scheduler";
import { createMeshResult } from "./mesh-measurement";
import { parseCoordinate } from "./parse-coordinate";
import { streamText } from "./text-chunks";
import { COORDINATES_PER_TRIANGLE, TriangleAccumulator } from "./triangle-accumulator";

const VERTEX = String.raw`vertex\s+(\S{1,64})\s+(\S{1,64})\s+(\S{1,64})`;
/** The name is free text up to the end of the line, or up to the first facet of a one-line file. */
const SOLID_AND_NAME = String.raw`(end)?solid(?:(?!facet\s+normal)[^\r\n]){0,256}`;
const STATEMENT = new RegExp(`${VERTEX}|${SOLID_AND_NAME}`, "gi");
/** A statement this close to the end of a chunk may continue in the next one. */
const CHUNK_OVERLAP = 512;

export function isAsciiStl(head: string): boolean {
  return (
    /\bfacet\s[^]{0,400}?\bvertex\s+[-+.\d]/i.test(head) || /^\s*solid[^]*endsolid/i.test(head)
  );
}

class AsciiStlParser {
  private readonly accumulator = new TriangleAccumulator();
  private coordinates: number[] = [];
  private pendingText = "";
  private isSolidEnded = false;

  write(chunk: string): void {
    const text = this.pendingText + chunk;
    this.parseStatements(text, text.length - CHUNK_OVERLAP);
  }

  end(): MeshResult {
    this.parseStatements(this.pendingText, this.pendingText.length);
    // Some exporters omit "endsolid", so its absence means truncation only if facets are missing.
    if (this.coordinates.length > 0 || (!this.isSolidEnded && this.accumulator.isOpen())) {
      throw new ImportError("corrupt", "the ASCII STL file is truncated or has a partial facet");
    }
    return createMeshResult(this.accumulator.getMeasurement());
  }

  /** Parses the statements that end by `endIndex`, and keeps the rest of `text` pending. */
  private parseStatements(text: string, endIndex: number): void {
    const { coordinates } = this;
    let pendingIndex = Math.max(0, endIndex);
    STATEMENT.lastIndex = 0;
    for (let match = STATEMENT.exec(text); match; match = STATEMENT.exec(text)) {
      if (STATEMENT.lastIndex > endIndex) {
        pendingIndex = Math.min(pendingIndex, match.index);
        break;
      }
      this.isSolidEnded = match[4] !== undefined;
      if (match[1] === undefined) continue;
      coordinates.push(
        parseCoordinate(match[1]),
        parseCoordinate(match[2]),
        parseCoordinate(match[3]),
      );
    }
    this.pendingText = text.slice(pendingIndex);

    const triangleCount = Math.floor(coordinates.length / COORDINATES_PER_TRIANGLE);
    this.accumulator.addTriangles(coordinates, triangleCount);
    this.coordinates = coordinates.slice(triangleCount * COORDINATES_PER_TRIANGLE);
  }
}

export async function readAsciiStl(
  source: ByteSource,
  scheduler: WorkScheduler,
): Promise<MeshResult> {
  const parser = new AsciiStlParser();
  await streamText(source, scheduler, (text) => parser.write(text));
  return parser.end();
}
