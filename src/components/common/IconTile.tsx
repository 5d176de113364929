import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tintColor, useTheme, type Tone } from '../../theme';
import type { Glyph } from '../icons/Icon';

interface IconTileProps {
  icon: Glyph;
  size?: number;
  tone?: Tone;
  isSolid?: boolean;
}

export function IconTile({
  icon: GlyphComponent,
  size = 44,
  tone = 'accent',
  isSolid = false,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isSolid ? colors[tone] : tintColor(colors[tone]);
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <GlyphComponent size={Math.round(size * 0.56)} color={colors[isSolid ? 'onAccent' : tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
