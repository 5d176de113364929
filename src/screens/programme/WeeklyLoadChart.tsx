import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, DirectionView } from '../../components';
import { estimatePlanSec } from '../../domain/plan';
import {
  buildSessionPlan,
  INTENSITY_PACE_PCT,
  listWeeks,
  type Programme,
} from '../../domain/programme';
import { createThemedStyles, spacing, tintColor, useWindowClass } from '../../theme';

interface WeeklyLoadChartProps {
  programme: Programme;
}

const PHONE_DP_PER_MINUTE = 0.42;
const TABLET_DP_PER_MINUTE = 1.4;

/** A column for each week and a block for each session: its height is time, a hard one is solid. */
export function WeeklyLoadChart({ programme }: WeeklyLoadChartProps): ReactElement {
  const styles = useStyles();
  const dpPerMinute = useWindowClass().isTablet ? TABLET_DP_PER_MINUTE : PHONE_DP_PER_MINUTE;
  return (
    <DirectionView direction="ltr" aria-hidden style={styles.chart}>
      {listWeeks(programme).map((sessions, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          <AppText variant="small" color="textSecondary" align="center">
            {weekIndex + 1}
          </AppText>
          {sessions.map(session => {
            const durationMin = estimatePlanSec(buildSessionPlan(session, null)) / 60;
            const isHard = INTENSITY_PACE_PCT[session.intensity] <= INTENSITY_PACE_PCT.threshold;
            return (
              <View
                key={session.id}
                style={[
                  styles.block,
                  isHard && styles.hardBlock,
                  { height: durationMin * dpPerMinute },
                ]}
              />
            );
          })}
        </View>
      ))}
    </DirectionView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexGrow: 1, flexDirection: 'row', gap: 6, paddingTop: spacing.xs },
  week: { flex: 1, flexDirection: 'column-reverse', gap: 2 },
  block: { borderRadius: 3, backgroundColor: tintColor(colors.accent, 0.35) },
  hardBlock: { backgroundColor: colors.accent },
}));
