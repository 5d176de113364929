import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow, NumberText, ValueButton } from '../../components';
import { ZONE_THRESHOLD_RANGE_PCT } from '../../domain/settings';
import { getZoneLowerBounds, ZONE_COUNT, type ZoneSettings } from '../../domain/zones';
import { useFormat } from '../../i18n/format';
import { radii, useTheme } from '../../theme';

interface ZoneRowProps {
  zoneIndex: number;
  zones: ZoneSettings;
  onChange(zoneThresholdsPct: number[]): void;
}

export function ZoneRow({ zoneIndex, zones, onChange }: ZoneRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPercent, getZoneName } = useFormat();
  const thresholdsPct = zones.zoneThresholdsPct;
  // Zone 1 has no threshold of its own.
  const thresholdIndex = zoneIndex - 1;
  const zoneNumber = zoneIndex + 1;

  function formatRange(): string {
    const bounds = getZoneLowerBounds(zones);
    if (zoneIndex === 0) {
      return t('settings.heartRate.below', { max: bounds[0] });
    }
    const min = bounds[thresholdIndex];
    return zoneNumber === ZONE_COUNT
      ? t('settings.heartRate.above', { min })
      : t('settings.heartRate.between', { min, max: bounds[thresholdIndex + 1] - 1 });
  }

  function getOrderError(thresholdPct: number): string | undefined {
    const lowerPct = thresholdsPct[thresholdIndex - 1] ?? -Infinity;
    const upperPct = thresholdsPct[thresholdIndex + 1] ?? Infinity;
    if (thresholdPct <= lowerPct) {
      return t('settings.heartRate.tooLow', {
        value: formatPercent(lowerPct / 100),
        number: zoneNumber - 1,
      });
    }
    if (thresholdPct >= upperPct) {
      return t('settings.heartRate.tooHigh', {
        value: formatPercent(upperPct / 100),
        number: zoneNumber + 1,
      });
    }
    return undefined;
  }

  return (
    <ListRow
      title={getZoneName(zoneIndex)}
      subtitle={formatRange()}
      leading={
        <View style={[styles.badge, { backgroundColor: colors.zoneFills[zoneIndex] }]}>
          <NumberText value={String(zoneNumber)} size={20} color="onZoneFill" />
        </View>
      }
      trailing={
        zoneIndex > 0 && (
          <ValueButton
            label={t('settings.heartRate.threshold', { number: zoneNumber })}
            unit="%"
            value={thresholdsPct[thresholdIndex]}
            {...ZONE_THRESHOLD_RANGE_PCT}
            validate={getOrderError}
            onChange={changedPct =>
              onChange(
                thresholdsPct.map((pct, index) => (index === thresholdIndex ? changedPct : pct)),
              )
            }
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
