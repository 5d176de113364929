import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ForegroundColorName } from '../../theme';
import { AppText } from './AppText';
import { Digits, MAX_NUMBER_FONT_SCALE, type DigitsProps } from './Digits';
import { useLeftToRightMark, useLeftToRightRow } from './direction';

interface NumberTextProps extends DigitsProps {
  unit?: string;
  unitColor?: ForegroundColorName;
}

/** Tabular figures, with an optional unit on the baseline. */
export function NumberText({
  unit,
  unitColor = 'textSecondary',
  ...digitsProps
}: NumberTextProps): ReactElement {
  const unitOrder = useLeftToRightRow();
  const mark = useLeftToRightMark();
  return (
    <View style={[styles.row, unitOrder]}>
      <Digits {...digitsProps} />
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
  unit: { flexShrink: 1, writingDirection: 'ltr' },
});
