import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MeasuredView } from '../MeasuredView';

import type { Size } from './tileGrid';

interface TileAreaProps {
  /** The area scrolls when its parent is lower than this. */
  minHeight?: number;
  children(size: Size): ReactNode;
}

/** The space that tiles fill. */
export function TileArea({ minHeight = 0, children }: TileAreaProps): ReactElement {
  return (
    <MeasuredView style={styles.area}>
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
});
