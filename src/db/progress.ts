import type { BucketRange, DatedVolume, DayVolume } from '../domain/volume';
import { listBestEfforts, type EffortScope, type StoredEffort } from './efforts';
import type { SqlDatabase } from './SqlDatabase';
import { listDayVolumes, listMonthVolumes } from './volumes';

export interface Progress {
  /** Each month that has a workout, oldest first. */
  months: DatedVolume[];
  /** Each day of the requested range that has a workout, oldest first. */
  recentDays: DayVolume[];
  bests: StoredEffort[];
}

export async function getProgress(
  database: SqlDatabase,
  scope: EffortScope,
  recentRange: BucketRange,
): Promise<Progress> {
  const [months, recentDays, bests] = await Promise.all([
    listMonthVolumes(database, scope),
    listDayVolumes(database, scope, recentRange),
    listBestEfforts(database, scope),
  ]);
  return { months, recentDays, bests };
}
