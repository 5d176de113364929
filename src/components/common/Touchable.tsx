import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacities } from '../../theme';
import { useHaptics, type HapticType } from './HapticsProvider';

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled' | 'onPress'> {
  onPress(): void;
  isDisabled?: boolean;
  haptic?: HapticType;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, pressed and disabled states, and an optional haptic. */
export function Touchable({
  onPress,
  isDisabled = false,
  haptic,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const haptics = useHaptics();

  function handlePress(): void {
    if (haptic !== undefined) {
      haptics.trigger(haptic);
    }
    onPress();
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
