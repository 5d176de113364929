import {
  createConnectedHarness,
  createMonitorHarness,
  SIMULATED_MONITOR,
} from '../../../test/harnesses/monitorHarness';
import { listConnectionLog } from '../../db/connectionLog';
import { MS_PER_MINUTE } from '../../domain/units';

describe('at launch', () => {
  it('connects to the last monitor without a scan or a prompt', async () => {
    const { relaunch, simulator } = await createConnectedHarness();

    const connection = await relaunch();

    expect(connection.getState()).toMatchObject({
      status: 'connected',
      monitor: SIMULATED_MONITOR,
    });
    expect(simulator.getLinkActivity()).toMatchObject({ scanCount: 0, promptCount: 0 });
  });

  it('knows the last machine and drag factor before it connects', async () => {
    const { relaunch, simulator, clock } = await createConnectedHarness({ model: 'ski' });
    simulator.startRowing();
    await clock.advance(10_000);
    simulator.update({ isLinkUp: false });

    expect((await relaunch()).getState()).toMatchObject({ machineType: 'ski', dragFactor: 85 });
  });

  it('connects as soon as Bluetooth is switched on', async () => {
    const { relaunch, simulator, clock } = await createConnectedHarness();
    simulator.update({ bluetoothState: 'off' });
    const connection = await relaunch();
    expect(connection.getState().status).toBe('disconnected');

    simulator.update({ bluetoothState: 'ready' });
    await clock.advance(0);

    expect(connection.getState().status).toBe('connected');
  });

  it('stops searching after 40 s', async () => {
    const { relaunch, simulator, clock } = await createConnectedHarness();
    simulator.update({ isLinkUp: false });
    const connection = await relaunch();

    await clock.advance(40_000);

    expect(connection.getState().disconnectReason).toBe('notFound');
  });

  it('does not connect to a forgotten monitor', async () => {
    const { connection, relaunch } = await createConnectedHarness();

    await connection.forgetMonitor();

    expect((await relaunch()).getState()).toMatchObject({ status: 'disconnected', monitor: null });
  });
});

describe('a scan', () => {
  it('lists only monitors, strongest signal first', async () => {
    const { connection, clock } = await createMonitorHarness({ nearbyMonitorCount: 3 });

    connection.startScan();
    await clock.advance(1_000);

    expect(connection.getState().nearbyMonitors.map(({ rssi }) => rssi)).toEqual([-52, -68, -84]);
  });

  it('stops by itself after 30 s', async () => {
    const { connection, clock, simulator } = await createMonitorHarness({ nearbyMonitorCount: 0 });

    connection.startScan();
    await clock.advance(30_000);

    expect(connection.getState().scanStatus).toBe('finished');
    expect(simulator.getLinkActivity().isScanning).toBe(false);
  });

  it('finds an old monitor without a suffix, whose machine type comes from its data', async () => {
    const { connection, clock } = await createMonitorHarness({ isOldFirmware: true, model: 'ski' });
    connection.startScan();
    await clock.advance(1_000);

    connection.connect(connection.getState().nearbyMonitors[0]);
    await clock.advance(1_000);

    expect(connection.getState()).toMatchObject({
      monitor: { name: 'PM5 430000001' },
      machineType: 'ski',
      scanStatus: 'idle',
    });
  });
});

describe('a connection', () => {
  it('requests the fastest status rate', async () => {
    const { simulator } = await createConnectedHarness();

    expect(simulator.getLinkActivity().requestedStatusInterval).toBe(3);
  });

  it('reports 5 s without a status, and stays connected', async () => {
    const { connection, clock } = await createConnectedHarness({ statusIntervalMs: null });

    await clock.advance(3_900);
    expect(connection.getState().isStatusOverdue).toBe(false);
    await clock.advance(100);

    expect(connection.getState()).toMatchObject({ status: 'connected', isStatusOverdue: true });
  });

  it('clears that report at the next status', async () => {
    const { connection, clock, simulator } = await createConnectedHarness({
      statusIntervalMs: null,
    });
    await clock.advance(6_000);

    simulator.update({ statusIntervalMs: 500 });
    await clock.advance(500);

    expect(connection.getState().isStatusOverdue).toBe(false);
  });

  it('ends the workout on the monitor', async () => {
    const { connection, clock, simulator } = await createConnectedHarness();
    simulator.startRowing();
    await clock.advance(10_000);

    await Promise.all([connection.terminateWorkout(), clock.advance(3_000)]);

    expect(connection.getState().phase).toBe('idle');
  });

  it('that completes after the search was cancelled is closed', async () => {
    const { connection, clock, simulator } = await createMonitorHarness({ isLinkUp: false });
    connection.connect(SIMULATED_MONITOR);
    connection.disconnect();

    simulator.update({ isLinkUp: true });
    await clock.advance(1_000);

    expect(simulator.getLinkActivity().connectedMonitorId).toBeNull();
  });
});

