import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes } from '../../theme';
import { Icon, type Glyph } from '../icons/Icon';
import { CONTROL_FOREGROUNDS, useControlBackgrounds, type ControlVariant } from './controlVariants';
import type { HapticType } from './HapticsProvider';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: Glyph;
  label: string;
  onPress(): void;
  /** `surface` stands on the page and `secondary` on a card. */
  variant?: ControlVariant;
  isDirectional?: boolean;
  isDisabled?: boolean;
  haptic?: HapticType;
}

export function IconButton({
  icon,
  label,
  variant = 'surface',
  isDirectional,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const backgrounds = useControlBackgrounds();
  return (
    <Touchable aria-label={label} style={styles.target} {...touchableProps}>
      <View style={[styles.circle, backgrounds[variant]]}>
        <Icon icon={icon} color={CONTROL_FOREGROUNDS[variant]} isDirectional={isDirectional} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: 2 },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
