import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DirectionView } from '../../../components';
import type { ExerciseStep } from '../../../domain/exercise';
import { estimateStepSec } from '../../../domain/plan';
import { radii, tintColor, useTheme } from '../../../theme';

interface PlanProgress {
  /** During a rest, the index of the step before it. */
  stepIndex: number;
  isRest: boolean;
  /** Completed fraction of the step or of its rest, from 0 to 1. */
  fraction: number;
}

interface PlanProfileProps {
  steps: ExerciseStep[];
  /** Dims what is still to come. */
  progress?: PlanProgress;
  height?: number;
}

interface Bar {
  kind: 'work' | 'easy' | 'rest';
  stepIndex: number;
  durationSec: number;
}

const HEIGHT_FRACTIONS = { work: 1, easy: 0.4, rest: 0.16 };
const NEUTRAL_OPACITY = 0.55;
const PENDING_OPACITY = 0.22;

function buildBars(steps: ExerciseStep[]): Bar[] {
  return steps.flatMap((step, stepIndex): Bar[] => {
    const kind = step.role === 'work' ? 'work' : 'easy';
    const stepBar: Bar = { kind, stepIndex, durationSec: estimateStepSec(step) };
    return step.restSec > 0
      ? [stepBar, { kind: 'rest', stepIndex, durationSec: step.restSec }]
      : [stepBar];
  });
}

function getFilledFraction(bar: Bar, progress: PlanProgress | undefined): number {
  if (progress === undefined || bar.stepIndex < progress.stepIndex) {
    return 1;
  }
  if (bar.stepIndex > progress.stepIndex) {
    return 0;
  }
  if ((bar.kind === 'rest') === progress.isRest) {
    return progress.fraction;
  }
  return progress.isRest ? 1 : 0;
}

function getGap(barCount: number): number {
  if (barCount > 45) {
    return 1;
  }
  return barCount > 21 ? 2 : 3;
}

/** Draws each step and rest as a bar whose width is its estimated duration. */
export function PlanProfile({ steps, progress, height = 48 }: PlanProfileProps): ReactElement {
  const { colors } = useTheme();
  const bars = buildBars(steps);
  return (
    <DirectionView
      direction="ltr"
      aria-hidden
      style={[styles.row, { height, gap: getGap(bars.length) }]}
    >
      {bars.map((bar, index) => {
        const color = bar.kind === 'work' ? colors.accent : colors.textSecondary;
        const barStyle = {
          flexGrow: bar.durationSec,
          height: Math.max(3, height * HEIGHT_FRACTIONS[bar.kind]),
          backgroundColor: tintColor(color, PENDING_OPACITY),
        };
        const fillStyle = {
          width: `${getFilledFraction(bar, progress) * 100}%` as const,
          backgroundColor: bar.kind === 'work' ? color : tintColor(color, NEUTRAL_OPACITY),
        };
        return (
          <View key={index} style={[styles.bar, barStyle]}>
            <View style={fillStyle} />
          </View>
        );
      })}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  bar: {
    flexBasis: 0,
    minWidth: 1,
    flexDirection: 'row',
    borderRadius: radii.sm - 2,
    overflow: 'hidden',
  },
});
