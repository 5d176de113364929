import { extent } from 'd3-array';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useWindowClass } from '../../theme';
import { AppText } from '../common/AppText';
import { DirectionView } from '../common/DirectionView';
import { AxisLabel } from './AxisLabel';
import { ChartCursor } from './ChartCursor';
import type { CursorStore } from './cursorStore';
import { computeLineGeometry, type PlotSize, type SeriesOptions } from './lineGeometry';
import { LinePlot, type LinePlotProps } from './LinePlot';
import { YAxisLabel } from './YAxisLabel';

export interface ChartBodyProps extends SeriesOptions, Omit<LinePlotProps, 'geometry'> {
  title: string;
  formatX(x: number): string;
  formatY(y: number): string;
  /** Defaults to `formatY`. */
  formatYTick?(y: number): string;
  /** Height of the plot; without it the card fills its parent. */
  height?: number;
  /** False leaves horizontal drags to the parent, such as a pager. */
  isInspectable?: boolean;
  hasXAxis?: boolean;
  cursorStore: CursorStore;
}

const Y_AXIS_WIDTH = 38;

/** The plot and its axes. It is memoised, because a live chart's header changes more often. */
export const ChartBody = memo(function ChartBodyContent({
  title,
  points,
  xRange,
  isInverted,
  minSpanY,
  baselineY,
  formatX,
  formatY,
  formatYTick = formatY,
  height,
  isInspectable = true,
  hasXAxis = true,
  cursorStore,
  ...plotProps
}: ChartBodyProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useWindowClass();
  const [size, setSize] = useState<PlotSize>();

  const [minY, maxY] = useMemo(() => extent(points, point => point.y), [points]);
  const isEmpty = minY === undefined || maxY === undefined;
  const geometry = useMemo(
    () =>
      size && !isEmpty
        ? computeLineGeometry({ points, xRange, isInverted, minSpanY, baselineY }, size)
        : null,
    [points, xRange, isInverted, minSpanY, baselineY, size, isEmpty],
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen measures 0.
    if (layout.height > 0) {
      setSize(layout);
    }
  }

  const description = isEmpty
    ? t('common.chart.empty')
    : t('common.chart.range', { label: title, min: formatY(minY), max: formatY(maxY) });
  const [startX, endX] = geometry?.xScale.domain() ?? [0, 0];
  const fillStyle = height === undefined && styles.fill;

  return (
    <DirectionView direction="ltr" accessible role="img" aria-label={description} style={fillStyle}>
      <View style={[styles.row, fillStyle, { height }]}>
        <View onLayout={handleLayout} style={styles.plot}>
          {geometry && <LinePlot {...plotProps} geometry={geometry} baselineY={baselineY} />}
          {geometry && isInspectable && (
            <ChartCursor geometry={geometry} points={points} cursorStore={cursorStore} />
          )}
          {isEmpty && (
            <AppText variant="caption" color="textSecondary" align="center">
              {description}
            </AppText>
          )}
        </View>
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
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A header of several lines must not leave the plot less than its insets.
  row: { minHeight: 24, flexDirection: 'row' },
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
