import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Cloud from 'lucide-react-native/icons/cloud';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ListCard, ListRow, Screen, SectionLabel, Stepper } from '../../components';
import { INACTIVITY_RANGE_MIN } from '../../domain/settings';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import type { ScreenProps } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import { useUpdateSettings } from '../shared/useUpdateSettings';
import { PaceUnitPicker } from './PaceUnitPicker';
import { ThemePicker } from './ThemePicker';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const settings = useStore(stores.settings);
  const language = useStore(stores.locale, locale => locale.language);
  const monitorName = useStore(stores.connection, connection => connection.lastMonitor?.name);
  const isSignInExpired = useStore(stores.logbook, logbook => logbook.isSignInExpired);
  const updateSettings = useUpdateSettings();

  return (
    <Screen title={t('settings.title')} onBack={navigation.goBack}>
      <SectionLabel title={t('settings.theme')} />
      <ThemePicker value={settings.theme} onChange={theme => updateSettings({ theme })} />

      <SectionLabel title={t('settings.training')} />
      <ListCard>
        <ListRow
          icon={HeartPulse}
          title={t('common.metrics.heartRate')}
          subtitle={t('settings.heartRateSummary', { maxHr: settings.maxHr })}
          onPress={() => navigation.navigate('HeartRateSettings')}
        />
        <ListRow
          icon={Bluetooth}
          title={t('settings.monitor')}
          subtitle={monitorName ?? t('settings.noMonitor')}
          onPress={() => navigation.navigate('Connect')}
        />
      </ListCard>
      <ListCard>
        <Stepper
          label={t('settings.inactivity')}
          hint={t('settings.inactivityHint')}
          value={settings.inactivityMin}
          {...INACTIVITY_RANGE_MIN}
          onChange={inactivityMin => updateSettings({ inactivityMin })}
        />
        <PaceUnitPicker
          value={settings.paceUnit}
          onChange={paceUnit => updateSettings({ paceUnit })}
        />
      </ListCard>

      <SectionLabel title={t('settings.general')} />
      <ListCard>
        <ListRow
          icon={Cloud}
          title={t('settings.logbook')}
          subtitle={t(isSignInExpired ? 'logbook.status.expired' : 'settings.logbookHint')}
          onPress={() => navigation.navigate('Logbook')}
        />
        <ListRow
          icon={HardDrive}
          title={t('settings.data')}
          subtitle={t('settings.dataHint')}
          onPress={() => navigation.navigate('Data')}
        />
        <ListRow
          icon={Languages}
          title={t('settings.language')}
          subtitle={LANGUAGE_NAMES[language]}
          onPress={() => navigation.navigate('Language')}
        />
        <ListRow
          icon={Info}
          title={t('settings.about.title')}
          subtitle={t('settings.about.version', { version: stores.services.buildConfig.version })}
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
    </Screen>
  );
}
