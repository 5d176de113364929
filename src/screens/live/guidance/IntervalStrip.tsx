import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../i18n/format';
import { spacing } from '../../../theme';
import { useLiveSelector } from '../useLiveSelector';
import { IntervalProgress } from './IntervalProgress';
import { ProgressStrip } from './ProgressStrip';
import { describeUpcoming, getStepTitle } from './stepText';
import { TargetBadge } from './TargetBadge';
import { useTargetStatus } from './useTargetStatus';

interface IntervalStripProps {
  isWide: boolean;
  hasTarget: boolean;
}

export function IntervalStrip({ isWide, hasTarget }: IntervalStripProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const target = useTargetStatus();
  const isResting = useLiveSelector(state => state.phase === 'rest');
  const { title, subtitle } = useLiveSelector(({ guidance, machineType }) => ({
    title:
      guidance === null || isResting
        ? t('common.roles.rest')
        : getStepTitle(guidance.step, guidance.workStepCount, t),
    subtitle: guidance
      ? describeUpcoming(guidance, isResting, { t, format, machineType })
      : undefined,
  }));
  return (
    <ProgressStrip
      title={title}
      subtitle={subtitle}
      tone={isResting ? 'warning' : 'accent'}
      isWide={isWide}
    >
      <View style={styles.row}>
        <View style={styles.progress}>
          <IntervalProgress />
        </View>
        {hasTarget && target !== null && <TargetBadge hasText target={target} />}
      </View>
    </ProgressStrip>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flex: 1 },
});
