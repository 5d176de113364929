import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useTheme, type Tone } from '../../theme';
import { Icon, type Glyph } from '../icons/Icon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface ChipProps {
  label: string;
  icon?: Glyph;
  leading?: ReactNode;
  trailingIcon?: Glyph;
  tone?: Tone;
  /** When defined, the chip is one of a set of radio options. */
  isSelected?: boolean;
  onPress?(): void;
  'aria-label'?: string;
}

export function Chip({
  label,
  icon,
  leading,
  trailingIcon,
  tone = 'textPrimary',
  isSelected,
  onPress,
  'aria-label': ariaLabel,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const color = isSelected ? 'onAccent' : tone;
  const pill = (
    <View
      style={[styles.pill, { backgroundColor: isSelected ? colors.accent : colors.surfaceRaised }]}
    >
      {icon ? <Icon icon={icon} size={15} color={color} /> : leading}
      <AppText variant="captionStrong" color={color} numberOfLines={3} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} size={15} color={color} />}
    </View>
  );
  if (!onPress) {
    return pill;
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={ariaLabel ?? label}
      onPress={onPress}
      haptic="light"
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
  pill: {
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    minHeight: 34,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
});
