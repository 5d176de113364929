import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../../theme';
import { Icon, type Glyph } from '../icons/Icon';
import { AppText } from './AppText';
import { CONTROL_FOREGROUNDS, useControlBackgrounds, type ControlVariant } from './controlVariants';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ControlVariant;
  icon?: Glyph;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const backgrounds = useControlBackgrounds();
  const foreground = CONTROL_FOREGROUNDS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={onPress}
      isDisabled={isDisabled || isBusy}
      haptic={variant === 'primary' || variant === 'danger' ? 'medium' : undefined}
      style={[styles.button, isCompact && styles.compact, backgrounds[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon icon={icon} size={18} color={foreground} />}
      <AppText
        variant={isCompact ? 'captionStrong' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: 18 },
  label: { flexShrink: 1 },
});
