import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { PROGRAMMES } from '../../../data/programmes';
import { getEnrolment } from '../../../db/programme';
import { getProgrammeProgress, type ProgrammeProgress } from '../../../db/programmeProgress';
import type { SqlDatabase } from '../../../db/SqlDatabase';
import { useStores } from '../../../stores/StoresContext';
import { useDatabaseQuery } from '../../../stores/useDatabaseQuery';

/** Returns null until the athlete has chosen a programme. */
export async function getEnrolledProgress(
  database: SqlDatabase,
  isDemo: boolean,
): Promise<ProgrammeProgress | null> {
  const enrolment = await getEnrolment(database);
  if (enrolment === null) {
    return null;
  }
  const { programmeId, time2000Tenths } = enrolment;
  return getProgrammeProgress(database, PROGRAMMES[programmeId], { time2000Tenths, isDemo });
}

/** In demo mode the progress is that of the demo workouts. */
export function useProgrammeProgress(): UseQueryResult<ProgrammeProgress | null> {
  const isDemo = useStore(useStores().connection, state => state.isDemo);
  return useDatabaseQuery(['programmeProgress', isDemo], database =>
    getEnrolledProgress(database, isDemo),
  );
}
