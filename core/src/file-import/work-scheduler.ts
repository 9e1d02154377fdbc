export interface ImportOptions {
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1, at most once per time slice. */
  onProgress?: (fraction: number) => void;
}

export class ImportCancelledError extends Error {
  constructor() {
    super("the import's signal was aborted");
    this.name = "ImportCancelledError";
  }
}

const TIME_SLICE_MS = 25;

/** Splits long work into time slices, between which the UI thread is free. */
export class WorkScheduler {
  private sliceStartTime = Date.now();

  constructor(private readonly options: ImportOptions = {}) {}

  /** Call between chunks of at most 20 ms of work. Rejects once the import is cancelled. */
  async yieldIfDue(progressFraction: number): Promise<void> {
    if (Date.now() - this.sliceStartTime >= TIME_SLICE_MS) {
      this.options.onProgress?.(progressFraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      this.sliceStartTime = Date.now();
    }
    if (this.options.signal?.aborted) throw new ImportCancelledError();
  }
}
