import { MACHINE_MODELS } from '../../../src/services/monitor/DemoMonitor';
import type { WorkoutSetup } from '../../simulator/program';
import { COMMAND_MODES, type SimulatorSettings } from '../../simulator/settings';
import type { Choice } from './ChoiceControl';

type SettingControl = {
  [Key in keyof SimulatorSettings]: {
    key: Key;
    label: string;
    choices: Choice<SimulatorSettings[Key]>[];
  };
}[keyof SimulatorSettings];

function createChoices<const Value>(values: readonly Value[], unit: string = ''): Choice<Value>[] {
  return values.map(value => ({ label: `${value}${unit}`, value }));
}

function createSwitchChoices(onLabel: string, offLabel: string): Choice<boolean>[] {
  return [
    { label: onLabel, value: true },
    { label: offLabel, value: false },
  ];
}

const PACE_CHOICES = [95, 105, 110, 115, 120, 125, 130, 140, 150, 180, 210].map(value => ({
  label: `${Math.floor(value / 60)}:${String(value % 60).padStart(2, '0')}`,
  value,
}));

export const ATHLETE_CONTROLS: SettingControl[] = [
  { key: 'model', label: 'Machine', choices: createChoices(MACHINE_MODELS) },
  { key: 'paceSec', label: 'Pace', choices: [{ label: 'auto', value: null }, ...PACE_CHOICES] },
  { key: 'isPaceExact', label: 'Pace noise', choices: createSwitchChoices('off', 'on') },
  {
    key: 'restPaceSec',
    label: 'Pace in rests',
    choices: [{ label: 'stopped', value: null }, ...PACE_CHOICES],
  },
  {
    key: 'heartRate',
    label: 'Heart rate',
    choices: createChoices(['auto', 'none', 90, 105, 125, 140, 159, 161, 175, 185]),
  },
];

export const LINK_CONTROLS: SettingControl[] = [
  { key: 'isLinkUp', label: 'Link', choices: createSwitchChoices('on', 'off') },
  {
    key: 'bluetoothState',
    label: 'Bluetooth',
    choices: createChoices(['ready', 'off', 'denied', 'blocked', 'unsupported']),
  },
  { key: 'nearbyMonitorCount', label: 'Nearby monitors', choices: createChoices([0, 1, 3, 12]) },
  {
    key: 'statusIntervalMs',
    label: 'Status every',
    choices: [...createChoices([100, 500, 1000], ' ms'), { label: 'never', value: null }],
  },
  { key: 'isScanFailing', label: 'Scan', choices: createSwitchChoices('fails', 'works') },
  { key: 'dropRate', label: 'Dropped packets', choices: createChoices([0, 0.1, 0.33]) },
  { key: 'isOldFirmware', label: 'Firmware', choices: createSwitchChoices('2016', 'current') },
  { key: 'commandMode', label: 'Commands', choices: createChoices(COMMAND_MODES) },
];

export const WORKOUT_SETUPS: Choice<WorkoutSetup>[] = [
  { label: '500 m', value: { type: 'piece', goal: { type: 'distance', value: 500 } } },
  { label: '2000 m', value: { type: 'piece', goal: { type: 'distance', value: 2000 } } },
  { label: '20:00', value: { type: 'piece', goal: { type: 'time', value: 1200 } } },
  {
    label: '250 m, rest 0:30',
    value: { type: 'fixedIntervals', interval: { type: 'distance', value: 250, restSec: 30 } },
  },
];
