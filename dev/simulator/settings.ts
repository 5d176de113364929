import type { MachineModel } from '../../src/services/monitor/DemoMonitor';
import type { BluetoothState } from '../../src/services/monitor/MonitorLink';

/** `discard` acknowledges each frame but loads no workout; `ignore` sends no response. */
export const COMMAND_MODES = ['accept', 'reject', 'ignore', 'discard'] as const;
type CommandMode = (typeof COMMAND_MODES)[number];

export interface SimulatorSettings {
  model: MachineModel;
  /** Seconds per 500 m, or per 1000 m on the bike. Null follows the target pace, if any. */
  paceSec: number | null;
  /** Overrides `paceSec` by interval index. */
  intervalPacesSec: number[];
  /** Null if the athlete does not row during rests. */
  restPaceSec: number | null;
  /** True for a constant pace from the first instant. */
  isPaceExact: boolean;
  /** A number is transmitted as it is, including 0 and 255. `auto` follows the effort. */
  heartRate: number | 'auto' | 'none';
  /** False while the monitor is out of range; its workout continues. */
  isLinkUp: boolean;
  bluetoothState: BluetoothState;
  /** Real monitors treat the app's value as a request, so this one decides. Null: no status. */
  statusIntervalMs: number | null;
  /** Fraction of the rowing notifications that are lost. */
  dropRate: number;
  /** 2016 firmware: short packets, no machine type, no force curve, no suffix in the name. */
  isOldFirmware: boolean;
  commandMode: CommandMode;
  /** How many monitors a scan finds; all of them lead to the same simulated machine. */
  nearbyMonitorCount: number;
  isScanFailing: boolean;
}

export const DEFAULT_SIMULATOR_SETTINGS: SimulatorSettings = {
  model: 'rower',
  paceSec: null,
  intervalPacesSec: [],
  restPaceSec: null,
  isPaceExact: false,
  heartRate: 'auto',
  isLinkUp: true,
  bluetoothState: 'ready',
  statusIntervalMs: 500,
  dropRate: 0,
  isOldFirmware: false,
  commandMode: 'accept',
  nearbyMonitorCount: 1,
  isScanFailing: false,
};
