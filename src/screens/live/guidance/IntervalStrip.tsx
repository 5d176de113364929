import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NumberText } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { spacing } from '../../../theme';
import { useLiveSelector } from '../useLiveSelector';
import { IntervalProgress } from './IntervalProgress';
import { ProgressStrip } from './ProgressStrip';
import { RemainderValue } from './RemainderValue';
import { getRestText, getWorkText } from './stepText';
import { TargetBadge } from './TargetBadge';
import { useTargetStatus } from './useTargetStatus';

export interface IntervalStripProps {
  /** Lays the strip out in one line. */
  isWide: boolean;
  /** True if a tile of the visible page shows the target, so that the strip need not. */
  isTargetInTile: boolean;
  /** True if a tile of the visible page shows the rest countdown. */
  isRestInTile: boolean;
}

export function IntervalStrip({
  isWide,
  isTargetInTile,
  isRestInTile,
}: IntervalStripProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const target = useTargetStatus();
  const isResting = useLiveSelector(state => state.phase === 'rest');
  const text = useLiveSelector(({ guidance, machineType }) => {
    if (guidance === null) {
      return null;
    }
    const context = { t, format, machineType };
    return isResting
      ? getRestText(guidance, isRestInTile, context)
      : getWorkText(guidance, context);
  });
  if (text === null) {
    return null;
  }
  const { title, subtitle, nextGoal } = text;
  return (
    <ProgressStrip
      title={title}
      subtitle={subtitle}
      tone={isResting ? 'warning' : 'accent'}
      figure={
        nextGoal === undefined ? <RemainderValue /> : <NumberText value={nextGoal} size={32} />
      }
      isWide={isWide}
    >
      <View style={styles.row}>
        <View style={styles.progress}>
          <IntervalProgress />
        </View>
        {!isTargetInTile && target !== null && <TargetBadge hasText target={target} />}
      </View>
    </ProgressStrip>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flex: 1 },
});
