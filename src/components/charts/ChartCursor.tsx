import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useTheme } from '../../theme';
import type { LineGeometry } from './lineGeometry';
import type { PlotPoint } from './series';

interface ChartCursorProps {
  geometry: LineGeometry;
  x: number;
  /** Null where the series has a gap. */
  point: PlotPoint | null;
}

export function ChartCursor({ geometry, x, point }: ChartCursorProps): ReactElement {
  const { colors } = useTheme();
  const position = geometry.xScale(point?.x ?? x);
  return (
    <Svg width={geometry.width} height={geometry.height} style={StyleSheet.absoluteFill}>
      <Line x1={position} x2={position} y2={geometry.height} stroke={colors.textSecondary} />
      {point && (
        <Circle
          cx={position}
          cy={geometry.yScale(point.y)}
          r={5}
          fill={colors.textPrimary}
          stroke={colors.surface}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}
