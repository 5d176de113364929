import type { Advertisement } from '../../src/services/monitor/MonitorLink';
import { ADVERTISED_SERVICE_IDS, getUuid } from '../../src/services/monitor/pm5/characteristics';
import { MACHINE_PROFILES } from './machines';
import type { SimulatorSettings } from './settings';

const FIRST_SERIAL_NUMBER = 430_000_001;
/** Not in descending order, so that the app has to sort. */
const RSSI_VALUES = [-52, -84, -68, -90, -75];

/** Every scan also finds a device that is not a monitor. */
export const OTHER_DEVICE: Advertisement = {
  id: 'simulated-headphones',
  name: 'Headphones',
  serviceUuids: [],
  rssi: -40,
};

export function getMonitorId(index: number): string {
  return `simulated-monitor-${index + 1}`;
}

export function listMonitorAdvertisements(settings: SimulatorSettings): Advertisement[] {
  const suffix = settings.isOldFirmware ? '' : ` ${MACHINE_PROFILES[settings.model].nameSuffix}`;
  return Array.from(
    { length: settings.isLinkUp ? settings.nearbyMonitorCount : 0 },
    (_, index) => ({
      id: getMonitorId(index),
      name: `PM5 ${FIRST_SERIAL_NUMBER + index}${suffix}`,
      serviceUuids: [getUuid(ADVERTISED_SERVICE_IDS[0])],
      rssi: RSSI_VALUES[index % RSSI_VALUES.length],
    }),
  );
}
