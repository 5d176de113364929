import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clampValue } from '../../domain/arithmetic';
import { radii, tintColor, useTheme, type Tone } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  tone?: Tone;
  height?: number;
}

export function ProgressBar({
  progress,
  label,
  tone = 'accent',
  height = 6,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = clampValue(progress, 0, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { height, backgroundColor: tintColor(colors.textSecondary, 0.2) }]}
    >
      <View
        style={[styles.track, { height, width: `${percent}%`, backgroundColor: colors[tone] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.round, overflow: 'hidden' },
});
