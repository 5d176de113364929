import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { StatusChip } from '../../components';
import type { ConnectionStatus } from '../../services/monitor/connectionTypes';
import { useStores } from '../../stores/StoresContext';
import { useWindowClass, type Tone } from '../../theme';

const STATUS_TONES: Record<ConnectionStatus, Tone> = {
  disconnected: 'textSecondary',
  searching: 'accent',
  connected: 'success',
  reconnecting: 'warning',
};

/** Keeps `PM5` and the serial number, and drops the machine that some firmware appends. */
function shortenMonitorName(name: string): string {
  return name.split(' ').slice(0, 2).join(' ');
}

export function MonitorChip(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { connection } = useStores();
  const status = useStore(connection, state => state.status);
  const isDemo = useStore(connection, state => state.isDemo);
  const monitorName = useStore(connection, state => state.monitor?.name);
  const { isNarrow } = useWindowClass();
  const shortName = monitorName && !isNarrow ? shortenMonitorName(monitorName) : null;
  const name = isDemo ? t('common.demo') : shortName;
  const statusText = t(`home.status.${status}`);
  return (
    <StatusChip
      tone={STATUS_TONES[status]}
      label={name ? `${name} · ${statusText}` : statusText}
      onPress={() => navigation.navigate('Connect')}
    />
  );
}
