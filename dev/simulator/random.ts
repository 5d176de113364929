const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Returns a Lehmer generator of numbers between 0 and 1, so that each run is reproducible. */
export function createRandom(seed: number): () => number {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
