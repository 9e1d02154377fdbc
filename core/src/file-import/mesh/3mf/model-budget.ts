import { assertWithinLimit, ImportError } from "../../import-error";

/** Far above any real project, and low enough that exponential nesting is refused quickly. */
const MAX_NODE_COUNT = 100_000;

/** Counts what all parts of one package put in memory, and throws `tooLarge` past a limit. */
export class ModelBudget {
  private triangleCount = 0;
  private vertexCount = 0;
  private nodeCount = 0;

  countTriangle(): void {
    this.triangleCount += 1;
    assertWithinLimit("triangleCount", this.triangleCount);
  }

  /** A mesh whose triangles share no vertex has three vertices for each. */
  countVertex(): void {
    this.vertexCount += 1;
    assertWithinLimit("triangleCount", this.vertexCount / 3);
  }

  /** A node is an object, a reference or a slicer's part. It counts when parsed and per visit. */
  countNodes(count: number): void {
    this.nodeCount += count;
    if (this.nodeCount <= MAX_NODE_COUNT) return;
    const message = `the 3MF scene exceeds MAX_NODE_COUNT ${MAX_NODE_COUNT}`;
    throw new ImportError("tooLarge", message, "triangleCount");
  }
}
