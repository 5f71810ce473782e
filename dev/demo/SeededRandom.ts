/** A reproducible generator (mulberry32). */
export class SeededRandom {
  constructor(private state: number) {}

  /** From 0 up to, but excluding, 1. */
  nextFloat(): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  nextInteger(min: number, max: number): number {
    return min + Math.floor(this.nextFloat() * (max - min + 1));
  }

  nextBoolean(probability: number): boolean {
    return this.nextFloat() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.nextInteger(0, items.length - 1)] as Item;
  }
}
