import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MeasuredView } from '../MeasuredView';
import type { Size } from './tileGrid';

interface TileAreaProps {
  /** Receives the available size; the area scrolls if the result exceeds its height. */
  getMinHeight(size: Size): number;
  children(size: Size): ReactNode;
}

/** The space that tiles fill. */
export function TileArea({ getMinHeight, children }: TileAreaProps): ReactElement {
  return (
    <MeasuredView style={styles.area}>
      {size => {
        const height = getMinHeight(size);
        return height <= size.height ? (
          children(size)
        ) : (
          <ScrollView style={StyleSheet.absoluteFill}>
            <View style={{ height }}>{children({ ...size, height })}</View>
          </ScrollView>
        );
      }}
    </MeasuredView>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
