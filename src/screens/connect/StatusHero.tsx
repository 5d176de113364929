import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { AppText, useReducedMotion, type Glyph } from '../../components';
import { spacing, tintColor, useTheme, useWindowClass, type Tone } from '../../theme';

const PULSE_DURATION_MS = 1_800;
const MAX_DIAMETER = 320;
/** The outer disc's diameter, as a fraction of the window's height. */
const HEIGHT_FRACTIONS = { portrait: 0.25, landscape: 0.44 };

export interface StatusHeroProps {
  icon: Glyph;
  title: string;
  message: string;
  tone?: Tone;
  isPulsing?: boolean;
}

export function StatusHero({
  icon: HeroIcon,
  title,
  message,
  tone = 'accent',
  isPulsing = false,
}: StatusHeroProps): ReactElement {
  const { colors } = useTheme();
  const heightFraction = HEIGHT_FRACTIONS[useWindowClass().isLandscape ? 'landscape' : 'portrait'];
  const diameter = Math.min(MAX_DIAMETER, useWindowDimensions().height * heightFraction);
  const isReducedMotion = useReducedMotion();
  const isAnimated = isPulsing && !isReducedMotion;
  const [pulse] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isAnimated) {
      const animation = Animated.loop(
        Animated.timing(pulse, { toValue: 1, duration: PULSE_DURATION_MS, useNativeDriver: true }),
      );
      animation.start();
      return () => animation.reset();
    }
  }, [isAnimated, pulse]);

  function getDiscStyle(scale: number, backgroundColor: string): ViewStyle {
    const size = diameter * scale;
    return {
      position: 'absolute',
      width: size,
      height: size,
      borderRadius: size / 2,
      backgroundColor,
    };
  }

  const pulseStyle = {
    opacity: pulse.interpolate({ inputRange: [0, 1], outputRange: [1, 0] }),
    transform: [{ scale: pulse.interpolate({ inputRange: [0, 1], outputRange: [0.44, 1] }) }],
  };

  return (
    <View style={styles.hero}>
      <View aria-hidden style={[styles.centred, { width: diameter, height: diameter }]}>
        <View style={getDiscStyle(1, tintColor(colors[tone], 0.05))} />
        <View style={getDiscStyle(0.71, tintColor(colors[tone], 0.11))} />
        {isAnimated && (
          <Animated.View style={[getDiscStyle(1, tintColor(colors[tone], 0.3)), pulseStyle]} />
        )}
        <View style={[getDiscStyle(0.44, colors[tone]), styles.centred]}>
          <HeroIcon size={diameter * 0.2} color={colors.onAccent} strokeWidth={2} />
        </View>
      </View>
      <View aria-live="polite" style={styles.text}>
        <AppText role="heading" aria-level={2} variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  centred: { alignItems: 'center', justifyContent: 'center' },
  text: { alignSelf: 'stretch', gap: spacing.xs },
});
