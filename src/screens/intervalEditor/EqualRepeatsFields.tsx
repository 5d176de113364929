import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, Stepper } from '../../components';
import type { Interval } from '../../domain/exercise';
import { repeatInterval } from '../../domain/plan';
import { GoalTypeControl } from '../shared/planEditing/GoalTypeControl';
import { useLimitText } from '../shared/plans/useLimitText';
import { IntervalFields } from './IntervalFields';

export interface IntervalsEditorProps {
  intervals: Interval[];
  maxCount: number;
  onChange(intervals: Interval[]): void;
}

export function EqualRepeatsFields({
  intervals,
  maxCount,
  onChange,
}: IntervalsEditorProps): ReactElement {
  const { t } = useTranslation();
  const { formatLimit } = useLimitText();
  const [interval] = intervals;
  const changeAll = (changes: Partial<Interval>): void =>
    onChange(repeatInterval({ ...interval, ...changes }, intervals.length));
  return (
    <>
      <GoalTypeControl goal={interval} onChange={changeAll} />
      <ListCard>
        <Stepper
          label={t('plans.editor.repeats')}
          value={intervals.length}
          min={1}
          max={maxCount}
          rangeError={formatLimit('stepCount')}
          onChange={repeatCount => onChange(repeatInterval(interval, repeatCount))}
        />
        <IntervalFields interval={interval} hasRest={intervals.length > 1} onChange={changeAll} />
      </ListCard>
    </>
  );
}
