import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { FittedText } from '../common/FittedText';
import { Touchable } from '../common/Touchable';
import { useMinTextWidth } from '../common/useMinTextWidth';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** Pass true on a card or in a sheet. */
  isRaised?: boolean;
}

/** Segments are equally wide, except that one with a longer word than this gets more room. */
const MIN_BASIS = 64;

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isRaised = false,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const getMinTextWidth = useMinTextWidth('captionStrong');
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isRaised && styles.raisedTrack]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            haptic="light"
            onPress={() => onChange(option.value)}
            style={[
              styles.target,
              { flexBasis: Math.max(getMinTextWidth(option.label) + 2 * spacing.xs, MIN_BASIS) },
            ]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <FittedText
                variant="captionStrong"
                color={isSelected ? 'onAccent' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </FittedText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  raisedTrack: { backgroundColor: colors.surfaceRaised },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile - spacing.xs,
  },
  selectedSegment: { backgroundColor: colors.accent },
}));
