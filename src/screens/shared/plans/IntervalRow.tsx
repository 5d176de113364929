import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components';
import type { Interval } from '../../../domain/exercise';
import { useFormat } from '../../../i18n/format';
import { NumberBadge } from './NumberBadge';
import { joinFacts } from '../joinFacts';
import { usePlanText } from './usePlanText';

interface IntervalRowProps {
  intervals: Interval[];
  index: number;
  trailing?: ReactNode;
  onPress?(): void;
}

/** One interval of a plan: its goal, rest and target. */
export function IntervalRow({ intervals, index, ...rowProps }: IntervalRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { formatPaceWithUnit, formatTarget } = usePlanText();
  const interval = intervals[index];
  const pace = interval.targetPace500Tenths;
  const title = joinFacts([
    format.formatGoal(interval),
    pace !== null && t('plans.facts.target', { value: formatTarget(interval, pace) }),
  ]);
  const facts = joinFacts([
    index < intervals.length - 1 &&
      t('plans.facts.rest', { time: format.formatClock(interval.restSec * 10) }),
    pace !== null && formatPaceWithUnit(pace),
  ]);
  return (
    <ListRow
      aria-label={joinFacts([t('plans.editor.interval', { number: index + 1 }), title, facts])}
      title={title}
      subtitle={facts || undefined}
      leading={<NumberBadge value={index + 1} />}
      {...rowProps}
    />
  );
}
