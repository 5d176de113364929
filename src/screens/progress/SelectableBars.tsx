import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { BarChart } from '../../components';
import { clampValue } from '../../domain/arithmetic';

interface SelectableBarsProps extends Pick<ComponentProps<typeof BarChart>, 'label' | 'bars'> {
  selectedIndex: number;
  onSelect(index: number): void;
}

/** A bar chart in which a touch or a drag selects the bar under the finger. */
export function SelectableBars({
  selectedIndex,
  onSelect,
  ...chartProps
}: SelectableBarsProps): ReactElement {
  const [width, setWidth] = useState(0);

  function selectBar(event: GestureResponderEvent): void {
    const barCount = chartProps.bars.length;
    const index = Math.floor((event.nativeEvent.locationX / width) * barCount);
    onSelect(clampValue(index, 0, barCount - 1));
  }

  return (
    <View>
      <BarChart {...chartProps} highlightedIndex={selectedIndex} height={96} />
      <View
        style={StyleSheet.absoluteFill}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => width > 0}
        onResponderGrant={selectBar}
        onResponderMove={selectBar}
      />
    </View>
  );
}
