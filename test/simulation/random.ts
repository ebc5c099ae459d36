export type Random = ReturnType<typeof createRandom>;

/** A linear congruential generator, so that a seed reproduces a whole run. */
export function createRandom(seed: number) {
  let state = seed;

  function drawFraction() {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  }

  /** Includes both `min` and `max`. */
  function drawInteger(min: number, max: number) {
    return min + Math.floor(drawFraction() * (max - min + 1));
  }

  return {
    drawInteger,
    drawBoolean: (probability: number) => drawFraction() < probability,
    drawItem: <Item>(items: readonly Item[]) =>
      items[drawInteger(0, items.length - 1)],
  };
}
