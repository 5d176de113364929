export const ZONE_COUNT = 7;
export const DEFAULT_MAX_HR = 190;
export const DEFAULT_ZONE_THRESHOLDS_PCT = [50, 60, 70, 80, 88, 95];

export interface ZoneSettings {
  maxHr: number;
  /** Lower bounds of zones 2 to 7, in percent of `maxHr`. */
  zoneThresholdsPct: readonly number[];
}

/** Returns null for 0 and 255, which monitors and files use for "no reading". */
export function normalizeHeartRate(value: number | null): number | null {
  return value !== null && value > 0 && value < 255 ? value : null;
}

/** Returns 0 for zone 1 through 6 for zone 7. A zone's lower bound is inclusive. */
export function getZoneIndex(hr: number, { maxHr, zoneThresholdsPct }: ZoneSettings): number {
  return zoneThresholdsPct.filter(thresholdPct => hr * 100 >= thresholdPct * maxHr).length;
}

/** Returns the lowest whole heart rate of zones 2 to 7. */
export function getZoneLowerBounds({ maxHr, zoneThresholdsPct }: ZoneSettings): number[] {
  return zoneThresholdsPct.map(thresholdPct => Math.ceil((thresholdPct * maxHr) / 100));
}

export function isStrictlyIncreasing(values: readonly number[]): boolean {
  return values.every((value, index) => index === 0 || value > values[index - 1]);
}
