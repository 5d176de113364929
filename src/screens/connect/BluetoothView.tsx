import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, useToast } from '../../components';
import { useStores } from '../../stores/StoresContext';
import { StatusHero } from './StatusHero';

export function BluetoothView(): ReactElement {
  const { t } = useTranslation();
  const { connection } = useStores();
  const { showToast } = useToast();
  const state = useStore(connection, ({ bluetoothState }) => bluetoothState);
  const problem = state === 'off' || state === 'unsupported' ? state : 'denied';

  function openSettings(): void {
    connection
      .openBluetoothSettings()
      .catch(() => showToast(t('connect.settingsFailed'), 'danger'));
  }

  return (
    <>
      <StatusHero
        icon={BluetoothOff}
        tone="warning"
        title={t(`connect.bluetooth.${problem}`)}
        message={t(`connect.bluetooth.${problem}Hint`)}
      />
      {state === 'denied' && (
        <Button label={t('connect.allow')} onPress={connection.requestBluetoothAccess} />
      )}
      {state !== 'unsupported' && (
        <Button
          label={t('connect.openSettings')}
          variant={state === 'denied' ? 'secondary' : 'primary'}
          onPress={openSettings}
        />
      )}
    </>
  );
}
