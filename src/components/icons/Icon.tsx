import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type ForegroundColorName } from '../../theme';
import { useDirection } from '../common/direction';

export interface GlyphProps {
  size?: number;
  color?: string;
  strokeWidth?: number;
}

/** A Lucide icon, or one of the machine icons. */
export type Glyph = ComponentType<GlyphProps>;

interface IconProps {
  icon: Glyph;
  size?: number;
  color?: ForegroundColorName;
  /** Mirrors an arrow or a chevron in a right-to-left layout. */
  isDirectional?: boolean;
  /** Without a label the icon is decoration, hidden from screen readers. */
  label?: string;
}

export function Icon({
  icon: GlyphComponent,
  size = 20,
  color = 'textPrimary',
  isDirectional = false,
  label,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const isMirrored = useDirection() === 'rtl' && isDirectional;
  const hasLabel = label !== undefined;
  return (
    <View
      accessible={hasLabel}
      role={hasLabel ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!hasLabel}
      style={isMirrored && styles.mirrored}
    >
      <GlyphComponent size={size} color={colors[color]} strokeWidth={2} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
