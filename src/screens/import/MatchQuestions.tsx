import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, ButtonRow, Divider, Icon, ListRow } from '../../components';
import {
  DISTINCT_WORKOUT,
  type FileAnswers,
  type FilePlan,
  type PlannedWorkout,
} from '../../services/files/import/importPlan';
import { useWorkoutCaption } from './useWorkoutCaption';

const PAGE_LENGTH = 5;

interface MatchQuestionsProps {
  plan: FilePlan;
  answers: FileAnswers;
  onAnswer(changes: FileAnswers): void;
}

/** Asks, for each ambiguous workout of a file, which stored workout it is, if any. */
export function MatchQuestions({
  plan,
  answers,
  onAnswer,
}: MatchQuestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const formatCaption = useWorkoutCaption();
  const [visibleCount, setVisibleCount] = useState(PAGE_LENGTH);
  const ambiguousWorkouts = plan.workouts.filter(({ candidates }) => candidates.length > 0);
  if (ambiguousWorkouts.length === 0) {
    return null;
  }

  function answerAll(getAnswer: (planned: PlannedWorkout) => string | undefined): void {
    const entries = ambiguousWorkouts.map(planned => [
      planned.detail.workout.id,
      getAnswer(planned),
    ]);
    onAnswer({ matches: Object.fromEntries(entries.filter(([, answer]) => answer !== undefined)) });
  }

  function renderOption(
    workoutId: string,
    answer: string,
    title: string,
    subtitle?: string,
  ): ReactElement {
    const isChecked = answers.matches?.[workoutId] === answer;
    return (
      <ListRow
        key={answer}
        role="radio"
        aria-checked={isChecked}
        leading={
          <Icon
            icon={isChecked ? CircleCheck : Circle}
            size={22}
            color={isChecked ? 'accent' : 'textSecondary'}
          />
        }
        title={title}
        subtitle={subtitle}
        trailing={null}
        onPress={() => onAnswer({ matches: { [workoutId]: answer } })}
      />
    );
  }

  return (
    <>
      <Divider />
      <AppText variant="captionStrong">{t('files.questions.match')}</AppText>
      {ambiguousWorkouts.length > 1 && (
        <ButtonRow>
          <Button
            isCompact
            variant="secondary"
            label={t('files.questions.allSame')}
            // "Yes" does not say which of several candidates, so those questions stay open.
            onPress={() =>
              answerAll(({ candidates }) =>
                candidates.length === 1 ? candidates[0].id : undefined,
              )
            }
          />
          <Button
            isCompact
            variant="secondary"
            label={t('files.questions.allDistinct')}
            onPress={() => answerAll(() => DISTINCT_WORKOUT)}
          />
        </ButtonRow>
      )}
      {ambiguousWorkouts.slice(0, visibleCount).map(({ detail: { workout }, candidates }) => (
        <View key={workout.id} role="radiogroup" aria-label={t('files.questions.match')}>
          {plan.workouts.length > 1 && (
            <AppText variant="captionStrong" color="warning">
              {formatCaption(workout)}
            </AppText>
          )}
          {candidates.map(known =>
            renderOption(workout.id, known.id, t('files.questions.same'), formatCaption(known)),
          )}
          {renderOption(workout.id, DISTINCT_WORKOUT, t('files.questions.distinct'))}
        </View>
      ))}
      {ambiguousWorkouts.length > visibleCount && (
        <Button
          variant="text"
          label={t('files.questions.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_LENGTH)}
        />
      )}
    </>
  );
}
