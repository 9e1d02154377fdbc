const INITIAL_TRIPLE_CAPACITY = 16;

/** A growable typed array of vertices or index triples, at 12 bytes each. */
export class TripleList<Values extends Float32Array | Uint32Array> {
  /** Three elements per triple. Elements past `count` triples are unused. */
  values: Values;
  count = 0;

  constructor(private readonly ArrayType: new (length: number) => Values) {
    this.values = new ArrayType(INITIAL_TRIPLE_CAPACITY * 3);
  }

  push(first: number, second: number, third: number): void {
    const index = this.count * 3;
    if (index === this.values.length) {
      const largerValues = new this.ArrayType(Math.ceil(this.count * 1.5) * 3);
      largerValues.set(this.values);
      this.values = largerValues;
    }
    const { values } = this;
    values[index] = first;
    values[index + 1] = second;
    values[index + 2] = third;
    this.count += 1;
  }
}
