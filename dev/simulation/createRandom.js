const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** Returns samplers over a Lehmer generator that is seeded with the integer `seed`. */
export function createRandom(seed) {
  let state = (Math.imul(seed + 1, 0x9e3779b1) >>> 1) % MODULUS || 1;
  function sampleUnit() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }
  const sampleNormal = () =>
    Math.sqrt(-2 * Math.log(sampleUnit())) * Math.cos(2 * Math.PI * sampleUnit());

  const sampleIndex = (length) => Math.floor(length * sampleUnit());

  return {
    sampleNormal,
    sampleIndex,
    sampleItem: (items) => items[sampleIndex(items.length)],
    sampleBoolean: (probability) => sampleUnit() < probability,
    sampleRange: ([minimum, maximum]) => minimum + (maximum - minimum) * sampleUnit(),
  };
}
