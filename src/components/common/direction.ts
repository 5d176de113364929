import { createContext, useContext } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

export type Direction = 'ltr' | 'rtl';

const LEFT_TO_RIGHT_MARK = '\u200e';

export const DirectionContext = createContext<Direction>('ltr');

/** Returns the direction of the nearest `DirectionView`. */
export function useDirection(): Direction {
  return useContext(DirectionContext);
}

/** Returns the style of a row whose children keep their order and still align to the line's start. */
export function useLeftToRightRow(): ViewStyle {
  return rowStyles[useDirection()];
}

/** Returns a prefix that keeps a leading sign or unit on the left; Android ignores `writingDirection`. */
export function useLeftToRightMark(): string {
  return useDirection() === 'rtl' ? LEFT_TO_RIGHT_MARK : '';
}

const rowStyles = StyleSheet.create({
  ltr: { flexDirection: 'row' },
  rtl: { flexDirection: 'row-reverse', justifyContent: 'flex-end' },
});
