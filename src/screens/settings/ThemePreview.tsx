import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { createThemedStyles, radii, useTheme } from '../../theme';

/** A miniature of the Essentials page in the surrounding theme. */
export function ThemePreview(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.page}>
      <Svg width="100%" height="100%" viewBox="0 0 72 92">
        <Rect x={7} y={7} width={20} height={6} rx={3} fill={colors.accent} />
        <Rect x={7} y={18} width={58} height={36} rx={6} fill={colors.surfaceRaised} />
        <Rect x={13} y={24} width={16} height={3} rx={1.5} fill={colors.textSecondary} />
        <Rect x={13} y={33} width={42} height={13} rx={4} fill={colors.textPrimary} />
        <Rect x={7} y={58} width={27} height={27} rx={6} fill={colors.surfaceRaised} />
        <Rect x={12} y={72} width={15} height={8} rx={3} fill={colors.accent} />
        <Rect x={38} y={58} width={27} height={27} rx={6} fill={colors.zoneFills[4]} />
        <Rect x={43} y={72} width={15} height={8} rx={3} fill={colors.onZoneFill} />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { height: 96, borderRadius: radii.tile, backgroundColor: colors.background },
}));
