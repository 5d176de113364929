import type { UseQueryResult } from '@tanstack/react-query';
import { listDayVolumes, type VolumeScope } from '../db/volumes';
import type { BucketRange, DayVolume } from '../domain/volume';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useDayVolumes(scope: VolumeScope, range: BucketRange): UseQueryResult<DayVolume[]> {
  return useDatabaseQuery(['dayVolumes', scope, range], database =>
    listDayVolumes(database, scope, range),
  );
}
