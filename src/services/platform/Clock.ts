import { getLocalDate } from '../../domain/localTime';

export type CancelTimer = () => void;

export interface Clock {
  /** Wall-clock time. It jumps when the phone's clock is set, so never derive a duration from it. */
  getEpochMs(): number;
  /** Time since an arbitrary origin that changes with each launch. */
  getMonotonicMs(): number;
  /** IANA name of the phone's time zone. */
  getTimeZone(): string;
  /** Offset of the phone's time zone at `epochMs`, positive east of Greenwich. */
  getUtcOffsetMinutes(epochMs: number): number;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}

export const systemClock: Clock = {
  getEpochMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  // Subtraction, unlike negation, does not yield -0 for UTC.
  getUtcOffsetMinutes: epochMs => 0 - new Date(epochMs).getTimezoneOffset(),
  startTimer: (callback, delayMs) => {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

export function getIsoTimestamp(clock: Clock): string {
  return new Date(clock.getEpochMs()).toISOString();
}

/** Returns the phone's current date, as `YYYY-MM-DD`. */
export function getToday(clock: Clock): string {
  const utcOffsetMinutes = clock.getUtcOffsetMinutes(clock.getEpochMs());
  return getLocalDate({ startedAt: getIsoTimestamp(clock), utcOffsetMinutes });
}

export function waitFor(clock: Clock, delayMs: number): Promise<void> {
  return new Promise(resolve => clock.startTimer(resolve, delayMs));
}
