import Flag from 'lucide-react-native/icons/flag';
import Ghost from 'lucide-react-native/icons/ghost';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Icon, NumberText } from '../../../components';
import type { GhostPoint } from '../../../domain/exercise';
import { computeGhostRace } from '../../../domain/ghost';
import { TENTHS_PER_HOUR } from '../../../domain/units';
import type { GhostTarget } from '../../../domain/workout';
import { useFormat } from '../../../i18n/format';
import { createThemedStyles, radii, spacing, tintColor, useWindowClass } from '../../../theme';

interface GhostTrackProps {
  target: GhostTarget;
  trace?: GhostPoint[] | null;
}

const MARKER_SIZE = 32;

/** The course, with the time at which the ghost passes each checkpoint. */
export function GhostTrack({ target, trace = null }: GhostTrackProps): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const { isNarrow } = useWindowClass();
  const hasRoomForQuarters = !isNarrow && target.targetTimeTenths < TENTHS_PER_HOUR;
  const fractions = hasRoomForQuarters ? [0.25, 0.5, 0.75, 1] : [0.5, 1];
  return (
    <View style={styles.track}>
      <View style={styles.ghost}>
        <Icon icon={Ghost} size={18} color="onAccent" />
      </View>
      {fractions.map(fraction => {
        const distanceM = Math.round(target.distanceM * fraction);
        // The gap of an athlete who is there at time 0 is the ghost's time at that distance.
        const { gapSec } = computeGhostRace(
          { target, trace },
          { elapsedTenths: 0, distanceDm: distanceM * 10 },
        );
        return (
          <View key={fraction} accessible style={styles.checkpoint}>
            <View style={styles.segment}>
              <View style={styles.line} />
              {fraction === 1 ? (
                <Icon icon={Flag} size={18} isDirectional />
              ) : (
                <View style={styles.dot} />
              )}
            </View>
            <NumberText value={format.formatClock(Math.round(gapSec * 10))} size={17} />
            <AppText variant="small" align="end">
              {format.formatDistance(distanceM)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row' },
  ghost: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  checkpoint: { flex: 1, alignItems: 'flex-end' },
  segment: {
    height: MARKER_SIZE,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingStart: spacing.xs,
  },
  line: {
    flex: 1,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: tintColor(colors.accent, 0.4),
  },
  dot: { width: 8, height: 8, borderRadius: radii.round, backgroundColor: colors.accent },
}));
