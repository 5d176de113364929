import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, NumberText, Touchable } from '../../../components';
import type { Effort } from '../../../domain/efforts';
import { sizes, spacing, type Tone, useWindowClass } from '../../../theme';
import { markStretch } from './StretchNote';
import { useEffortFormat } from './useEffortFormat';

interface EffortRowProps {
  effort: Effort;
  title: string;
  detail: string;
  resultTone?: Tone;
  /** A control beside the row. */
  action?: ReactNode;
  onPress(): void;
}

export function EffortRow({
  effort,
  title,
  detail,
  resultTone,
  action,
  onPress,
}: EffortRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatResult } = useEffortFormat();
  const { isNarrow } = useWindowClass();
  const result = <NumberText value={formatResult(effort)} size={24} color={resultTone} />;
  return (
    <View style={styles.row}>
      <Touchable
        accessibilityHint={effort.isStretch ? t('progress.stretch') : undefined}
        onPress={onPress}
        style={[styles.row, styles.main]}
      >
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <AppText variant="bodyStrong">{markStretch(title, effort)}</AppText>
            {isNarrow && result}
          </View>
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        </View>
        {!isNarrow && result}
      </Touchable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  main: { flex: 1, minHeight: sizes.row, paddingVertical: spacing.md, gap: spacing.sm },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { flex: 1, gap: 1 },
});
