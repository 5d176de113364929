import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { MACHINE_ICONS } from '../../components';
import { useStores } from '../../stores/StoresContext';
import type { StatusHeroProps } from './StatusHero';
import { hasScanEnded, type ConnectView } from './useConnectView';

/** Returns the icon and the words with which the hero describes the connection in `view`. */
export function useStatusDisplay(view: ConnectView): StatusHeroProps {
  const { t } = useTranslation();
  const state = useStore(useStores().connection);
  const name = state.monitor?.name ?? '';

  function describeBluetooth(): StatusHeroProps {
    const { bluetoothState } = state;
    const problem =
      bluetoothState === 'off' || bluetoothState === 'unsupported' ? bluetoothState : 'denied';
    return {
      icon: BluetoothOff,
      tone: 'warning',
      title: t(`connect.bluetooth.${problem}`),
      message: t(`connect.bluetooth.${problem}Hint`),
    };
  }

  function describeScan(): StatusHeroProps {
    const hasMonitors = state.nearbyMonitors.length > 0;
    if (hasScanEnded(state) && !hasMonitors) {
      const problem = state.scanStatus === 'failed' ? 'scanFailed' : 'noneFound';
      return {
        icon: SearchX,
        tone: 'warning',
        title: t(`connect.${problem}`),
        message: t(`connect.${problem}Hint`),
      };
    }
    return {
      icon: Bluetooth,
      title: hasMonitors ? t('connect.choose') : t('connect.scanning'),
      message: hasMonitors ? t('connect.chooseHint') : t('connect.wakeHint'),
      isPulsing: !hasScanEnded(state),
    };
  }

  function describeConnection(): StatusHeroProps {
    if (state.isStatusOverdue) {
      return {
        icon: TriangleAlert,
        tone: 'warning',
        title: t('connect.noData'),
        message: t('connect.noDataHint'),
      };
    }
    return {
      icon: state.machineType === null ? Check : MACHINE_ICONS[state.machineType],
      title: state.isDemo ? t('connect.demoName') : t('connect.connected'),
      message: state.isDemo ? t('connect.demo.hint') : name,
    };
  }

  switch (view) {
    case 'bluetooth':
      return describeBluetooth();
    case 'list':
      return describeScan();
    case 'connected':
      return describeConnection();
    case 'searching':
      return {
        icon: Bluetooth,
        title: t('connect.searching', { name }),
        message: t('connect.wakeHint'),
        isPulsing: true,
      };
    case 'disconnected':
      return {
        icon: Unplug,
        tone: 'textSecondary',
        title: t('connect.disconnected'),
        message: name,
      };
  }
}
