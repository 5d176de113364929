import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, ListCard, ListRow } from '../../components';
import type { SessionProgress } from '../../db/programmeProgress';
import { buildSteps } from '../../domain/plan';
import { useFormat } from '../../i18n/format';
import { spacing, useWindowClass } from '../../theme';
import { joinFacts } from '../shared/joinFacts';
import { NumberBadge } from '../shared/plans/NumberBadge';
import { PlanProfile } from '../shared/plans/PlanProfile';
import { usePlanText } from '../shared/plans/usePlanText';

export interface SessionCardProps {
  entry: SessionProgress;
  onOpen(): void;
}

const NO_PROGRESS = { stepIndex: 0, isRest: false, fraction: 0 };

export function SessionRow({
  entry: { session, plan, workout },
  onOpen,
}: SessionCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { formatTitle, formatPaceWithUnit } = usePlanText();
  const { isTablet } = useWindowClass();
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
      {isTablet && (
        <View style={styles.details}>
          <AppText variant="caption" color="textSecondary">
            {t(`programme.purposes.${session.purpose}`)}
          </AppText>
          <PlanProfile
            steps={buildSteps(plan)}
            progress={workout === null ? NO_PROGRESS : undefined}
            height={32}
          />
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.lg },
});
