const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator, so that a seed always replays the same simulation. */
export class RandomSource {
  private state: number;

  constructor(seed: number) {
    this.state = ((seed * 2_654_435_761) % (MODULUS - 1)) + 1;
  }

  /** Returns an integer from 0 to `count` - 1. */
  pickIndex(count: number): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return Math.floor((this.state / MODULUS) * count);
  }

  pickItem<T>(items: readonly T[]): T {
    return items[this.pickIndex(items.length)]!;
  }

  /** Returns true in `percentage` of the calls. */
  drawChance(percentage: number): boolean {
    return this.pickIndex(100) < percentage;
  }
}
