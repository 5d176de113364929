import type { MachineType } from '../../../domain/workout';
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

const MACHINE_TYPES_BY_SUFFIX: Record<string, MachineType> = {
  Row: 'rower',
  Ski: 'ski',
  Bike: 'bike',
};

/** Good enough for an icon in a list. A workout takes its machine type from the monitor's data. */
export function guessMachineType(name: string): MachineType | null {
  const entries = Object.entries(MACHINE_TYPES_BY_SUFFIX);
  return entries.find(([suffix]) => name.includes(suffix))?.[1] ?? null;
}
