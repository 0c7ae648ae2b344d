export interface Random {
  /** Returns a number in `[min, max)`. */
  getNumber(min: number, max: number): number;
  /** Returns one of `items`, favouring the first ones as real usage favours a few apps. */
  pickItem<Item>(items: readonly Item[]): Item;
}

/** Returns a Mulberry32 generator: the same `seed` gives the same sequence. */
export function createRandom(seed: number): Random {
  let state = seed;
  const getFraction = (): number => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
  return {
    getNumber: (min, max) => min + getFraction() * (max - min),
    pickItem: (items) => items[Math.floor(getFraction() ** 2 * items.length)]!,
  };
}
