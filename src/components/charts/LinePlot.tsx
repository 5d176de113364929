import { memo, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme';
import type { LineGeometry } from './lineGeometry';
import type { ChartRange } from './series';

export interface LinePlotProps {
  geometry: LineGeometry;
  color: string;
  baselineY?: number;
  /** Ranges of x to shade, such as rests. */
  shadedRanges?: readonly ChartRange[];
  /** Coloured ranges of y, such as heart-rate zones; they replace the area fill. */
  bands?: readonly (ChartRange & { color: string })[];
}

export const LinePlot = memo(function LinePlotContent({
  geometry,
  color,
  baselineY,
  shadedRanges = [],
  bands = [],
}: LinePlotProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const { width, height, xScale, yScale, yTicks, lastPoint } = geometry;
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.34} />
          <Stop offset="1" stopColor={color} stopOpacity={baselineY === undefined ? 0 : 0.2} />
        </LinearGradient>
      </Defs>
      {bands.map(band => (
        <Rect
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
          height={height}
          fill={colors.textSecondary}
          fillOpacity={0.1}
        />
      ))}
      {yTicks.map(tick => (
        <Line
          key={tick}
          x2={width}
          y1={yScale(tick)}
          y2={yScale(tick)}
          stroke={colors.textSecondary}
          strokeOpacity={tick === baselineY ? 0.7 : 0.16}
        />
      ))}
      {bands.length === 0 && <Path d={geometry.areaPath} fill={`url(#${gradientId})`} />}
      <Path
        d={geometry.linePath}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Circle cx={xScale(lastPoint.x)} cy={yScale(lastPoint.y)} r={4} fill={color} />
    </Svg>
  );
});
