/** Returns the number of runs of a fault test: `FAULT_RUN_COUNT`, or else `defaultCount`. */
export function getFaultRunCount(defaultCount: number): number {
  return Number(process.env.FAULT_RUN_COUNT ?? defaultCount);
}

/** Returns a Jest timeout that allows each of `runCount` runs 10 s. */
export function getFaultTimeoutMs(runCount: number): number {
  return 60_000 + runCount * 10_000;
}
