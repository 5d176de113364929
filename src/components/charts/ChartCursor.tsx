import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { ChartPoint } from '../../domain/chartSeries';
import { CursorMarker } from './CursorMarker';
import type { CursorStore } from './cursorStore';
import type { LineGeometry } from './lineGeometry';
import { findNearestPoint } from './series';

interface ChartCursorProps {
  geometry: LineGeometry;
  points: readonly ChartPoint[];
  cursorStore: CursorStore;
}

/** Covers the plot, and follows a horizontal drag with the point under the finger. */
export function ChartCursor({ geometry, points, cursorStore }: ChartCursorProps): ReactElement {
  function moveCursor(event: { x: number }): void {
    const x = geometry.xScale.invert(event.x);
    cursorStore.setState({ x, point: findNearestPoint(points, x) });
  }

  const drag = usePanGesture({
    activeOffsetX: [-6, 6],
    failOffsetY: [-12, 12],
    onActivate: moveCursor,
    onUpdate: moveCursor,
    onDeactivate: () => cursorStore.setState(null),
  });

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <CursorMarker geometry={geometry} cursorStore={cursorStore} />
      </View>
    </GestureDetector>
  );
}
