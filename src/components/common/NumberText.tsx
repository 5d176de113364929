import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type StyleProp, type TextStyle } from 'react-native';
import { NUMBER_METRICS, spacing, useTheme, type ForegroundColorName } from '../../theme';
import { NUMBER_FAMILY } from '../../theme/typography';
import { AppText } from './AppText';
import { useDirection, useLeftToRightRow } from './direction';

interface NumberTextProps {
  value: string;
  unit?: string;
  /** Font size in dp. */
  size?: number;
  /** Whether the system font scale applies; by default it does up to size 24. */
  isScalable?: boolean;
  color?: ForegroundColorName;
  unitColor?: ForegroundColorName;
  /** Applies to the digits. */
  style?: StyleProp<TextStyle>;
  testID?: string;
}

const LEFT_TO_RIGHT_MARK = '\u200e';
const MAX_SCALED_SIZE = 24;
const MAX_NUMBER_FONT_SCALE = 1.3;

/** Tabular figures, with an optional unit on the baseline. */
export function NumberText({
  value,
  unit,
  size = 22,
  isScalable = size <= MAX_SCALED_SIZE,
  color = 'textPrimary',
  unitColor = 'textSecondary',
  style,
  testID,
}: NumberTextProps): ReactElement {
  const { colors } = useTheme();
  const unitOrder = useLeftToRightRow();
  // Android ignores `writingDirection`; the mark keeps a leading sign or unit on the left.
  const mark = useDirection() === 'rtl' ? LEFT_TO_RIGHT_MARK : '';
  const font = {
    fontSize: size,
    lineHeight: Math.round(size * NUMBER_METRICS.lineHeight),
    color: colors[color],
  };
  return (
    <View style={[styles.row, unitOrder]}>
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}
        allowFontScaling={isScalable}
        style={[styles.digits, font, style]}
        testID={testID}
      >
        {mark + value}
      </Text>
      {unit !== undefined && (
        <AppText
          variant="unit"
          color={unitColor}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}
          style={styles.unit}
        >
          {mark + unit}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'baseline', gap: spacing.xs },
  digits: {
    fontFamily: NUMBER_FAMILY,
    fontVariant: ['tabular-nums'],
    writingDirection: 'ltr',
    includeFontPadding: false,
  },
  unit: { flexShrink: 1, writingDirection: 'ltr' },
});
