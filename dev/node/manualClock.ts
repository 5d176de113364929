import { setImmediate } from 'node:timers/promises';
import type { Clock } from '../../src/services/platform/Clock';

export interface ManualClock extends Clock {
  /** Runs the timers that fall due in order, and lets promises settle after each. */
  advance(durationMs: number): Promise<void>;
  /** Sets the wall clock, as a user or the network does; monotonic time is unaffected. */
  setEpochMs(epochMs: number): void;
  setTimeZone(timeZone: string, utcOffsetMinutes: number): void;
}

interface Timer {
  dueMs: number;
  callback(): void;
}

export function createManualClock(
  initialEpochMs: number = Date.parse('2026-07-15T17:15:00Z'),
): ManualClock {
  let monotonicMs = 0;
  let epochOriginMs = initialEpochMs;
  let zone = { timeZone: 'UTC', utcOffsetMinutes: 0 };
  let timers: Timer[] = [];

  return {
    getEpochMs: () => epochOriginMs + monotonicMs,
    getMonotonicMs: () => monotonicMs,
    getTimeZone: () => zone.timeZone,
    getUtcOffsetMinutes: () => zone.utcOffsetMinutes,
    startTimer: (callback, delayMs) => {
      const timer = { dueMs: monotonicMs + Math.max(0, delayMs), callback };
      timers = [...timers, timer].sort((first, second) => first.dueMs - second.dueMs);
      return () => {
        timers = timers.filter(other => other !== timer);
      };
    },
    advance: async durationMs => {
      const endMs = monotonicMs + durationMs;
      await setImmediate();
      while (timers.length > 0 && timers[0].dueMs <= endMs) {
        const [timer, ...laterTimers] = timers;
        timers = laterTimers;
        monotonicMs = timer.dueMs;
        timer.callback();
        await setImmediate();
      }
      monotonicMs = endMs;
    },
    setEpochMs: epochMs => {
      epochOriginMs = epochMs - monotonicMs;
    },
    setTimeZone: (timeZone, utcOffsetMinutes) => {
      zone = { timeZone, utcOffsetMinutes };
    },
  };
}
