import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getBestEffort } from '../../db/efforts';
import { listWorkouts } from '../../db/workouts';
import { getLocalDate } from '../../domain/localTime';
import { useFormat } from '../../i18n/format';
import { useStores } from '../../stores/StoresContext';
import { useDatabaseQuery } from '../../stores/useDatabaseQuery';
import { useToday } from '../../stores/useToday';
import { useNextSession } from '../shared/programme/useNextSession';

export function useProgrammeHint(): string | null {
  const { t } = useTranslation();
  const next = useNextSession();
  return next?.status === 'inProgress'
    ? t('home.nextSession', { week: next.weekNumber, title: next.title })
    : null;
}

export function useLastWorkoutHint(): string | null {
  const { t } = useTranslation();
  const { formatDistance, formatRelativeDay } = useFormat();
  const today = useToday();
  const { data } = useDatabaseQuery(['lastWorkout'], database =>
    listWorkouts(database, { limit: 1 }),
  );
  const workout = data?.[0];
  if (!workout) {
    return null;
  }
  const day =
    workout.kind === 'demo' ? t('common.demo') : formatRelativeDay(getLocalDate(workout), today);
  return `${day} · ${formatDistance(workout.distanceM)}`;
}

/** Returns the real 2000 m best on the machine last used. */
export function useBestHint(): string | null {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormat();
  const machineType = useStore(useStores().connection, state => state.machineType ?? 'rower');
  const { data: best } = useDatabaseQuery(['bestEffort', machineType, '2000m'], database =>
    getBestEffort(database, machineType, '2000m'),
  );
  return best
    ? t('home.best', {
        length: formatDistance(best.distanceM),
        result: formatDuration(best.timeTenths),
      })
    : null;
}
