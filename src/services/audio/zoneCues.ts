const MIN_ZONE_CUE_INTERVAL_MS = 10_000;

interface ZoneCueState {
  /** The zone of the last cue, or else of the first reading. */
  announcedZoneIndex: number | null;
  lastCueMs: number;
}

interface ZoneCueResult {
  state: ZoneCueState;
  cue: 'zone_up' | 'zone_down' | null;
}

export const INITIAL_ZONE_CUE_STATE: ZoneCueState = {
  announcedZoneIndex: null,
  lastCueMs: -Infinity,
};

/**
 * Selects the cue for a reading in `zoneIndex`. A change within 10 s of the last cue sounds at the
 * end of that time if it still holds. A missing reading changes nothing.
 */
export function selectZoneCue(
  state: ZoneCueState,
  zoneIndex: number | null,
  nowMs: number,
): ZoneCueResult {
  const { announcedZoneIndex, lastCueMs } = state;
  if (announcedZoneIndex === null) {
    return { state: { ...state, announcedZoneIndex: zoneIndex }, cue: null };
  }
  if (
    zoneIndex === null ||
    zoneIndex === announcedZoneIndex ||
    nowMs - lastCueMs < MIN_ZONE_CUE_INTERVAL_MS
  ) {
    return { state, cue: null };
  }
  return {
    state: { announcedZoneIndex: zoneIndex, lastCueMs: nowMs },
    cue: zoneIndex > announcedZoneIndex ? 'zone_up' : 'zone_down',
  };
}
