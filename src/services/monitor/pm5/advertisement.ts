import type { Advertisement } from '../MonitorLink';
import { ADVERTISED_SERVICE_IDS, getUuid } from './characteristics';

export const MONITOR_NAME_PREFIX = 'PM5';
const ADVERTISED_SERVICE_UUIDS = ADVERTISED_SERVICE_IDS.map(getUuid);

/** Either sign can be missing from one advertisement, so one of them is enough. */
export function isMonitorAdvertisement({ name, serviceUuids }: Advertisement): boolean {
  return (
    name?.startsWith(MONITOR_NAME_PREFIX) ||
    serviceUuids.some(uuid => ADVERTISED_SERVICE_UUIDS.includes(uuid))
  );
}
