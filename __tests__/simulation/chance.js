import { v4 } from 'uuid';

/** Every random choice of a run, from one seed. */
export function chanceFrom(seed) {
  let state = seed;
  function fraction() {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  }
  const below = count => Math.floor(fraction() * count);

  return {
    fraction,
    below,
    oneIn: count => below(count) === 0,
    pick: items => items[below(items.length)],
    /** A key of `weights`, as likely as its value is large. */
    weighted(weights) {
      const entries = Object.entries(weights);
      let rest = below(entries.reduce((sum, [, weight]) => sum + weight, 0));
      return entries.find(([, weight]) => (rest -= weight) < 0)[0];
    },
    uuid: () =>
      v4({ random: Uint8Array.from({ length: 16 }, () => below(256)) }),
  };
}
