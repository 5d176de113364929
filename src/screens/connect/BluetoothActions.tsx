import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, useToast } from '../../components';
import { useStores } from '../../stores/StoresContext';

export function BluetoothActions(): ReactElement {
  const { t } = useTranslation();
  const { connection } = useStores();
  const { showToast } = useToast();
  const state = useStore(connection, ({ bluetoothState }) => bluetoothState);

  function openSettings(): void {
    connection
      .openBluetoothSettings()
      .catch(() => showToast(t('connect.settingsFailed'), 'danger'));
  }

  return (
    <>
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
