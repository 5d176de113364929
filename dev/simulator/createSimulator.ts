import type { MonitorLink } from '../../src/services/monitor/MonitorLink';
import type { Clock } from '../../src/services/platform/Clock';
import { createCommandResponder } from './commandResponder';
import { createProgram, type WorkoutSetup } from './program';
import { createRandom } from './random';
import { DEFAULT_SIMULATOR_SETTINGS, type SimulatorSettings } from './settings';
import { createErgState, createSimulatedErg, type ErgState } from './simulatedErg';
import { createSimulatedLink, type LinkActivity } from './simulatedLink';
import { STEP_MS } from './workoutEngine';

/** After a longer suspension of the timers, the simulation resumes instead of catching up. */
const MAX_CATCH_UP_MS = 60_000;

interface SimulatorOptions {
  settings?: Partial<SimulatorSettings>;
  seed?: number;
  /** A result of `getErgState`, from which to continue. */
  ergState?: ErgState;
}

export interface Simulator {
  link: MonitorLink;
  getSettings(): SimulatorSettings;
  update(changes: Partial<SimulatorSettings>): void;
  /**
   * The athlete rows until `stopRowing` or the end of the workout. From the menu this starts
   * Just Row, and after a finished workout it presses Menu first.
   */
  startRowing(delayMs?: number): void;
  stopRowing(): void;
  /** Loads a workout from the monitor's own menu; it starts at the first stroke. */
  setUpWorkout(setup: WorkoutSetup): void;
  pressMenu(): void;
  /** The monitor's own counters and results, against which a test can compare the app's. */
  getErgState(): ErgState;
  getLinkActivity(): LinkActivity;
  dispose(): void;
}

/** Creates a PM5 with an athlete, behind a `MonitorLink` that carries its real packets. */
export function createSimulator(clock: Clock, options: SimulatorOptions = {}): Simulator {
  const getRandom = createRandom(options.seed ?? 1);
  const state = options.ergState ?? createErgState();
  let settings = { ...DEFAULT_SIMULATOR_SETTINGS, ...options.settings };
  const getSettings = (): SimulatorSettings => settings;

  const erg = createSimulatedErg({
    state,
    getSettings,
    getRandom,
    notify: notification => {
      if (getRandom() >= settings.dropRate) {
        simulatedLink.notify(notification);
      }
    },
  });
  const respondToCommand = createCommandResponder(erg, getSettings);
  const simulatedLink = createSimulatedLink({ clock, getSettings, respondToCommand });

  let simulatedUntilMs = clock.getMonotonicMs();
  let cancelTimer = clock.startTimer(advanceToCurrentTime, STEP_MS);

  function advanceToCurrentTime(): void {
    cancelTimer = clock.startTimer(advanceToCurrentTime, STEP_MS);
    const nowMs = clock.getMonotonicMs();
    simulatedUntilMs = Math.max(simulatedUntilMs, nowMs - MAX_CATCH_UP_MS);
    while (simulatedUntilMs + STEP_MS <= nowMs) {
      simulatedUntilMs += STEP_MS;
      erg.advance();
    }
  }

  return {
    link: simulatedLink.link,
    getSettings,
    update: changes => {
      settings = { ...settings, ...changes };
      simulatedLink.handleSettingsChange();
    },
    startRowing: (delayMs = 0) => {
      if (state.workout.stage === 'finished') {
        erg.terminate();
      }
      state.rowingDelayMs ??= delayMs;
    },
    stopRowing: () => {
      state.rowingDelayMs = null;
    },
    setUpWorkout: setup => erg.load(createProgram(setup)),
    pressMenu: erg.terminate,
    getErgState: () => state,
    getLinkActivity: () => simulatedLink.activity,
    dispose: () => cancelTimer(),
  };
}
