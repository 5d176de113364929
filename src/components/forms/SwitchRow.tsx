import type { ReactElement, ReactNode } from 'react';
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
  /** Another control, before the switch. Without it the whole row is the switch's touch target. */
  accessory?: ReactNode;
}

export function SwitchRow({
  label,
  description,
  value,
  onChange,
  isDisabled,
  accessory,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const switchProps = {
    role: 'switch',
    'aria-label': label,
    'aria-checked': value,
    accessibilityHint: description,
    isDisabled,
    haptic: 'light',
    onPress: () => onChange(!value),
  } as const;
  const text = (
    <View style={styles.text}>
      <AppText>{label}</AppText>
      {description !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      )}
    </View>
  );
  const track = (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <View style={[styles.thumb, value && styles.checkedThumb]} />
    </View>
  );

  if (accessory === undefined) {
    return (
      <Touchable {...switchProps} style={styles.row}>
        {text}
        {track}
      </Touchable>
    );
  }
  return (
    <View style={styles.row}>
      {text}
      {accessory}
      <Touchable {...switchProps} style={styles.target}>
        {track}
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { minHeight: sizes.row, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, paddingVertical: spacing.sm },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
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
