/** Returns a seeded generator of numbers from 0 up to 1 (Park-Miller). */
export function createRandom(seed: number): () => number {
  const modulus = 2_147_483_647;
  let state = (seed * 7919) % modulus || 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}
