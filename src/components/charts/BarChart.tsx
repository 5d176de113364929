import type { ReactElement } from 'react';
import { View, type StyleProp, type TextStyle } from 'react-native';
import { createThemedStyles, spacing, tintColor } from '../../theme';
import { DirectionView } from '../common/DirectionView';
import { AxisLabel } from './AxisLabel';

interface Bar {
  key: string;
  value: number;
  /** Axis label. If only some bars have one, those labels spread evenly along the axis. */
  label?: string;
  /** The bar's name and value, for screen readers. */
  description: string;
}

interface BarChartProps {
  label: string;
  bars: readonly Bar[];
  highlightedIndex?: number;
  /** Height of the tallest bar. */
  height?: number;
}

const MIN_BAR_HEIGHT = 3;
const BAR_GAP = 5;

export function BarChart({
  label,
  bars,
  highlightedIndex,
  height = 90,
}: BarChartProps): ReactElement {
  const styles = useStyles();
  const maxValue = Math.max(1, ...bars.map(bar => bar.value));
  const labelledBars = bars.filter(bar => bar.label !== undefined);
  const isEachLabelled = labelledBars.length === bars.length;

  function getBarLabelStyle(bar: Bar): StyleProp<TextStyle> {
    return [styles.barLabel, bar.label?.length !== 1 && styles.longBarLabel];
  }

  return (
    <DirectionView
      direction="ltr"
      accessible
      role="img"
      aria-label={[label, ...bars.map(bar => bar.description)].join('. ')}
      style={styles.chart}
    >
      <View style={[styles.row, { height }]}>
        {bars.map((bar, index) => (
          <View
            key={bar.key}
            style={[
              styles.bar,
              index === highlightedIndex && styles.highlightedBar,
              bar.value === 0 && styles.emptyBar,
              { height: Math.max(MIN_BAR_HEIGHT, (height * bar.value) / maxValue) },
            ]}
          />
        ))}
      </View>
      <View style={[styles.row, isEachLabelled && styles.barLabels]}>
        {labelledBars.map(bar => (
          <AxisLabel key={bar.key} align="center" style={isEachLabelled && getBarLabelStyle(bar)}>
            {bar.label}
          </AxisLabel>
        ))}
      </View>
    </DirectionView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: BAR_GAP,
  },
  // Each label also takes the gaps beside its bar.
  barLabels: { gap: 0, marginHorizontal: -BAR_GAP / 2 },
  bar: { flex: 1, borderRadius: 4, backgroundColor: tintColor(colors.accent, 0.5) },
  highlightedBar: { backgroundColor: colors.accent },
  emptyBar: { backgroundColor: colors.border },
  barLabel: { flex: 1 },
  // A weekday's initial has several characters in some languages.
  longBarLabel: { fontSize: 9 },
}));
