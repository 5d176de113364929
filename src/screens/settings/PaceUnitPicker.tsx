import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, FieldMessage, SegmentedControl } from '../../components';
import { PACE_UNITS, type PaceUnit } from '../../domain/pace';
import { useFormat } from '../../i18n/format';
import { spacing } from '../../theme';

interface PaceUnitPickerProps {
  value: PaceUnit;
  onChange(value: PaceUnit): void;
}

export function PaceUnitPicker({ value, onChange }: PaceUnitPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const labels: Record<PaceUnit, string> = {
    machine: t('settings.machinePaceUnit'),
    per500m: `/${formatDistance(500)}`,
    perKm: `/${t('common.units.km')}`,
    perMile: t('common.units.perMile'),
  };
  return (
    <View style={styles.container}>
      <AppText>{t('settings.paceUnit')}</AppText>
      <SegmentedControl
        isRaised
        label={t('settings.paceUnit')}
        options={PACE_UNITS.map(unit => ({ value: unit, label: labels[unit] }))}
        value={value}
        onChange={onChange}
      />
      <FieldMessage hint={t('settings.paceUnitHint')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingVertical: spacing.md },
});
