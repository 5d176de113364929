import { useState, type ReactElement } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { createThemedStyles, radii, sizes, spacing, tintColor, useTheme } from '../../theme';
import { INTER_FAMILIES, TEXT_VARIANTS } from '../../theme/typography';
import { MAX_FONT_SCALE } from '../common/AppText';
import { Label } from '../common/Label';
import { FieldMessage } from './FieldMessage';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  hint?: string;
}

const SELECTION_OPACITY = 0.35;

export function TextField({ label, error, hint, ...inputProps }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // Android paints the selection as given, and text on the solid accent is unreadable.
  const selectionColors = Platform.select({
    android: {
      selectionColor: tintColor(colors.accent, SELECTION_OPACITY),
      selectionHandleColor: colors.accent,
      cursorColor: colors.accent,
    },
    default: { selectionColor: colors.accent },
  });
  return (
    <View style={styles.field}>
      <Label aria-hidden>{label}</Label>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        {...selectionColors}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      />
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  input: {
    fontFamily: INTER_FAMILIES['400'],
    fontSize: TEXT_VARIANTS.body.fontSize,
    minHeight: sizes.button,
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.textPrimary,
    backgroundColor: colors.surfaceRaised,
  },
  multiline: { minHeight: 120, maxHeight: 200, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
