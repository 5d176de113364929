import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useDirection } from '../../components';
import { useTheme } from '../../theme';

/** Three strokes of rising force, in a 100 × 100 box. */
const CURVE_PATHS = [
  'M14 100C44 100 50 66 64 66S84 100 108 100Z',
  'M26 100C56 100 62 48 77 48S98 100 124 100Z',
  'M38 100C68 100 74 30 91 30S112 100 140 100Z',
];
const CURVE_OPACITY = 0.06;

/** A decoration that fills the bottom end corner of its parent. */
export function ForceCurves(): ReactElement {
  const { colors } = useTheme();
  const isMirrored = useDirection() === 'rtl';
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, isMirrored && styles.mirrored]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        {CURVE_PATHS.map(path => (
          <Path key={path} d={path} fill={colors.accent} fillOpacity={CURVE_OPACITY} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
