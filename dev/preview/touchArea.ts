import { View, type ViewProps } from 'react-native';
import { findComponentProps } from './componentProps';

export interface TouchArea {
  width: number;
  height: number;
}

/** Returns the size in dp of `control` with its hit slop, which only a phone applies. */
export function measureTouchArea(control: Element): TouchArea {
  const { width, height } = control.getBoundingClientRect();
  const hitSlop = findComponentProps<ViewProps>(control, View)?.hitSlop ?? 0;
  if (typeof hitSlop === 'number') {
    return { width: width + 2 * hitSlop, height: height + 2 * hitSlop };
  }
  return {
    width: width + (hitSlop.left ?? 0) + (hitSlop.right ?? 0),
    height: height + (hitSlop.top ?? 0) + (hitSlop.bottom ?? 0),
  };
}
