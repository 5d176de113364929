import type { ReactElement } from 'react';
import type { Goal } from '../../../domain/exercise';
import { GoalStepper } from './GoalStepper';
import { GoalTypeControl } from './GoalTypeControl';

interface GoalFieldsProps {
  goal: Goal;
  label?: string;
  onChange(goal: Goal): void;
}

/** A goal's type and value, for a sheet or a card. */
export function GoalFields({ goal, label, onChange }: GoalFieldsProps): ReactElement {
  return (
    <>
      <GoalTypeControl goal={goal} isRaised onChange={onChange} />
      <GoalStepper goal={goal} label={label} onChange={onChange} />
    </>
  );
}
