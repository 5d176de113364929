import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { createThemedStyles, radii } from '../../theme';
import type { CursorStore } from './cursorStore';
import type { LineGeometry } from './lineGeometry';

interface CursorMarkerProps {
  geometry: LineGeometry;
  cursorStore: CursorStore;
}

const DOT_SIZE = 12;

/** The cursor's line and dot. They move by transforms, which need no layout. */
export function CursorMarker({ geometry, cursorStore }: CursorMarkerProps): ReactElement | null {
  const styles = useStyles();
  const cursor = useStore(cursorStore);
  if (cursor === null) {
    return null;
  }
  const { x, point } = cursor;
  return (
    <View style={[styles.line, { transform: [{ translateX: geometry.xScale(point?.x ?? x) }] }]}>
      {point && (
        <View style={[styles.dot, { transform: [{ translateY: geometry.yScale(point.y) }] }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { flex: 1, width: 1, alignItems: 'center', backgroundColor: colors.textSecondary },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: -DOT_SIZE / 2,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.textPrimary,
  },
}));
