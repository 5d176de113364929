import { useState, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../theme';
import { Card } from '../common/Card';
import { ChartBody, type ChartBodyProps } from './ChartBody';
import type { ChartHeaderProps } from './ChartHeader';
import { ChartReadout } from './ChartReadout';
import { createCursorStore } from './cursorStore';

export interface LineChartProps extends ChartHeaderProps, Omit<ChartBodyProps, 'cursorStore'> {
  style?: StyleProp<ViewStyle>;
}

/** A chart in a card. Dragging across the plot shows the value under the finger in the header. */
export function LineChart({
  value,
  valueLabel,
  valueSize,
  unit,
  style,
  ...bodyProps
}: LineChartProps): ReactElement {
  const { title, height, formatX, formatY } = bodyProps;
  const [cursorStore] = useState(createCursorStore);
  return (
    <Card style={[styles.card, height === undefined && styles.fill, style]}>
      <ChartReadout
        title={title}
        unit={unit}
        value={value}
        valueLabel={valueLabel}
        valueSize={valueSize}
        cursorStore={cursorStore}
        formatX={formatX}
        formatY={formatY}
      />
      <ChartBody {...bodyProps} cursorStore={cursorStore} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, gap: spacing.xs },
  fill: { flex: 1 },
});
