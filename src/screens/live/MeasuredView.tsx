import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Size } from './tiles/tileGrid';

interface MeasuredViewProps {
  /** It must give the view a size that does not depend on the children. */
  style: StyleProp<ViewStyle>;
  children(size: Size): ReactNode;
}

/** Renders its children once its own size is known. */
export function MeasuredView({ style, children }: MeasuredViewProps): ReactElement {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return (
    <View
      style={style}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size.width > 0 && children(size)}
    </View>
  );
}
