import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { useWindowClass } from '../../theme';
import { ExerciseStarter } from './ExerciseStarter';
import { WorkoutRaceStarter } from './WorkoutRaceStarter';

export function StartExerciseScreen({
  navigation,
  route,
}: ScreenProps<'StartExercise'>): ReactElement {
  const { t } = useTranslation();
  const { isLandscape } = useWindowClass();
  const { params } = route;
  return (
    <Screen title={t('plans.start.title')} onBack={navigation.goBack} isWide={isLandscape}>
      {'exercise' in params ? (
        <ExerciseStarter exercise={params.exercise} />
      ) : (
        <WorkoutRaceStarter workoutId={params.ghostWorkoutId} stretch={params.stretch} />
      )}
    </Screen>
  );
}
