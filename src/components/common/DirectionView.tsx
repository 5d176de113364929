import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { DirectionContext, type Direction } from './direction';

interface DirectionViewProps extends ViewProps {
  direction: Direction;
}

/** Sets the layout direction of its subtree: at the root, in a modal, and around a chart. */
export function DirectionView({
  direction,
  style,
  ...viewProps
}: DirectionViewProps): ReactElement {
  // The style sets the direction for Yoga; `dir` sets it for renderers that follow HTML.
  const directionProps = { dir: direction, style: [{ direction }, style] };
  return (
    <DirectionContext value={direction}>
      <View {...viewProps} {...directionProps} />
    </DirectionContext>
  );
}
