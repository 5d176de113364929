import { createContext, useContext } from 'react';
import type { ViewStyle } from 'react-native';

export type Direction = 'ltr' | 'rtl';

export const DirectionContext = createContext<Direction>('ltr');

/** Returns the direction of the nearest `DirectionView`. */
export function useDirection(): Direction {
  return useContext(DirectionContext);
}

/** Returns the style of a row whose children keep their order and still align to the line's start. */
export function useLeftToRightRow(): ViewStyle {
  return useDirection() === 'rtl'
    ? { flexDirection: 'row-reverse', justifyContent: 'flex-end' }
    : { flexDirection: 'row' };
}
