import type { Goal } from '../domain/exercise';
import type {
  Intensity,
  Programme,
  ProgrammeId,
  ProgrammeSession,
  SessionPurpose,
  SessionTemplate,
} from '../domain/programme';
import { toMetres, toMinutes } from './goals';

const PURPOSE_INTENSITIES: Record<SessionPurpose, Intensity> = {
  recovery: 'recovery',
  technique: 'recovery',
  long: 'easy',
  endurance: 'easy',
  rhythm: 'steady',
  pickups: 'threshold',
  threshold: 'threshold',
  power: 'hard',
  racePace: 'race',
  sharpen: 'race',
  test: 'test',
  speed: 'sprint',
};

/** Easy rowing is its own warm-up; the harder the session, the longer the warm-up. */
const WARMUP_MIN: Record<Intensity, number | null> = {
  recovery: null,
  easy: null,
  steady: 4,
  threshold: 6,
  hard: 8,
  race: 8,
  sprint: 10,
  test: 10,
};
const COOLDOWN_MIN = 4;

function buildSession(
  purpose: SessionPurpose,
  goals: Goal[],
  restSec: number = 0,
): SessionTemplate {
  const intensity = PURPOSE_INTENSITIES[purpose];
  const warmupMin = WARMUP_MIN[intensity];
  return {
    purpose,
    intensity,
    warmup: warmupMin === null ? null : toMinutes(warmupMin),
    intervals: goals.map(goal => ({ ...goal, restSec })),
    cooldown: warmupMin === null ? null : toMinutes(COOLDOWN_MIN),
  };
}

function repeatMinutes(repeatCount: number, durationMin: number): Goal[] {
  return Array.from({ length: repeatCount }, () => toMinutes(durationMin));
}

function repeatMetres(repeatCount: number, distanceM: number): Goal[] {
  return Array.from({ length: repeatCount }, () => toMetres(distanceM));
}

const BEGINNER_WEEKS: SessionTemplate[][] = [
  [
    buildSession('technique', repeatMinutes(3, 4), 120),
    buildSession('rhythm', repeatMetres(4, 500), 120),
    buildSession('endurance', repeatMinutes(2, 7), 120),
  ],
  [
    buildSession('technique', repeatMinutes(3, 5), 90),
    buildSession('pickups', repeatMinutes(6, 1), 90),
    buildSession('endurance', repeatMinutes(2, 9), 120),
  ],
  [
    buildSession('technique', repeatMinutes(3, 6), 90),
    buildSession('rhythm', repeatMetres(3, 750), 120),
    buildSession('long', [toMinutes(20)]),
  ],
  [
    buildSession('recovery', repeatMinutes(2, 6), 120),
    buildSession('pickups', repeatMinutes(4, 1), 90),
    buildSession('recovery', [toMinutes(15)]),
  ],
  [
    buildSession('endurance', repeatMinutes(3, 7), 90),
    buildSession('pickups', [1, 2, 3, 2, 1].map(toMinutes), 90),
    buildSession('long', [toMinutes(23)]),
  ],
  [
    buildSession('rhythm', repeatMinutes(2, 9), 120),
    buildSession('threshold', repeatMetres(3, 1000), 180),
    buildSession('long', [toMinutes(26)]),
  ],
  [
    buildSession('endurance', repeatMinutes(3, 10), 90),
    buildSession('racePace', repeatMetres(4, 500), 180),
    buildSession('long', [toMinutes(30)]),
  ],
  [
    buildSession('endurance', repeatMinutes(2, 10), 120),
    buildSession('sharpen', repeatMetres(3, 250), 120),
    buildSession('test', [toMetres(2000)]),
  ],
];

const FASTER_2000_WEEKS: SessionTemplate[][] = [
  [
    buildSession('endurance', repeatMinutes(2, 15), 90),
    buildSession('speed', repeatMetres(6, 250), 90),
    buildSession('threshold', repeatMinutes(3, 6), 180),
    buildSession('long', [toMetres(8000)]),
  ],
  [
    buildSession('endurance', repeatMinutes(2, 17), 90),
    buildSession('power', repeatMetres(4, 750), 180),
    buildSession('threshold', repeatMinutes(3, 7), 180),
    buildSession('long', [toMetres(9000)]),
  ],
  [
    buildSession('endurance', repeatMinutes(3, 12), 90),
    buildSession('racePace', repeatMetres(6, 500), 150),
    buildSession('threshold', repeatMinutes(3, 8), 180),
    buildSession('long', [toMetres(10_000)]),
  ],
  [
    buildSession('recovery', [toMinutes(25)]),
    buildSession('sharpen', repeatMetres(4, 250), 120),
    buildSession('technique', repeatMinutes(3, 10), 90),
  ],
  [
    buildSession('endurance', repeatMinutes(2, 18), 90),
    buildSession('power', repeatMetres(4, 1000), 240),
    buildSession('threshold', repeatMetres(3, 2000), 240),
    buildSession('long', [toMetres(10_000)]),
  ],
  [
    buildSession('endurance', repeatMinutes(2, 20), 90),
    buildSession('racePace', [250, 500, 750, 1000, 750, 500, 250].map(toMetres), 210),
    buildSession('threshold', repeatMinutes(3, 10), 180),
    buildSession('long', [toMetres(11_000)]),
  ],
  [
    buildSession('rhythm', repeatMinutes(3, 12), 120),
    buildSession('racePace', repeatMetres(3, 1000), 300),
    buildSession('long', [toMetres(12_000)]),
    buildSession('speed', repeatMetres(6, 500), 210),
  ],
  [
    buildSession('endurance', [toMinutes(25)]),
    buildSession('sharpen', [750, 500, 250].map(toMetres), 180),
    buildSession('test', [toMetres(2000)]),
  ],
];

function buildProgramme(id: ProgrammeId, weeks: SessionTemplate[][]): Programme {
  return {
    id,
    weekCount: weeks.length,
    lighterWeekNumber: 4,
    sessions: weeks.flatMap((templates, weekIndex) =>
      templates.map((template, sessionIndex) => ({
        ...template,
        id: `${id}-${weekIndex + 1}-${sessionIndex + 1}`,
        weekNumber: weekIndex + 1,
        sessionNumber: sessionIndex + 1,
      })),
    ),
  };
}

export const PROGRAMMES: Record<ProgrammeId, Programme> = {
  beginner: buildProgramme('beginner', BEGINNER_WEEKS),
  faster2000: buildProgramme('faster2000', FASTER_2000_WEEKS),
};

export function findSession(sessionId: string | undefined): ProgrammeSession | undefined {
  return Object.values(PROGRAMMES)
    .flatMap(programme => programme.sessions)
    .find(session => session.id === sessionId);
}
