/* eslint-disable no-bitwise -- The generator is defined on 32-bit integers. */

const HEX_BYTES = Array.from({length: 256}, (_, byte) =>
  byte.toString(16).padStart(2, '0'),
);

/** The sfc32 generator. Its 128-bit state keeps millions of generated ids distinct. */
export class SeededRandom {
  private readonly state: Int32Array;

  constructor(seed: number) {
    this.state = Int32Array.of(0x9e3779b9, seed, seed / 2 ** 32, 1);
    for (let round = 0; round < 15; round++) {
      this.nextUint32();
    }
  }

  nextUint32(): number {
    const {state} = this;
    const output = (state[0]! + state[1]! + state[3]!) | 0;
    state[3]! += 1;
    state[0] = state[1]! ^ (state[1]! >>> 9);
    state[1] = state[2]! + (state[2]! << 3);
    state[2] = ((state[2]! << 21) | (state[2]! >>> 11)) + output;
    return output >>> 0;
  }

  /** Returns a number in [min, max). */
  nextFloat(min = 0, max = 1): number {
    return min + (this.nextUint32() / 2 ** 32) * (max - min);
  }

  /** Returns an integer in [min, max]. */
  nextInteger(min: number, max: number): number {
    return Math.floor(this.nextFloat(min, max + 1));
  }

  nextBoolean(probability = 0.5): boolean {
    return this.nextFloat() < probability;
  }

  /** Returns a version 4 UUID. */
  nextId(): string {
    let hex = '';
    for (let wordIndex = 0; wordIndex < 4; wordIndex++) {
      const word = this.nextUint32();
      for (let shift = 0; shift < 32; shift += 8) {
        hex += HEX_BYTES[(word >>> shift) & 0xff];
      }
    }
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(13, 16)}-a${hex.slice(17, 20)}-${hex.slice(20)}`;
  }

  /** `items` must not be empty. */
  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.nextInteger(0, items.length - 1)]!;
  }
}
