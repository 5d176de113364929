import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, type AppTextProps } from '../common/AppText';

export function AxisLabel({ style, ...textProps }: AppTextProps): ReactElement {
  return (
    <AppText
      variant="small"
      color="textSecondary"
      maxFontSizeMultiplier={1.1}
      style={[styles.label, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // A chart is left to right, but a date in a right-to-left script keeps its own word order.
  label: { writingDirection: 'auto' },
});
