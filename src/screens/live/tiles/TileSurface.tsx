import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';
import { useHaptics } from '../../../components';
import { opacities } from '../../../theme';
import type { Frame } from './tileGrid';

export interface TileProps {
  frame: Frame;
  onEdit(): void;
}

interface TileSurfaceProps extends TileProps {
  description: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Positions a tile, and opens its editor on a long press or on a screen reader's action. */
export function TileSurface({
  frame,
  onEdit,
  description,
  style,
  children,
}: TileSurfaceProps): ReactElement {
  const { t } = useTranslation();
  const haptics = useHaptics();
  const [isPressed, setIsPressed] = useState(false);
  // A new configuration object is sent to the native recogniser, and a tile renders with each value.
  const longPressConfig = useMemo(
    () => ({
      onBegin: () => setIsPressed(true),
      onActivate: () => {
        haptics.trigger('medium');
        onEdit();
      },
      onFinalize: () => setIsPressed(false),
    }),
    [haptics, onEdit],
  );
  const longPress = useLongPressGesture(longPressConfig);
  return (
    <GestureDetector gesture={longPress} touchAction="manipulation">
      <View
        accessible
        role="group"
        aria-label={description}
        accessibilityActions={[{ name: 'longpress', label: t('live.editor.editTile') }]}
        onAccessibilityAction={onEdit}
        collapsable={false}
        style={[styles.tile, frame, style, isPressed && styles.pressed]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
  pressed: { opacity: opacities.pressed },
});
