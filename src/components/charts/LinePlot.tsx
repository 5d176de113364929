import { memo, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';
import type { LineGeometry } from './lineGeometry';
import { PlotGradient } from './PlotGradient';
import type { ChartRange } from './series';

// A live chart renders with every sample, but its bands and grid lines seldom move.
const MemoizedRect = memo(Rect);
const MemoizedLine = memo(Line);

export interface LinePlotProps {
  geometry: LineGeometry;
  color: string;
  baselineY?: number;
  /** Replaces `color` under `baselineY`. */
  belowBaselineColor?: string;
  /** Ranges of x to shade, such as rests. */
  shadedRanges?: readonly ChartRange[];
  /** Coloured ranges of y, such as heart-rate zones; they replace the area fill. */
  bands?: readonly (ChartRange & { color: string })[];
}

export const LinePlot = memo(function LinePlotContent({
  geometry,
  color,
  baselineY,
  belowBaselineColor = color,
  shadedRanges = [],
  bands = [],
}: LinePlotProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const { width, height, xScale, yScale, yTicks, lastPoint } = geometry;
  const gradient = `url(#${gradientId})`;
  const [plotBottom, plotTop] = yScale.range();
  const hasBaseline = baselineY !== undefined;
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <PlotGradient
        id={gradientId}
        height={height}
        color={color}
        belowBaselineColor={belowBaselineColor}
        baselineOffset={hasBaseline ? yScale(baselineY) / height : undefined}
      />
      {bands.map(band => (
        <MemoizedRect
          key={band.start}
          y={yScale(band.end)}
          width={width}
          height={yScale(band.start) - yScale(band.end)}
          fill={band.color}
          fillOpacity={0.22}
        />
      ))}
      {shadedRanges.map(range => (
        <Rect
          key={range.start}
          x={xScale(range.start)}
          width={xScale(range.end) - xScale(range.start)}
          y={plotTop}
          height={plotBottom - plotTop}
          fill={colors.textSecondary}
          fillOpacity={0.1}
        />
      ))}
      {yTicks.map(tick => (
        <MemoizedLine
          key={tick}
          x2={width}
          y1={yScale(tick)}
          y2={yScale(tick)}
          stroke={colors.textSecondary}
          strokeOpacity={tick === baselineY ? 0.7 : 0.16}
        />
      ))}
      {bands.length === 0 && (
        <Path d={geometry.areaPath} fill={gradient} fillOpacity={hasBaseline ? 0.22 : 0.4} />
      )}
      <Path
        d={geometry.linePath}
        fill="none"
        stroke={hasBaseline ? gradient : color}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Circle
        cx={xScale(lastPoint.x)}
        cy={yScale(lastPoint.y)}
        r={4}
        fill={hasBaseline && lastPoint.y < baselineY ? belowBaselineColor : color}
      />
    </Svg>
  );
});
