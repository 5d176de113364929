import Bluetooth from 'lucide-react-native/icons/bluetooth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow, MACHINE_ICONS } from '../../components';
import { useFormat } from '../../i18n/format';
import type { NearbyMonitor } from '../../services/monitor/connectionTypes';
import { guessMachineType } from '../../services/monitor/pm5/advertisement';
import { createThemedStyles } from '../../theme';

/** The weakest signal, in dBm, that fills each bar. */
const BAR_THRESHOLDS = [-Infinity, -82, -72, -60];

interface NearbyMonitorRowProps {
  monitor: NearbyMonitor;
  isLastUsed: boolean;
  onPress(): void;
}

export function NearbyMonitorRow({
  monitor,
  isLastUsed,
  onPress,
}: NearbyMonitorRowProps): ReactElement {
  const { t } = useTranslation();
  const { getMachineName } = useFormat();
  const styles = useStyles();
  const machineType = guessMachineType(monitor.name);
  const machineName = machineType === null ? undefined : getMachineName(machineType);
  const level = BAR_THRESHOLDS.filter(rssi => (monitor.rssi ?? -Infinity) >= rssi).length;
  const bars = BAR_THRESHOLDS.map((rssi, index) => (
    <View
      key={rssi}
      style={[styles.bar, { height: 8 + 4 * index }, index < level && styles.filledBar]}
    />
  ));
  return (
    <ListRow
      title={monitor.name}
      subtitle={isLastUsed ? t('connect.lastUsed') : machineName}
      icon={machineType === null ? Bluetooth : MACHINE_ICONS[machineType]}
      trailing={<View style={styles.bars}>{bars}</View>}
      aria-label={t('connect.signal', { name: monitor.name, level })}
      onPress={onPress}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { width: 4, borderRadius: 2, backgroundColor: colors.border },
  filledBar: { backgroundColor: colors.accent },
}));
