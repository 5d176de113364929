import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FittedText, HeroCard, Label } from '../../components';
import type { Exercise } from '../../domain/exercise';
import { useFormat } from '../../i18n/format';
import { useWindowClass } from '../../theme';
import { GhostTrack } from '../shared/plans/GhostTrack';
import { PlanProfile } from '../shared/plans/PlanProfile';
import { usePlanText } from '../shared/plans/usePlanText';

interface ExerciseHeroProps {
  exercise: Exercise;
}

export function ExerciseHero({ exercise }: ExerciseHeroProps): ReactElement {
  const { t } = useTranslation();
  const { formatGoal } = useFormat();
  const { formatTitle } = usePlanText();
  const { isNarrow } = useWindowClass();

  function getTitle(): string {
    switch (exercise.type) {
      case 'intervals':
        return exercise.name;
      case 'piece':
        return formatGoal(exercise.goal);
      case 'ghost':
        return formatTitle({ type: 'ghost', name: exercise.name, ...exercise.target });
    }
  }

  return (
    <HeroCard>
      <Label color="textPrimary">
        {t(exercise.type === 'piece' ? 'plans.piece.title' : `common.titles.${exercise.type}`)}
      </Label>
      <FittedText variant={isNarrow ? 'title' : 'display'}>{getTitle()}</FittedText>
      {exercise.type === 'intervals' && <PlanProfile steps={exercise.steps} />}
      {exercise.type === 'ghost' && <GhostTrack target={exercise.target} trace={exercise.trace} />}
    </HeroCard>
  );
}
