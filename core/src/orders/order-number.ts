import type { Order } from "./order";

const MIN_DIGIT_COUNT = 4;

/** Returns "0042" for 42. */
export function formatOrderNumber(number: number): string {
  return String(number).padStart(MIN_DIGIT_COUNT, "0");
}

/** Pass tombstones too: the quote of a deleted order may have been sent, so its number stays used. */
export function getNextOrderNumber(orders: readonly Pick<Order, "number">[]): number {
  let highestNumber = 0;
  for (const { number } of orders) if (number > highestNumber) highestNumber = number;
  return highestNumber + 1;
}

/** Returns the numbers that several live orders share, because two offline devices picked them. */
export function findDuplicateNumbers(orders: readonly Order[]): ReadonlySet<number> {
  const seenNumbers = new Set<number>();
  const duplicateNumbers = new Set<number>();
  for (const { number, deleted } of orders) {
    if (deleted) continue;
    if (seenNumbers.has(number)) duplicateNumbers.add(number);
    else seenNumbers.add(number);
  }
  return duplicateNumbers;
}
