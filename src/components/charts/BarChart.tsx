import type { ReactElement } from 'react';
import { View } from 'react-native';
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
  /** Height of the tallest bar. The bars also take any free height of the parent. */
  height: number;
  /** Draws each bar in a full-height track, so that a chart of zeros keeps its shape. */
  hasTracks?: boolean;
}

const MIN_BAR_HEIGHT = 3;
const BAR_GAP = 5;
const BAR_RADIUS = 4;
const MAX_TRACK_WIDTH = 56;

export function BarChart({
  label,
  bars,
  highlightedIndex,
  height,
  hasTracks = false,
}: BarChartProps): ReactElement {
  const styles = useStyles();
  const maxValue = Math.max(1, ...bars.map(bar => bar.value));
  const isEachLabelled = bars.every(bar => bar.label !== undefined);

  return (
    <DirectionView
      direction="ltr"
      accessible
      role="img"
      aria-label={[label, ...bars.map(bar => bar.description)].join('. ')}
      style={styles.chart}
    >
      <View style={[styles.columns, styles.plot, { minHeight: height }]}>
        {bars.map(({ key, value }, index) => (
          <View key={key} style={styles.column}>
            <View style={[styles.barArea, hasTracks && styles.track]}>
              <View
                style={[
                  styles.bar,
                  index === highlightedIndex && styles.highlightedBar,
                  value === 0 && (hasTracks ? styles.hiddenBar : styles.emptyBar),
                  { height: `${(100 * value) / maxValue}%` },
                ]}
              />
            </View>
          </View>
        ))}
      </View>
      <View style={isEachLabelled ? styles.columns : styles.spreadLabels}>
        {bars.map(
          (bar, index) =>
            bar.label !== undefined && (
              <AxisLabel
                key={bar.key}
                align="center"
                color={isEachLabelled && index === highlightedIndex ? 'accent' : 'textSecondary'}
                style={isEachLabelled && styles.columnLabel}
              >
                {bar.label}
              </AxisLabel>
            ),
        )}
      </View>
    </DirectionView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexGrow: 1, gap: spacing.xs },
  // Each column includes half a gap on both sides, which its label may use.
  columns: { flexDirection: 'row', marginHorizontal: -BAR_GAP / 2 },
  plot: { flexGrow: 1 },
  column: { flex: 1, alignItems: 'center', paddingHorizontal: BAR_GAP / 2 },
  barArea: { flex: 1, width: '100%' },
  track: {
    maxWidth: MAX_TRACK_WIDTH,
    borderRadius: BAR_RADIUS,
    backgroundColor: colors.surfaceRaised,
  },
  bar: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    minHeight: MIN_BAR_HEIGHT,
    borderRadius: BAR_RADIUS,
    backgroundColor: tintColor(colors.accent, 0.5),
  },
  highlightedBar: { backgroundColor: colors.accent },
  emptyBar: { backgroundColor: colors.border },
  hiddenBar: { opacity: 0 },
  columnLabel: { flex: 1 },
  spreadLabels: { flexDirection: 'row', justifyContent: 'space-between', gap: BAR_GAP },
}));
