import type { Goal, Interval } from './exercise';
import type { IntervalPlanContent } from './plan';

export const PROGRAMME_IDS = ['beginner', 'faster2000'] as const;
export type ProgrammeId = (typeof PROGRAMME_IDS)[number];

/** 5:30 is beyond the world record; at 15:00 every derived pace is still within `PLAN_LIMITS`. */
export const TIME_2000_RANGE_TENTHS = { min: 3300, max: 9000 };

/** Each target pace as a percentage of the athlete's 2000 m pace; higher is slower. */
export const INTENSITY_PACE_PCT = {
  recovery: 125,
  easy: 120,
  steady: 114,
  threshold: 108,
  hard: 104,
  race: 100,
  test: 99,
  sprint: 97,
};
export type Intensity = keyof typeof INTENSITY_PACE_PCT;

export type SessionPurpose =
  | 'technique'
  | 'rhythm'
  | 'endurance'
  | 'long'
  | 'pickups'
  | 'threshold'
  | 'power'
  | 'racePace'
  | 'speed'
  | 'recovery'
  | 'sharpen'
  | 'test';

export interface SessionTemplate {
  purpose: SessionPurpose;
  intensity: Intensity;
  warmup: Goal | null;
  intervals: Omit<Interval, 'targetPace500Tenths'>[];
  cooldown: Goal | null;
}

export interface ProgrammeSession extends SessionTemplate {
  /** Stored in the database, so a released id never changes its meaning. */
  id: string;
  /** Both count from 1. */
  weekNumber: number;
  sessionNumber: number;
}

export interface Programme {
  id: ProgrammeId;
  weekCount: number;
  lighterWeekNumber: number;
  /** In the order in which they are rowed. */
  sessions: ProgrammeSession[];
}

/** The programme that the athlete follows. */
export interface Enrolment {
  programmeId: ProgrammeId;
  /** Null if unknown; sessions then have no targets. */
  time2000Tenths: number | null;
}

/** Ties a plan to the session from which it was created. It outlives the plan. */
export interface SessionLink {
  planId: string;
  sessionId: string;
  /** The sums of the plan's distance and time intervals, which a workout must reach. */
  workDistanceM: number;
  workTimeSec: number;
}

export function listWeeks({ weekCount, sessions }: Programme): ProgrammeSession[][] {
  return Array.from({ length: weekCount }, (_, index) =>
    sessions.filter(session => session.weekNumber === index + 1),
  );
}

export function computeSessionPace500Tenths(
  intensity: Intensity,
  time2000Tenths: number | null,
): number | null {
  if (time2000Tenths === null) {
    return null;
  }
  return Math.floor((time2000Tenths * INTENSITY_PACE_PCT[intensity]) / 400);
}

export function buildSessionPlan(
  { intensity, warmup, intervals, cooldown }: SessionTemplate,
  time2000Tenths: number | null,
): IntervalPlanContent {
  const targetPace500Tenths = computeSessionPace500Tenths(intensity, time2000Tenths);
  return {
    type: 'intervals',
    name: '',
    warmup,
    intervals: intervals.map(interval => ({ ...interval, targetPace500Tenths })),
    cooldown,
  };
}

/**
 * Returns the index of the session after the last one done, so that a skipped session does not
 * hold the athlete back; null once the final session is done.
 */
export function findNextSessionIndex(doneFlags: boolean[]): number | null {
  const nextIndex = doneFlags.lastIndexOf(true) + 1;
  return nextIndex < doneFlags.length ? nextIndex : null;
}
