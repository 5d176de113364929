import type { Services } from '../../../src/services/Services';
import type { Clock } from '../../../src/services/platform/Clock';
import { createDemoMonitor } from '../../simulator/createDemoMonitor';
import { createSimulator, type Simulator } from '../../simulator/createSimulator';
import { DEFAULT_SIMULATOR_SETTINGS, type SimulatorSettings } from '../../simulator/settings';
import type { ErgState } from '../../simulator/simulatedErg';

const STORAGE_KEY = 'preview.simulator';
/** In real time, so that a killed page loses little of the monitor's workout. */
const SAVE_INTERVAL_MS = 50;

interface Snapshot {
  settings: SimulatorSettings;
  ergState: ErgState;
}

/**
 * `link` is the app's real `MonitorLink`. While demo mode is on, the actions steer the demo
 * monitor instead, and changes of settings apply to both.
 */
export interface PreviewSimulator extends Simulator {
  createDemoMonitor: Services['createDemoMonitor'];
  /** Stores the monitor's state now; a timer also does, but it can lag behind a fast clock. */
  saveSnapshot(): void;
}

function loadSnapshot(): Partial<Snapshot> {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');
}

/** The demo monitor has the machine that the user chose, and does not need Bluetooth. */
function omitHardwareSettings(settings: Partial<SimulatorSettings>): Partial<SimulatorSettings> {
  const hardwareKeys = ['model', 'bluetoothState', 'nearbyMonitorCount'];
  return Object.fromEntries(
    Object.entries(settings).filter(([key]) => !hardwareKeys.includes(key)),
  );
}

/** Like a real monitor, this one keeps its workout when the app is reloaded or killed. */
export function createPreviewSimulator(clock: Clock): PreviewSimulator {
  const real = createSimulator(clock, loadSnapshot());
  let demo: Simulator | null = null;
  const getActive = (): Simulator => demo ?? real;

  function saveSnapshot(): void {
    const snapshot: Snapshot = { settings: real.getSettings(), ergState: real.getErgState() };
    const json = JSON.stringify(snapshot);
    if (json !== localStorage.getItem(STORAGE_KEY)) {
      localStorage.setItem(STORAGE_KEY, json);
    }
  }

  function runAndSave(action: (simulator: Simulator) => void): void {
    action(getActive());
    saveSnapshot();
  }

  const saveTimer = setInterval(saveSnapshot, SAVE_INTERVAL_MS);

  return {
    link: real.link,
    saveSnapshot,
    getSettings: real.getSettings,
    getLinkActivity: real.getLinkActivity,
    getErgState: () => getActive().getErgState(),
    update: changes => {
      real.update(changes);
      demo?.update(omitHardwareSettings(changes));
      saveSnapshot();
    },
    startRowing: delayMs => runAndSave(simulator => simulator.startRowing(delayMs)),
    stopRowing: () => runAndSave(simulator => simulator.stopRowing()),
    setUpWorkout: setup => runAndSave(simulator => simulator.setUpWorkout(setup)),
    pressMenu: () => runAndSave(simulator => simulator.pressMenu()),
    createDemoMonitor: (model, demoClock) => {
      const monitor = createDemoMonitor(model, demoClock);
      const settings = real.getSettings();
      monitor.simulator.update({
        ...omitHardwareSettings(settings),
        isLinkUp: DEFAULT_SIMULATOR_SETTINGS.isLinkUp,
        restPaceSec: settings.restPaceSec ?? monitor.simulator.getSettings().restPaceSec,
      });
      demo = monitor.simulator;
      return {
        ...monitor,
        dispose: () => {
          demo = null;
          monitor.dispose();
        },
      };
    },
    dispose: () => {
      clearInterval(saveTimer);
      real.dispose();
    },
  };
}
