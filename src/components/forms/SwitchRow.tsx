import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

/** The whole row is the switch, which gives it a full-width touch target. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      isDisabled={isDisabled}
      haptic="light"
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={[styles.thumb, value && styles.checkedThumb]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  track: {
    width: 48,
    alignItems: 'flex-start',
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.round,
    backgroundColor: colors.textSecondary,
  },
  checkedThumb: { backgroundColor: colors.onAccent },
}));
