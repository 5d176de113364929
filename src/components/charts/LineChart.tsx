import { extent } from 'd3-array';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { spacing, useWindowClass } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DirectionView } from '../common/DirectionView';
import { AxisLabel } from './AxisLabel';
import { ChartCursor } from './ChartCursor';
import type { ChartHeaderProps } from './ChartHeader';
import { ChartReadout } from './ChartReadout';
import { createCursorStore } from './cursorStore';
import { computeLineGeometry, type PlotSize, type SeriesOptions } from './lineGeometry';
import { LinePlot, type LinePlotProps } from './LinePlot';
import { findNearestPoint } from './series';
import { YAxisLabel } from './YAxisLabel';

export interface LineChartProps
  extends ChartHeaderProps, SeriesOptions, Omit<LinePlotProps, 'geometry'> {
  formatX(x: number): string;
  formatY(y: number): string;
  /** Defaults to `formatY`. */
  formatYTick?(y: number): string;
  /** Height of the plot; without it the card fills its parent. */
  height?: number;
  /** False leaves horizontal drags to the parent, such as a pager. */
  isInspectable?: boolean;
  hasXAxis?: boolean;
  style?: StyleProp<ViewStyle>;
}

const Y_AXIS_WIDTH = 38;

/** A chart in a card. Dragging across the plot shows the value under the finger in the header. */
export function LineChart(props: LineChartProps): ReactElement {
  const { isNarrow } = useWindowClass();
  const { title, unit, color, formatX, formatY, formatYTick = formatY, height } = props;
  const { points, xRange, isInverted, minSpanY, baselineY } = props;
  const { isInspectable = true, hasXAxis = true } = props;
  const { t } = useTranslation();
  const [size, setSize] = useState<PlotSize>();
  const [cursorStore] = useState(createCursorStore);

  const [minY, maxY] = useMemo(() => extent(points, point => point.y), [points]);
  const isEmpty = minY === undefined || maxY === undefined;
  const geometry = useMemo(
    () =>
      size && !isEmpty
        ? computeLineGeometry({ points, xRange, isInverted, minSpanY, baselineY }, size)
        : null,
    [points, xRange, isInverted, minSpanY, baselineY, size, isEmpty],
  );

  function moveCursor(event: { x: number }): void {
    if (geometry) {
      const x = geometry.xScale.invert(event.x);
      cursorStore.setState({ x, point: findNearestPoint(points, x) });
    }
  }

  const drag = usePanGesture({
    enabled: isInspectable,
    activeOffsetX: [-6, 6],
    failOffsetY: [-12, 12],
    onActivate: moveCursor,
    onUpdate: moveCursor,
    onDeactivate: () => cursorStore.setState(null),
  });

  const description = isEmpty
    ? t('common.chart.empty')
    : t('common.chart.range', { label: title, min: formatY(minY), max: formatY(maxY) });
  const [startX, endX] = geometry?.xScale.domain() ?? [0, 0];
  const fillStyle = height === undefined && styles.fill;

  return (
    <Card style={[styles.card, fillStyle, props.style]}>
      <ChartReadout
        title={title}
        unit={unit}
        value={props.value}
        valueLabel={props.valueLabel}
        cursorStore={cursorStore}
        formatX={formatX}
        formatY={formatY}
      />
      <DirectionView
        direction="ltr"
        accessible
        role="img"
        aria-label={description}
        style={fillStyle}
      >
        <View style={[styles.row, fillStyle, { height }]}>
          <GestureDetector gesture={drag} touchAction={isInspectable ? 'pan-y' : 'manipulation'}>
            <View
              collapsable={false}
              onLayout={event => setSize(event.nativeEvent.layout)}
              style={styles.plot}
            >
              {geometry && (
                <LinePlot
                  geometry={geometry}
                  color={color}
                  baselineY={baselineY}
                  belowBaselineColor={props.belowBaselineColor}
                  shadedRanges={props.shadedRanges}
                  bands={props.bands}
                />
              )}
              {geometry && <ChartCursor geometry={geometry} cursorStore={cursorStore} />}
              {isEmpty && (
                <AppText variant="caption" color="textSecondary" align="center">
                  {description}
                </AppText>
              )}
            </View>
          </GestureDetector>
          {!isEmpty && (
            <View style={styles.yAxis}>
              {geometry?.yTicks.map(tick => (
                <YAxisLabel key={tick} text={formatYTick(tick)} y={geometry.yScale(tick)} />
              ))}
            </View>
          )}
        </View>
        {hasXAxis && (
          <View style={styles.xAxis}>
            {endX > startX &&
              (isNarrow ? [startX, endX] : [startX, (startX + endX) / 2, endX]).map(x => (
                <AxisLabel key={x}>{formatX(x)}</AxisLabel>
              ))}
          </View>
        )}
      </DirectionView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, gap: spacing.xs },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  plot: { flex: 1, justifyContent: 'center' },
  yAxis: { width: Y_AXIS_WIDTH },
  xAxis: {
    minHeight: 18,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginEnd: Y_AXIS_WIDTH,
  },
});
