import { useNavigation } from '@react-navigation/native';
import Ghost from 'lucide-react-native/icons/ghost';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, QueryState } from '../../components';
import type { Sample, Workout } from '../../domain/workout';
import { useSamplesQuery } from '../shared/workout/workoutQueries';
import { GhostGapChart } from './GhostGapChart';
import { WorkoutCharts } from './WorkoutCharts';

interface SampleSectionsProps {
  workout: Workout;
}

/** The parts of Summary that need samples. They load after the totals have been painted. */
export function SampleSections({ workout }: SampleSectionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSamplesQuery(workout);
  const canRace = workout.structure !== 'intervals' && !workout.includesRest;

  function renderSections(samples: Sample[]): ReactElement {
    const hasStrokes = samples.some(sample => sample.isStroke);
    return (
      <>
        {workout.ghost && (
          <GhostGapChart samples={samples} workout={workout} ghost={workout.ghost} />
        )}
        <WorkoutCharts workout={workout} samples={samples} />
        {(hasStrokes || canRace) && (
          <ListCard>
            {hasStrokes && (
              <ListRow
                icon={ListOrdered}
                title={t('summary.strokes.title')}
                onPress={() => navigation.navigate('Strokes', { workoutId: workout.id })}
              />
            )}
            {canRace && (
              <ListRow
                icon={Ghost}
                title={t('summary.ghost.race')}
                subtitle={t('summary.ghost.raceDescription')}
                onPress={() => navigation.navigate('StartExercise', { ghostWorkoutId: workout.id })}
              />
            )}
          </ListCard>
        )}
      </>
    );
  }

  return <QueryState query={query}>{renderSections}</QueryState>;
}
