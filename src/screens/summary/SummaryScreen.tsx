import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { WorkoutNotFound } from '../shared/workout/WorkoutNotFound';
import { useWorkoutQuery } from '../shared/workout/workoutQueries';
import { WorkoutSummary } from './WorkoutSummary';

export function SummaryScreen({ navigation, route }: ScreenProps<'Summary'>): ReactElement {
  const { t } = useTranslation();
  const query = useWorkoutQuery(route.params.workoutId);
  if (query.data) {
    return <WorkoutSummary {...query.data} />;
  }
  return (
    <Screen title={t('summary.title')} onBack={navigation.goBack}>
      <QueryState query={query}>{() => <WorkoutNotFound />}</QueryState>
    </Screen>
  );
}
