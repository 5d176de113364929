import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components';
import type { Goal } from '../../../domain/exercise';
import { convertGoal } from '../../../domain/plan';

interface GoalTypeControlProps {
  goal: Goal;
  isRaised?: boolean;
  onChange(goal: Goal): void;
}

const GOAL_TYPES = ['distance', 'time'] as const;

export function GoalTypeControl({ goal, isRaised, onChange }: GoalTypeControlProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('plans.editor.goalType')}
      options={GOAL_TYPES.map(value => ({ value, label: t(`common.metrics.${value}`) }))}
      value={goal.type}
      isRaised={isRaised}
      onChange={type => onChange(convertGoal(goal, type))}
    />
  );
}
