import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { WorkoutNotFound } from '../shared/workout/WorkoutNotFound';
import { useWorkoutQuery } from '../shared/workout/workoutQueries';
import { StrokesTable } from './StrokesTable';

export function StrokesScreen({ navigation, route }: ScreenProps<'Strokes'>): ReactElement {
  const { t } = useTranslation();
  const query = useWorkoutQuery(route.params.workoutId);
  return (
    <Screen title={t('summary.strokes.title')} onBack={navigation.goBack} isScrollable={false}>
      <QueryState query={query}>
        {data => (data ? <StrokesTable workout={data.workout} /> : <WorkoutNotFound />)}
      </QueryState>
    </Screen>
  );
}
