import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, ProgressBar, type Glyph } from '../../../components';
import { spacing, useTheme } from '../../../theme';
import { useLiveSelector } from '../useLiveSelector';
import { roundProgress } from './roundProgress';

interface GhostLaneProps {
  position: 'userDistanceM' | 'ghostDistanceM';
  name: string;
  /** In dp; both lanes have the same, so that their tracks line up. */
  nameWidth: number;
  icon: Glyph;
  tone: 'accent' | 'textSecondary';
}

const MARKER_SIZE = 24;

export function GhostLane({ position, name, nameWidth, icon, tone }: GhostLaneProps): ReactElement {
  const { colors } = useTheme();
  const progress = useLiveSelector(({ ghost }) =>
    ghost === null ? 0 : roundProgress(ghost[position] / ghost.raceDistanceM),
  );
  return (
    <View style={styles.lane}>
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        style={{ width: nameWidth }}
      >
        {name}
      </AppText>
      <View style={styles.track}>
        <ProgressBar progress={progress} label={name} tone={tone} />
        <View
          style={[styles.marker, { start: `${progress * 100}%`, backgroundColor: colors[tone] }]}
        >
          <Icon icon={icon} size={15} color="onAccent" />
        </View>
      </View>
      <Icon icon={Flag} size={16} color="textSecondary" isDirectional />
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { flexDirection: 'row', alignItems: 'center' },
  track: {
    flex: 1,
    height: MARKER_SIZE,
    justifyContent: 'center',
    marginStart: spacing.sm,
    marginEnd: spacing.lg,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginStart: -MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARKER_SIZE / 2,
  },
});
