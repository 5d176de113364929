import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { spacing, useWindowClass } from '../../theme';

interface HeroLayoutProps {
  hero: ReactNode;
  children: ReactNode;
  /** Keeps the hero and the first children in place while a list among the children grows. */
  isTopAligned?: boolean;
}

const TABLET_HERO_HEIGHT_FRACTION = 0.48;

/**
 * A hero and its controls, as the only child of a `Screen`. They are side by side in landscape, and
 * on an upright phone the controls are at the bottom.
 */
export function HeroLayout({
  hero,
  children,
  isTopAligned = false,
}: HeroLayoutProps): ReactElement {
  const { isLandscape, isTablet } = useWindowClass();
  const { height } = useWindowDimensions();

  function getStyles(): Record<'layout' | 'hero' | 'controls', ViewStyle | null> {
    if (isLandscape) {
      return {
        layout: styles.row,
        hero: isTopAligned ? styles.topPane : styles.pane,
        controls: styles.pane,
      };
    }
    if (isTablet) {
      const minHeight = height * TABLET_HERO_HEIGHT_FRACTION;
      return { layout: null, hero: { minHeight }, controls: null };
    }
    return isTopAligned
      ? { layout: null, hero: null, controls: styles.growing }
      : { layout: null, hero: styles.growing, controls: null };
  }

  const variant = getStyles();
  return (
    <View style={[styles.growing, styles.spaced, variant.layout]}>
      <View style={variant.hero}>{hero}</View>
      <View style={[styles.spaced, variant.controls]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  spaced: { gap: spacing.gap },
  row: { flexDirection: 'row', gap: spacing.xl },
  pane: { flex: 1, justifyContent: 'center' },
  topPane: { flex: 1, alignSelf: 'flex-start', paddingTop: spacing.lg },
});