describe('after a link loss', () => {
  it('reconnects and continues from the values of the monitor', async () => {
    const harness = await createConnectedHarness({ paceSec: 125, isPaceExact: true });
    harness.simulator.startRowing();

    harness.simulator.update({ isLinkUp: false });
    await harness.clock.advance(60_000);
    harness.simulator.update({ isLinkUp: true });
    await harness.clock.advance(3_000);

    expect(harness.listEvents('linkLost', 'linkRestored')).toHaveLength(2);
    expect(harness.getLastStatus().distanceDm).toBe(2520);
  });

  it('retries at once and then every 3 s, 60 times in all', async () => {
    const { simulator, clock } = await createConnectedHarness();

    simulator.update({ bluetoothState: 'off' });
    await clock.advance(5 * MS_PER_MINUTE);

    expect(simulator.getLinkActivity().connectAttemptCount).toBe(1 + 60);
  });

  it('gives up after 180 s, even if the wall clock is changed', async () => {
    const { connection, simulator, clock, listEvents } = await createConnectedHarness();

    simulator.update({ isLinkUp: false });
    clock.setEpochMs(clock.getEpochMs() + 60 * MS_PER_MINUTE);
    await clock.advance(179_999);
    expect(connection.getState().status).toBe('reconnecting');
    await clock.advance(1);

    expect(listEvents('disconnected')).toEqual([{ type: 'disconnected', reason: 'retryExpired' }]);
  });

  it('has both events in the log', async () => {
    const { simulator, clock, database } = await createConnectedHarness();

    simulator.update({ isLinkUp: false });
    simulator.update({ isLinkUp: true });
    await clock.advance(1_000);

    const entries = await listConnectionLog(database);
    expect(entries.map(({ type }) => type)).toEqual(['linkRestored', 'linkLost', 'connected']);
  });
});

describe('the inactivity timer', () => {
  it('disconnects 5 minutes after the distance last advanced', async () => {
    const { connection, simulator, clock } = await createConnectedHarness();
    simulator.startRowing();
    await clock.advance(MS_PER_MINUTE);

    simulator.stopRowing();
    await clock.advance(5 * MS_PER_MINUTE - 1_000);
    expect(connection.getState().status).toBe('connected');
    await clock.advance(1_000);

    expect(connection.getState().disconnectReason).toBe('inactivity');
  });

  it('does not run in a programmed rest', async () => {
    const { connection, simulator, clock, settings } = await createConnectedHarness();
    await settings.update({ inactivityMin: 1 });
    const interval = { type: 'time', value: 20, restSec: 120 } as const;

    simulator.setUpWorkout({ type: 'fixedIntervals', interval });
    simulator.startRowing();
    await clock.advance(130_000);

    expect(connection.getState()).toMatchObject({ status: 'connected', phase: 'rest' });
  });

  it('leaves the app disconnected until the athlete asks', async () => {
    const { connection, simulator, clock, settings } = await createConnectedHarness();
    await settings.update({ inactivityMin: 1 });
    await clock.advance(MS_PER_MINUTE);

    simulator.update({ bluetoothState: 'off' });
    simulator.update({ bluetoothState: 'ready' });
    await clock.advance(10_000);
    expect(connection.getState().status).toBe('disconnected');
    connection.connect();
    await clock.advance(0);

    expect(connection.getState().status).toBe('connected');
  });
});

describe('demo mode', () => {
  it('works without the Bluetooth permission', async () => {
    const { connection, clock } = await createMonitorHarness({ bluetoothState: 'blocked' });

    connection.startDemo('bike');
    connection.startDemoRowing();
    await clock.advance(5_000);

    expect(connection.getState()).toMatchObject({
      isDemo: true,
      machineType: 'bike',
      phase: 'work',
    });
  });

  it('starts the athlete after programming', async () => {
    const { connection, clock, getLastStatus } = await createMonitorHarness();
    const goal = { type: 'distance', value: 2000 } as const;
    connection.startDemo('rower');
    await clock.advance(0);

    void connection.programExercise({ type: 'piece', planId: null, name: '', goal });
    await clock.advance(5_000);

    expect(getLastStatus()).toMatchObject({ phase: 'work', goal });
  });

  it('does not replace the last monitor', async () => {
    const { connection, clock, relaunch } = await createConnectedHarness();

    connection.startDemo('bike');
    await clock.advance(1_000);

    expect((await relaunch()).getState()).toMatchObject({
      monitor: SIMULATED_MONITOR,
      machineType: 'rower',
    });
  });
});
