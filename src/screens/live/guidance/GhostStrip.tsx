import Ghost from 'lucide-react-native/icons/ghost';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Label, MACHINE_ICONS, useMinTextWidth } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { spacing } from '../../../theme';
import { useDisplay } from '../useDisplay';
import { useLiveSelector } from '../useLiveSelector';
import { GhostGap } from './GhostGap';
import { GhostLane } from './GhostLane';

interface GhostStripProps {
  /** Lays the strip out in one line. */
  isWide: boolean;
}

const MIN_NAME_WIDTH = 64;

function getStanding(gapM: number): 'ahead' | 'behind' | 'level' {
  if (gapM === 0) {
    return 'level';
  }
  return gapM > 0 ? 'ahead' : 'behind';
}

/** Both positions of a ghost race, and the gap in metres and seconds. */
export function GhostStrip({ isWide }: GhostStripProps): ReactElement {
  const { t } = useTranslation();
  const { formatSignedNumber } = useFormat();
  const { metres, seconds, standing, machineType } = useLiveSelector(state => {
    const { gapM = 0, gapSec = 0 } = state.ghost ?? {};
    return {
      metres: formatSignedNumber(gapM),
      seconds: formatSignedNumber(gapSec, Math.abs(gapSec) < 100 ? 1 : 0),
      standing: getStanding(gapM),
      machineType: state.machineType,
    };
  });
  const { textScale } = useDisplay();
  const getMinTextWidth = useMinTextWidth('bodyStrong');
  const names = { user: t('live.ghost.you'), ghost: t('live.ghost.ghost') };
  const nameWidth = Math.max(
    MIN_NAME_WIDTH * textScale,
    ...Object.values(names).map(getMinTextWidth),
  );
  const color = standing === 'behind' ? 'danger' : 'success';
  return (
    <Card aria-label={t('common.titles.ghost')} style={[styles.card, isWide && styles.wideCard]}>
      <View style={[styles.gaps, isWide && styles.column]}>
        <GhostGap text={metres} unit={t('common.units.m')} color={color} align="flex-start" />
        <Label color={color} align="center" maxFontSizeMultiplier={1} style={styles.standing}>
          {t(`live.ghost.${standing}`)}
        </Label>
        <GhostGap text={seconds} unit={t('common.units.s')} color={color} align="flex-end" />
      </View>
      <View style={[styles.lanes, isWide && styles.column]}>
        <GhostLane
          position="userDistanceM"
          name={names.user}
          nameWidth={nameWidth}
          icon={MACHINE_ICONS[machineType]}
          tone="accent"
        />
        <GhostLane
          position="ghostDistanceM"
          name={names.ghost}
          nameWidth={nameWidth}
          icon={Ghost}
          tone="textSecondary"
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, paddingTop: spacing.xs, paddingBottom: spacing.md },
  wideCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    paddingBottom: spacing.xs,
  },
  gaps: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  standing: { maxWidth: '38%' },
  lanes: { gap: spacing.xs },
});
