import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../components';
import type { SessionProgress } from '../../db/programmeProgress';
import { useFormat } from '../../i18n/format';
import { NumberBadge } from '../shared/plans/NumberBadge';
import { joinFacts, usePlanText } from '../shared/plans/usePlanText';

export interface SessionCardProps {
  entry: SessionProgress;
  onOpen(): void;
}

export function SessionRow({
  entry: { session, plan, workout },
  onOpen,
}: SessionCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { formatTitle, formatPaceWithUnit } = usePlanText();
  const pace = plan.intervals[0].targetPace500Tenths;
  const facts =
    workout === null
      ? [t(`programme.intensities.${session.intensity}`), pace !== null && formatPaceWithUnit(pace)]
      : [
          t('programme.done', { day: format.formatStart(workout, 'weekdayDayMonth') }),
          format.formatDistance(workout.distanceM),
        ];
  return (
    <ListCard>
      <ListRow
        title={formatTitle(plan)}
        subtitle={joinFacts(facts)}
        leading={<NumberBadge value={session.sessionNumber} isDone={workout !== null} />}
        onPress={onOpen}
      />
    </ListCard>
  );
}
