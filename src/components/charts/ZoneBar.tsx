import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { useTheme } from '../../theme';

interface ZoneBarProps {
  /** Seven values, zone 1 first. */
  zoneSeconds: readonly number[];
}

export function ZoneBar({ zoneSeconds }: ZoneBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatClock } = useFormat();
  const zones = zoneSeconds
    .map((seconds, zoneIndex) => ({ seconds, zoneIndex }))
    .filter(zone => zone.seconds > 0);
  const description = zones
    .map(
      ({ seconds, zoneIndex }) =>
        `${t('common.zone', { number: zoneIndex + 1 })}: ${formatClock(seconds * 10)}`,
    )
    .join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={description || t('common.chart.empty')}
      style={styles.bar}
    >
      {zones.map(({ seconds, zoneIndex }) => (
        <View
          key={zoneIndex}
          style={[styles.segment, { flex: seconds, backgroundColor: colors.zones[zoneIndex] }]}
        />
      ))}
      {zones.length === 0 && <View style={[styles.segment, { backgroundColor: colors.border }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 14, flexDirection: 'row', gap: 2 },
  segment: { flex: 1, minWidth: 4, borderRadius: 4 },
});
