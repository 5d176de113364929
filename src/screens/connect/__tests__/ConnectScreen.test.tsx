import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createManualClock } from '../../../../dev/node/manualClock';
import { createMigratedDatabase } from '../../../../dev/node/nodeDatabase';
import { createDemoMonitor } from '../../../../dev/simulator/createDemoMonitor';
import { createSimulator } from '../../../../dev/simulator/createSimulator';
import type { SimulatorSettings } from '../../../../dev/simulator/settings';
import { SIMULATED_MONITOR } from '../../../../test/harnesses/monitorHarness';
import { renderApp } from '../../../../test/renderApp';
import { saveLastMonitor } from '../../../db/monitors';
import type { MonitorIdentity } from '../../../services/monitor/connectionTypes';

const ABSENT_MONITOR = { id: 'absent', name: 'PM5 439999999 Ski' };

async function renderConnect(settings: Partial<SimulatorSettings>, lastMonitor?: MonitorIdentity) {
  const clock = createManualClock();
  const simulator = createSimulator(clock, { settings });
  const database = await createMigratedDatabase();
  if (lastMonitor) {
    const lastConnectedAt = '2026-07-14T08:00:00.000Z';
    await saveLastMonitor(database, {
      ...lastMonitor,
      machineType: null,
      dragFactor: null,
      lastConnectedAt,
    });
  }
  const { stores } = await renderApp({
    route: { name: 'Connect' },
    services: {
      clock,
      monitorLink: simulator.link,
      createDemoMonitor,
      openDatabase: async () => database,
    },
  });
  const advance = (durationMs: number) => act(() => clock.advance(durationMs));
  await advance(1_000);
  return { simulator, connection: stores.connection, advance };
}

function pressButton(name: string | RegExp) {
  return fireEvent.press(screen.getAllByRole('button', { name }).slice(-1)[0]);
}

describe('Connect', () => {
  it('lists nearby monitors at once on first use', async () => {
    await renderConnect({ nearbyMonitorCount: 3 });

    expect(screen.getAllByRole('button', { name: /signal \d of 4/ })).toHaveLength(3);
  });

  it('stops scanning when the app moves to the background', async () => {
    const { mock } = jest.mocked(AppState.addEventListener).mockClear();
    const { connection } = await renderConnect({});
    expect(connection.getState().scanStatus).toBe('scanning');

    await act(() => mock.calls.forEach(([, listener]) => listener('background')));

    expect(connection.getState().scanStatus).toBe('idle');
  });

  it('lists the others only after the last monitor has had 10 s', async () => {
    const { advance } = await renderConnect({}, ABSENT_MONITOR);
    await advance(8_900);
    expect(screen.getByText('Connecting to PM5 439999999 Ski')).toBeOnTheScreen();

    await advance(100);
    await advance(500);

    expect(screen.getByRole('button', { name: /PM5 430000001 Row/ })).toBeOnTheScreen();
  });

  it('changes to another monitor', async () => {
    const { advance, connection } = await renderConnect(
      { nearbyMonitorCount: 2 },
      SIMULATED_MONITOR,
    );

    await pressButton('Change monitor');
    await advance(500);
    await pressButton(/PM5 430000002 Row/);
    await advance(500);

    expect(connection.getState().lastMonitor?.name).toBe('PM5 430000002 Row');
  });

  it('forgets the monitor after a confirmation', async () => {
    const { advance, connection } = await renderConnect({}, SIMULATED_MONITOR);

    await pressButton('Forget');
    expect(connection.getState().lastMonitor).not.toBeNull();
    await pressButton('Forget');
    await advance(0);

    expect(connection.getState()).toMatchObject({ status: 'disconnected', lastMonitor: null });
  });

  it('offers no way to drop the monitor during a workout', async () => {
    const { advance, simulator } = await renderConnect({}, SIMULATED_MONITOR);

    simulator.startRowing();
    await advance(3_000);

    expect(screen.queryByRole('button', { name: /^(Disconnect|Forget|Demo mode)$/ })).toBeNull();
  });

  it('stops scanning when the user leaves', async () => {
    const { simulator } = await renderConnect({});

    await pressButton('Back');

    expect(simulator.getLinkActivity()).toMatchObject({ scanCount: 1, isScanning: false });
  });

  it('offers another search when nothing was found', async () => {
    const { advance, simulator } = await renderConnect({ nearbyMonitorCount: 0 });
    await advance(30_000);

    await pressButton('Search again');

    expect(simulator.getLinkActivity()).toMatchObject({ scanCount: 2, isScanning: true });
  });

  it('says so when the scan fails', async () => {
    await renderConnect({ isScanFailing: true });

    expect(screen.getByText('The search did not work')).toBeOnTheScreen();
  });

  it('says so when the monitor sends no data', async () => {
    const { advance } = await renderConnect({ statusIntervalMs: null }, SIMULATED_MONITOR);

    await advance(5_000);

    expect(screen.getByText('No data from the monitor')).toBeOnTheScreen();
  });

  it('asks for the permission once when it opens', async () => {
    const { simulator } = await renderConnect({ bluetoothState: 'denied' });

    expect(simulator.getLinkActivity()).toMatchObject({ promptCount: 1, scanCount: 0 });
  });

  it.each([
    ['off', 'Bluetooth is off'],
    ['blocked', 'Bluetooth permission needed'],
  ] as const)(
    'leads to the system settings when Bluetooth is %s',
    async (bluetoothState, title) => {
      const { simulator } = await renderConnect({ bluetoothState });
      expect(screen.getByText(title)).toBeOnTheScreen();

      await pressButton('Open settings');

      expect(simulator.getLinkActivity().openedSettingsFor).toBe(bluetoothState);
    },
  );

  it('starts demo mode with the chosen machine', async () => {
    const { advance, connection } = await renderConnect({ bluetoothState: 'blocked' });

    await pressButton('Demo mode');
    await pressButton('Bike');
    await advance(1_000);

    expect(connection.getState()).toMatchObject({ isDemo: true, machineType: 'bike' });
  });
});
