import { createManualClock, type ManualClock } from '../../dev/node/manualClock';
import { createMemoryStore } from '../../dev/node/memoryStore';
import { createMigratedDatabase } from '../../dev/node/nodeDatabase';
import { getMonitorId } from '../../dev/simulator/advertisements';
import { createDemoMonitor } from '../../dev/simulator/createDemoMonitor';
import { createSimulator, type Simulator } from '../../dev/simulator/createSimulator';
import type { SimulatorSettings } from '../../dev/simulator/settings';
import { observeWrites } from '../../src/db/SqlDatabase';
import { createI18n } from '../../src/i18n/createI18n';
import type { ConnectionEvent } from '../../src/services/monitor/connectionTypes';
import type { MonitorStatus } from '../../src/services/monitor/monitorEvents';
import { createConnectionStore, type ConnectionStore } from '../../src/stores/connectionStore';
import { createSettingsStore } from '../../src/stores/settingsStore';
import type { StoreDependencies } from '../../src/stores/StoreDependencies';

export const SIMULATED_MONITOR = { id: getMonitorId(0), name: 'PM5 430000001 Row' };

type EventOfType<Type> = Extract<ConnectionEvent, { type: Type }>;

export interface MonitorHarness extends Omit<StoreDependencies, 'services'> {
  clock: ManualClock;
  simulator: Simulator;
  connection: ConnectionStore;
  listEvents<Type extends ConnectionEvent['type']>(...types: Type[]): EventOfType<Type>[];
  getLastStatus(): MonitorStatus;
  /** Disconnects, and returns the connection store of a new launch on the same database. */
  relaunch(): Promise<ConnectionStore>;
}

/** The real connection store on real SQLite, with the simulator as its link. */
export async function createMonitorHarness(
  simulatorSettings: Partial<SimulatorSettings> = {},
): Promise<MonitorHarness> {
  const clock = createManualClock();
  const simulator = createSimulator(clock, { settings: simulatorSettings });
  const dependencies = {
    services: { clock, monitorLink: simulator.link, createDemoMonitor },
    database: observeWrites(await createMigratedDatabase()),
    settings: await createSettingsStore(createMemoryStore()),
    i18n: await createI18n('en'),
  };
  const connection = await createConnectionStore(dependencies);
  const events: ConnectionEvent[] = [];
  connection.subscribeToEvents(event => events.push(event));
  await clock.advance(0);

  const listEvents: MonitorHarness['listEvents'] = (...types) =>
    events.filter((event): event is EventOfType<(typeof types)[number]> =>
      types.some(type => type === event.type),
    );

  return {
    ...dependencies,
    clock,
    simulator,
    connection,
    listEvents,
    getLastStatus: () => listEvents('status').slice(-1)[0].status,
    relaunch: async () => {
      connection.dispose();
      const relaunched = await createConnectionStore(dependencies);
      await clock.advance(0);
      return relaunched;
    },
  };
}

export async function createConnectedHarness(
  simulatorSettings: Partial<SimulatorSettings> = {},
): Promise<MonitorHarness> {
  const harness = await createMonitorHarness(simulatorSettings);
  harness.connection.connect(SIMULATED_MONITOR);
  await harness.clock.advance(1_000);
  return harness;
}
