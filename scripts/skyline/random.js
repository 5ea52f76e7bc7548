/** A seeded generator (Marsaglia's xorshift32) with the distributions that the scripts need. */
export function createRandom(seed) {
  // The multiplier spreads neighbouring seeds over the state, which must not be 0.
  let state = Math.imul(seed + 1, 2654435761) || 1

  function getFraction() {
    state ^= state << 13
    state ^= state >>> 17
    state ^= state << 5
    return (state >>> 0) / 2 ** 32
  }
  for (let count = 0; count < 4; count++) getFraction()

  const getUniform = (min, max) => min + (max - min) * getFraction()
  return {
    getUniform,
    getInteger: (min, max) => Math.floor(getUniform(min, max + 1)),
    getLogUniform: (min, max) => min * (max / min) ** getFraction(),
    getNormal: () =>
      Math.sqrt(-2 * Math.log(1 - getFraction())) * Math.cos(2 * Math.PI * getFraction()),
    hasChance: (probability) => getFraction() < probability,
    pickItem: (items) => items[Math.floor(getFraction() * items.length)],
  }
}
