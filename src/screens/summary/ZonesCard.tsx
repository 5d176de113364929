import { maxIndex, sum } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, CardHeader, NumberText, ZoneBar } from '../../components';
import { useFormat } from '../../i18n/format';
import { radii, spacing, useTheme } from '../../theme';

interface ZonesCardProps {
  zoneSeconds: readonly number[];
}

export function ZonesCard({ zoneSeconds }: ZonesCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatClock, formatPercent, getZoneName } = useFormat();
  const totalSeconds = sum(zoneSeconds);
  if (totalSeconds === 0) {
    return null;
  }

  function renderZone(seconds: number, zoneIndex: number): ReactElement | null {
    if (seconds === 0) {
      return null;
    }
    const name = getZoneName(zoneIndex);
    const time = formatClock(seconds * 10);
    const share = formatPercent(seconds / totalSeconds);
    const description = [t('common.zone', { number: zoneIndex + 1 }), name, time, share].join(', ');
    return (
      <View key={zoneIndex} accessible role="group" aria-label={description} style={styles.row}>
        <View style={[styles.badge, { backgroundColor: colors.zoneFills[zoneIndex] }]}>
          <NumberText
            value={String(zoneIndex + 1)}
            size={15}
            color="onZoneFill"
            isScalable={false}
          />
        </View>
        <AppText variant="caption" style={styles.name}>
          {name}
        </AppText>
        <NumberText value={time} size={18} />
        <AppText variant="caption" color="textSecondary" align="end" style={styles.share}>
          {share}
        </AppText>
      </View>
    );
  }

  return (
    <Card>
      <CardHeader
        title={t('summary.zones.title')}
        detail={t('summary.zones.most', { number: maxIndex(zoneSeconds) + 1 })}
      />
      <View style={styles.bar}>
        <ZoneBar zoneSeconds={zoneSeconds} />
      </View>
      {zoneSeconds.map(renderZone)}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  badge: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
  name: { flex: 1 },
  share: { minWidth: 38 },
});
