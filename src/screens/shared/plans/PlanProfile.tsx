import { memo, useMemo, type ReactElement } from 'react';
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

interface ProfileBarProps extends Pick<Bar, 'kind' | 'durationSec'> {
  filledFraction: number;
  profileHeight: number;
}

/** Memoized, because Live updates the progress at 10 Hz and only one bar changes. */
const ProfileBar = memo(function ProfileBarContent({
  kind,
  durationSec,
  filledFraction,
  profileHeight,
}: ProfileBarProps): ReactElement {
  const { colors } = useTheme();
  const color = kind === 'work' ? colors.accent : colors.textSecondary;
  const barStyle = {
    flexGrow: durationSec,
    height: Math.max(3, profileHeight * HEIGHT_FRACTIONS[kind]),
    backgroundColor: tintColor(color, PENDING_OPACITY),
  };
  const fillStyle = {
    width: `${filledFraction * 100}%` as const,
    backgroundColor: kind === 'work' ? color : tintColor(color, NEUTRAL_OPACITY),
  };
  return (
    <View style={[styles.bar, barStyle]}>
      <View style={fillStyle} />
    </View>
  );
});

/** Draws each step and rest as a bar whose width is its estimated duration. */
export function PlanProfile({ steps, progress, height = 48 }: PlanProfileProps): ReactElement {
  const bars = useMemo(() => buildBars(steps), [steps]);
  return (
    <DirectionView
      direction="ltr"
      aria-hidden
      style={[styles.row, { height, gap: getGap(bars.length) }]}
    >
      {bars.map((bar, index) => (
        <ProfileBar
          key={index}
          kind={bar.kind}
          durationSec={bar.durationSec}
          filledFraction={getFilledFraction(bar, progress)}
          profileHeight={height}
        />
      ))}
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
