import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useStore } from 'zustand';
import { useTheme } from '../../theme';
import type { CursorStore } from './cursorStore';
import type { LineGeometry } from './lineGeometry';

interface ChartCursorProps {
  geometry: LineGeometry;
  cursorStore: CursorStore;
}

export function ChartCursor({ geometry, cursorStore }: ChartCursorProps): ReactElement | null {
  const { colors } = useTheme();
  const cursor = useStore(cursorStore);
  if (cursor === null) {
    return null;
  }
  const { x, point } = cursor;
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
