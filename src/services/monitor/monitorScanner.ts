import type { CancelTimer, Clock } from '../platform/Clock';
import type { ConnectionState, NearbyMonitor } from './connectionTypes';
import type { Advertisement, MonitorLink } from './MonitorLink';
import { isMonitorAdvertisement, MONITOR_NAME_PREFIX } from './pm5/advertisement';

const SCAN_PERIOD_MS = 30_000;
/** Signal strength fluctuates; a list that followed each change would reorder under a finger. */
const RSSI_HYSTERESIS_DB = 8;
const WEAKEST_RSSI = -127;

type ScanState = Pick<ConnectionState, 'scanStatus' | 'nearbyMonitors'>;

interface ScannerOptions {
  link: MonitorLink;
  clock: Clock;
  onChange(changes: Partial<ScanState>): void;
  onError(error: Error): void;
}

interface MonitorScanner {
  start(): void;
  stop(): void;
}

export function createMonitorScanner(options: ScannerOptions): MonitorScanner {
  const { link, clock, onChange, onError } = options;
  const monitorsById = new Map<string, NearbyMonitor>();
  let cleanups: CancelTimer[] = [];

  function endScan(scanStatus: ScanState['scanStatus']): void {
    cleanups.forEach(cleanUp => cleanUp());
    cleanups = [];
    onChange({ scanStatus });
  }

  function handleAdvertisement(advertisement: Advertisement): void {
    const known = monitorsById.get(advertisement.id);
    if (!known && !isMonitorAdvertisement(advertisement)) {
      return;
    }
    // On Android the name can arrive in a later advertisement.
    const name = advertisement.name ?? known?.name ?? MONITOR_NAME_PREFIX;
    const rssi = advertisement.rssi ?? known?.rssi ?? null;
    const rssiChange = Math.abs((rssi ?? WEAKEST_RSSI) - (known?.rssi ?? WEAKEST_RSSI));
    if (known?.name === name && rssiChange < RSSI_HYSTERESIS_DB) {
      return;
    }
    monitorsById.set(advertisement.id, { id: advertisement.id, name, rssi });
    onChange({
      nearbyMonitors: [...monitorsById.values()].sort(
        (first, second) => (second.rssi ?? WEAKEST_RSSI) - (first.rssi ?? WEAKEST_RSSI),
      ),
    });
  }

  function handleError(error: Error): void {
    endScan('failed');
    onError(error);
  }

  return {
    start: () => {
      if (cleanups.length > 0) {
        return;
      }
      monitorsById.clear();
      onChange({ scanStatus: 'scanning', nearbyMonitors: [] });
      cleanups = [
        clock.startTimer(() => endScan('finished'), SCAN_PERIOD_MS),
        link.startScan(handleAdvertisement, handleError),
      ];
    },
    stop: () => endScan('idle'),
  };
}
