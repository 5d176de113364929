import { MS_PER_DAY, MS_PER_MINUTE } from '../../src/domain/units';
import type { WorkoutDetail } from '../../src/domain/workout';
import type { Clock } from '../../src/services/platform/Clock';
import { createRandom } from '../simulator/random';
import { generateWorkout, type WorkoutTemplate } from './sampleWorkout';

const MAX_HISTORY_DAYS = 3650;
const AVERAGE_DAYS_PER_WORKOUT = 1.5;
/** Older workouts have totals only, like a history imported from season files. */
const DETAILED_WORKOUT_COUNT = 40;

const TEMPLATES: WorkoutTemplate[] = [
  { name: 'Steady row', machineType: 'rower', pace500Tenths: 1270, spm: 20, partsM: [8000] },
  {
    name: '4 × 500 m',
    machineType: 'rower',
    pace500Tenths: 1080,
    spm: 30,
    partsM: [500, 500, 500, 500],
    restSec: 60,
  },
  { name: '', machineType: 'bike', pace500Tenths: 620, spm: 82, partsM: [20_000] },
  { name: 'Long row', machineType: 'rower', pace500Tenths: 1300, spm: 19, partsM: [12_000] },
  { name: '', machineType: 'rower', pace500Tenths: 1100, spm: 29, partsM: [2000] },
  { name: '', machineType: 'ski', pace500Tenths: 1360, spm: 38, partsM: [5000] },
  {
    name: 'Pyramid',
    machineType: 'rower',
    pace500Tenths: 1130,
    spm: 27,
    partsM: [250, 500, 750, 1000, 750, 500, 250],
    restSec: 90,
  },
  { name: '', machineType: 'rower', pace500Tenths: 1190, spm: 24, partsM: [5000] },
];

interface SampleHistoryOptions {
  workoutCount: number;
  seed: number;
  clock: Clock;
}

/** Generates workouts that end yesterday and get slightly faster over time, newest first. */
export function generateSampleHistory({
  workoutCount,
  seed,
  clock,
}: SampleHistoryOptions): WorkoutDetail[] {
  const random = createRandom(seed);
  const daysPerWorkout = Math.min(AVERAGE_DAYS_PER_WORKOUT, MAX_HISTORY_DAYS / workoutCount);
  const todayUtcMs = Math.floor(clock.getEpochMs() / MS_PER_DAY) * MS_PER_DAY;

  return Array.from({ length: workoutCount }, (_, index) => {
    const template = TEMPLATES[(index + Math.floor(index / 11)) % TEMPLATES.length];
    const dayUtcMs =
      todayUtcMs - Math.floor(1 + (index + random() / 2) * daysPerWorkout) * MS_PER_DAY;
    const utcOffsetMinutes = clock.getUtcOffsetMinutes(dayUtcMs);
    const startMinute = 390 + Math.floor(random() * 720);
    const slowdown = 1 + (0.05 * index) / workoutCount + 0.02 * random();
    return generateWorkout({
      template: { ...template, pace500Tenths: template.pace500Tenths * slowdown },
      startEpochMs: dayUtcMs + (startMinute - utcOffsetMinutes) * MS_PER_MINUTE,
      timeZone: clock.getTimeZone(),
      utcOffsetMinutes,
      hasSamples: index < DETAILED_WORKOUT_COUNT,
      random,
    });
  });
}
