import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MeasuredView } from '../MeasuredView';
import { useIsDataStale } from '../status/useLiveStatus';
import type { Size } from './tileGrid';

interface TileAreaProps {
  /** The area scrolls when its parent is lower than this. */
  minHeight?: number;
  children(size: Size): ReactNode;
}

/** The space that tiles fill. It is dimmed while its values are not current. */
export function TileArea({ minHeight = 0, children }: TileAreaProps): ReactElement {
  const isStale = useIsDataStale();
  return (
    <MeasuredView style={[styles.area, isStale && styles.stale]}>
      {({ width, height }) =>
        height >= minHeight ? (
          children({ width, height })
        ) : (
          <ScrollView style={StyleSheet.absoluteFill}>
            <View style={{ height: minHeight }}>{children({ width, height: minHeight })}</View>
          </ScrollView>
        )
      }
    </MeasuredView>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  stale: { opacity: 0.55 },
});
