import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  Button,
  ListCard,
  Screen,
  SectionLabel,
  SegmentedControl,
  Stepper,
  SwitchRow,
} from '../../components';
import { MAX_HR_RANGE } from '../../domain/settings';
import { DEFAULT_ZONE_THRESHOLDS_PCT, ZONE_COUNT } from '../../domain/zones';
import type { ScreenProps } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import { useUpdateSettings } from '../shared/useUpdateSettings';
import { ZoneRow } from './ZoneRow';

export function HeartRateSettingsScreen({
  navigation,
}: ScreenProps<'HeartRateSettings'>): ReactElement {
  const { t } = useTranslation();
  const settings = useStore(useStores().settings);
  const updateSettings = useUpdateSettings();
  const hasDefaultZones = settings.zoneThresholdsPct.every(
    (thresholdPct, index) => thresholdPct === DEFAULT_ZONE_THRESHOLDS_PCT[index],
  );

  return (
    <Screen title={t('common.metrics.heartRate')} onBack={navigation.goBack}>
      <ListCard>
        <Stepper
          label={t('settings.heartRate.maximum')}
          unit={t('common.units.bpm')}
          value={settings.maxHr}
          {...MAX_HR_RANGE}
          onChange={maxHr => updateSettings({ maxHr })}
        />
        <SwitchRow
          label={t('settings.heartRate.beep')}
          value={settings.zoneBeep}
          onChange={zoneBeep => updateSettings({ zoneBeep })}
        />
      </ListCard>
      <SectionLabel title={t('settings.heartRate.display')} />
      <SegmentedControl
        label={t('settings.heartRate.display')}
        options={[
          { value: 'bpm', label: t('common.units.bpm') },
          { value: 'pct', label: t('settings.heartRate.percent') },
          { value: 'both', label: t('settings.heartRate.both') },
        ]}
        value={settings.hrMode}
        onChange={hrMode => updateSettings({ hrMode })}
      />
      <SectionLabel title={t('settings.heartRate.zones')} />
      <ListCard>
        {Array.from({ length: ZONE_COUNT }, (_, zoneIndex) => (
          <ZoneRow
            key={zoneIndex}
            zoneIndex={zoneIndex}
            zones={settings}
            onChange={zoneThresholdsPct => updateSettings({ zoneThresholdsPct })}
          />
        ))}
      </ListCard>
      <Button
        variant="secondary"
        label={t('settings.heartRate.reset')}
        isDisabled={hasDefaultZones}
        onPress={() => updateSettings({ zoneThresholdsPct: DEFAULT_ZONE_THRESHOLDS_PCT })}
      />
    </Screen>
  );
}
