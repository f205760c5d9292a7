/* eslint-disable no-bitwise */

/** The same seed always gives the same draws, so samples stay put between runs. */
export const createSeededRandom = (seed: string) => {
  let state = 0;
  const next = () => {
    state = (state + 0x9e3779b9) | 0;
    const mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    return (Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97) >>> 0) / 2 ** 32;
  };
  for (const character of seed) {
    state = (next() * 2 ** 32) ^ character.charCodeAt(0);
  }

  const between = (min: number, max: number) =>
    min + Math.floor(next() * (max - min + 1));

  return {
    between,
    chance: (probability: number) => next() < probability,
    pick: <Item>(items: readonly Item[]) =>
      items[between(0, items.length - 1)] as Item,
  };
};
