import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { StatusChip } from '../../components';
import type { ConnectionStatus } from '../../services/monitor/connectionTypes';
import { useStores } from '../../stores/StoresContext';
import type { Tone } from '../../theme';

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
  const name = useStore(connection, ({ isDemo, monitor }) =>
    isDemo ? t('common.demo') : monitor && shortenMonitorName(monitor.name),
  );
  const statusText = t(`home.status.${status}`);
  return (
    <StatusChip
      tone={STATUS_TONES[status]}
      label={name ? `${name} · ${statusText}` : statusText}
      onPress={() => navigation.navigate('Connect')}
    />
  );
}
