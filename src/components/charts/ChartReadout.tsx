import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { MISSING_VALUE } from '../../i18n/format';
import { ChartHeader, type ChartHeaderProps } from './ChartHeader';
import type { CursorStore } from './cursorStore';

interface ChartReadoutProps extends ChartHeaderProps {
  cursorStore: CursorStore;
  formatX(x: number): string;
  formatY(y: number): string;
}

/**
 * A chart's header, in which the value at the cursor replaces the headline figure. That value is
 * an overlay, so that a drag does not lay out the rest of the screen again.
 */
export function ChartReadout({
  cursorStore,
  formatX,
  formatY,
  ...headerProps
}: ChartReadoutProps): ReactElement {
  const cursor = useStore(cursorStore);
  const readout = cursor && {
    value: cursor.point ? formatY(cursor.point.y) : MISSING_VALUE,
    valueLabel: formatX(cursor.point?.x ?? cursor.x),
  };
  return (
    <View>
      <View aria-hidden={readout !== null} style={readout && styles.hidden}>
        <ChartHeader {...headerProps} />
      </View>
      {readout && (
        <View style={StyleSheet.absoluteFill}>
          <ChartHeader {...headerProps} {...readout} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});
