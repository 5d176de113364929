import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, FigureStrip, NumberText } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { spacing, useWindowClass, type Tone } from '../../../theme';

export const COUNTED_ACTIONS = ['add', 'enrich', 'skip'] as const;

interface CountFiguresProps {
  counts: Record<(typeof COUNTED_ACTIONS)[number], number>;
  labelColor?: Tone;
}

/** How many workouts of an import or a restore are new, gain detail, or are stored already. */
export function CountFigures({
  counts,
  labelColor = 'textSecondary',
}: CountFiguresProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { isNarrow } = useWindowClass();
  const figures = COUNTED_ACTIONS.map(action => ({
    label: t(`files.counts.${action}`),
    value: formatNumber(counts[action]),
  }));
  if (!isNarrow) {
    return <FigureStrip figures={figures} columnCount={3} size={32} labelColor={labelColor} />;
  }
  return (
    <View>
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${value}`}
          style={styles.row}
        >
          <AppText variant="caption" color={labelColor} style={styles.label}>
            {label}
          </AppText>
          <NumberText value={value} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
