import Ghost from 'lucide-react-native/icons/ghost';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState } from '../../components';
import { getWorkoutDetail } from '../../db/workoutDetails';
import type { EffortResult } from '../../domain/efforts';
import { buildWorkoutRace } from '../../domain/ghostTrace';
import { findExerciseViolation } from '../../domain/monitorLimits';
import { useDatabaseQuery } from '../../stores/useDatabaseQuery';
import { useLimitText } from '../shared/plans/useLimitText';
import { ExerciseStarter } from './ExerciseStarter';

interface WorkoutRaceStarterProps {
  workoutId: string;
  stretch?: EffortResult;
}

/** Starts a race against a past workout, or against a stretch of it. */
export function WorkoutRaceStarter({ workoutId, stretch }: WorkoutRaceStarterProps): ReactElement {
  const { t } = useTranslation();
  const { formatLimit } = useLimitText();
  const raceQuery = useDatabaseQuery(
    ['workoutRace', workoutId, stretch],
    async database => {
      const detail = await getWorkoutDetail(database, workoutId);
      return (
        detail && {
          exercise: buildWorkoutRace(detail, stretch),
          machineType: detail.workout.machineType,
        }
      );
    },
    // A running workout writes every second, and must not make the trace load again each time.
    { staleTime: 'static', gcTime: 0 },
  );
  return (
    <QueryState query={raceQuery}>
      {race =>
        race !== null && findExerciseViolation(race.exercise) === null ? (
          <ExerciseStarter exercise={race.exercise} ghostMachineType={race.machineType} />
        ) : (
          <EmptyState
            icon={Ghost}
            tone="warning"
            title={t('plans.start.cannotRace')}
            message={race === null ? t('plans.start.workoutMissing') : formatLimit('distance')}
          />
        )
      }
    </QueryState>
  );
}
