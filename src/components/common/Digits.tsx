import type { ReactElement } from 'react';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import { NUMBER_METRICS, type ForegroundColorName } from '../../theme';
import { NUMBER_FAMILY } from '../../theme/typography';
import { useLeftToRightMark } from './direction';
import { useColorStyles } from './textStyles';

export interface DigitsProps {
  value: string;
  /** Font size in dp. */
  size?: number;
  /** Whether the system font scale applies; by default it does up to size 24. */
  isScalable?: boolean;
  color?: ForegroundColorName;
  style?: StyleProp<TextStyle>;
  testID?: string;
}

const MAX_SCALED_SIZE = 24;
export const MAX_NUMBER_FONT_SCALE = 1.3;

/** Tabular figures, for a parent that aligns them. `NumberText` adds a unit and aligns itself. */
export function Digits({
  value,
  size = 22,
  isScalable = size <= MAX_SCALED_SIZE,
  color = 'textPrimary',
  style,
  testID,
}: DigitsProps): ReactElement {
  const colorStyles = useColorStyles();
  const mark = useLeftToRightMark();
  const font = { fontSize: size, lineHeight: Math.round(size * NUMBER_METRICS.lineHeight) };
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}
      allowFontScaling={isScalable}
      style={[styles.digits, colorStyles[color], font, style]}
      testID={testID}
    >
      {mark + value}
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: {
    fontFamily: NUMBER_FAMILY,
    fontVariant: ['tabular-nums'],
    writingDirection: 'ltr',
    includeFontPadding: false,
  },
});
