import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { createThemedStyles, TINT_OPACITIES, tintColor, useTheme } from '../../theme';
import { Card, type CardProps } from './Card';

/** The one gradient card of a screen. Only `textPrimary` has enough contrast on all of it. */
export function HeroCard({ children, style, ...cardProps }: Omit<CardProps, 'tone'>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <Card {...cardProps} style={[styles.card, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0.8" y2="1">
              <Stop offset="0" stopColor={colors.accent} stopOpacity={TINT_OPACITIES.hero} />
              <Stop offset="1" stopColor={colors.accent} stopOpacity={0.05} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { overflow: 'hidden', borderColor: tintColor(colors.accent, TINT_OPACITIES.border) },
}));
