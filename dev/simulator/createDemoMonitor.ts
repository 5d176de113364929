import type { DemoMonitor, MachineModel } from '../../src/services/monitor/DemoMonitor';
import type { Clock } from '../../src/services/platform/Clock';
import { getMonitorId } from './advertisements';
import { createSimulator, type Simulator } from './createSimulator';

/** Lets the Live screen open before the first stroke. */
const START_DELAY_MS = 1_000;
const REST_PACE_SEC = 210;

interface SimulatedDemoMonitor extends DemoMonitor {
  simulator: Simulator;
}

export function createDemoMonitor(model: MachineModel, clock: Clock): SimulatedDemoMonitor {
  const simulator = createSimulator(clock, {
    settings: { model, restPaceSec: REST_PACE_SEC },
    seed: clock.getEpochMs(),
  });
  return {
    simulator,
    link: simulator.link,
    monitorId: getMonitorId(0),
    startRowing: () => simulator.startRowing(START_DELAY_MS),
    dispose: simulator.dispose,
  };
}
