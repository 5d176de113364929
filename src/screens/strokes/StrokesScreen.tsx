import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { WorkoutNotFound } from '../summary/WorkoutNotFound';
import { useWorkoutQuery } from '../summary/workoutQueries';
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
