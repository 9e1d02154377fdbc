const MAX_TICK_BOX_COUNT = 50;
const BATCH_SIZES = [1, 2, 5, 10, 20, 50, 100];
const MAX_BATCH_SIZE = 200;

/** Returns one label for each tick box: "3" for a plate, or "11–20" for a batch in a long run. */
export function listPlateLabels(plateCount: number): string[] {
  const batchSize =
    BATCH_SIZES.find((size) => plateCount <= size * MAX_TICK_BOX_COUNT) ?? MAX_BATCH_SIZE;
  return Array.from({ length: Math.ceil(plateCount / batchSize) }, (_, index) => {
    const firstPlate = index * batchSize + 1;
    const lastPlate = Math.min(firstPlate + batchSize - 1, plateCount);
    return firstPlate === lastPlate ? `${firstPlate}` : `${firstPlate}–${lastPlate}`;
  });
}
