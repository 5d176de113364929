import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from '../common/useReducedMotion';

const ENTRANCE_DURATION_MS = 220;

interface EntranceStyle {
  opacity: Animated.Value;
  transform: { translateY: Animated.AnimatedInterpolation<number> }[];
}

/** Returns a style that fades in on mount and, unless motion is reduced, slides in from `offsetY`. */
export function useEntrance(offsetY: number): EntranceStyle {
  const [progress] = useState(() => new Animated.Value(0));
  const startY = useReducedMotion() ? 0 : offsetY;
  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: ENTRANCE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);
  return {
    opacity: progress,
    transform: [
      { translateY: progress.interpolate({ inputRange: [0, 1], outputRange: [startY, 0] }) },
    ],
  };
}
