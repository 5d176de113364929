import { createStore, type StoreApi } from 'zustand';
import { appendConnectionLog, type ConnectionLogType } from '../db/connectionLog';
import { deleteLastMonitor, getLastMonitor, saveLastMonitor } from '../db/monitors';
import { MS_PER_MINUTE } from '../domain/units';
import { formatCapture } from '../services/monitor/capture';
import { createConnectionMachine, INITIAL_LINK_STATE } from '../services/monitor/connectionMachine';
import type {
  ConnectionActions,
  ConnectionEvent,
  ConnectionState,
  MonitorIdentity,
} from '../services/monitor/connectionTypes';
import type { DemoMonitor, MachineModel } from '../services/monitor/DemoMonitor';
import type { MonitorStatus } from '../services/monitor/monitorEvents';
import type { BluetoothState } from '../services/monitor/MonitorLink';
import { createMonitorScanner } from '../services/monitor/monitorScanner';
import { createPacketLog } from '../services/monitor/packetLog';
import { getIsoTimestamp } from '../services/platform/Clock';
import type { Services } from '../services/Services';
import { createEmitter } from '../utils/emitter';
import type { StoreDependencies } from './StoreDependencies';

export interface ConnectionStore extends StoreApi<ConnectionState>, ConnectionActions {
  dispose(): void;
}

interface ConnectionDependencies extends Omit<StoreDependencies, 'services'> {
  services: Pick<Services, 'clock' | 'monitorLink' | 'createDemoMonitor'>;
}

type MonitorState = Pick<ConnectionState, 'monitor' | 'machineType' | 'dragFactor'>;

/** The connection must work when the database does not; the recorder reports that failure. */
function warnOfFailedWrite(error: unknown): void {
  console.warn('Could not store monitor data', error);
}

/** Chooses the monitor and the link, real or demo, and connects to the last monitor at once. */
export async function createConnectionStore({
  services,
  database,
  settings,
  i18n,
}: ConnectionDependencies): Promise<ConnectionStore> {
  const { clock, monitorLink } = services;
  const events = createEmitter<ConnectionEvent>();
  const packetLog = createPacketLog();
  let savedMonitor = await getLastMonitor(database);
  let demoMonitor: DemoMonitor | null = null;
  let packetLogMonitorId: string | null = null;

  const store = createStore<ConnectionState>(() => ({
    ...INITIAL_LINK_STATE,
    ...getMonitorState(getSavedIdentity()),
    lastMonitor: getSavedIdentity(),
    isDemo: false,
    bluetoothState: null,
    scanStatus: 'idle',
    nearbyMonitors: [],
  }));
  const machine = createConnectionMachine({
    clock,
    getInactivityTimeoutMs: () => settings.getState().inactivityMin * MS_PER_MINUTE,
    onStateChange: state => store.setState(state),
    onEvent: handleEvent,
    onPacket: packetLog.append,
    log,
  });
  const scanner = createMonitorScanner({
    link: monitorLink,
    clock,
    onChange: changes => store.setState(changes),
    onError: error => log('scanFailed', error.message),
  });

  function log(type: ConnectionLogType, detail: string | null = null): void {
    const entry = { occurredAt: getIsoTimestamp(clock), type, detail };
    appendConnectionLog(database, entry).catch(warnOfFailedWrite);
  }

  function getSavedIdentity(): MonitorIdentity | null {
    return savedMonitor && { id: savedMonitor.id, name: savedMonitor.name };
  }

  function getMonitorState(monitor: MonitorIdentity | null): MonitorState {
    const saved = monitor?.id === savedMonitor?.id ? savedMonitor : null;
    return {
      monitor,
      machineType: saved?.machineType ?? null,
      dragFactor: saved?.dragFactor ?? null,
    };
  }

  function saveMonitor(): void {
    const { monitor, machineType, dragFactor, isDemo } = store.getState();
    if (monitor !== null && !isDemo) {
      savedMonitor = {
        ...monitor,
        machineType,
        dragFactor,
        lastConnectedAt: getIsoTimestamp(clock),
      };
      store.setState({ lastMonitor: monitor });
      saveLastMonitor(database, savedMonitor).catch(warnOfFailedWrite);
    }
  }

  function updateMachine(status: MonitorStatus): void {
    const state = store.getState();
    // The drag factor is null until it is measured, and the machine type until readings arrive.
    const machineType = status.readings === null ? state.machineType : status.machine.type;
    const dragFactor = status.dragFactor ?? state.dragFactor;
    if (machineType !== state.machineType || dragFactor !== state.dragFactor) {
      store.setState({ machineType, dragFactor });
      saveMonitor();
    }
  }

  function handleEvent(event: ConnectionEvent): void {
    if (event.type === 'status') {
      updateMachine(event.status);
    } else if (event.type === 'connected') {
      handleConnection();
    }
    events.emit(event);
  }

  function handleConnection(): void {
    const monitorId = store.getState().monitor?.id ?? null;
    // A capture that mixed two monitors could not be replayed.
    if (packetLogMonitorId !== null && packetLogMonitorId !== monitorId) {
      packetLog.clear();
    }
    packetLogMonitorId = monitorId;
    scanner.stop();
    saveMonitor();
  }

  function disconnect(): void {
    machine.disconnect('user');
    demoMonitor?.dispose();
    demoMonitor = null;
    store.setState({ ...getMonitorState(getSavedIdentity()), isDemo: false });
  }

  function connect(monitor: MonitorIdentity | null = getSavedIdentity()): void {
    const state = store.getState();
    const activeId = state.isDemo || state.status === 'disconnected' ? null : state.monitor?.id;
    if (monitor === null || monitor.id === activeId) {
      return;
    }
    disconnect();
    store.setState(getMonitorState({ id: monitor.id, name: monitor.name }));
    if (state.bluetoothState === 'ready') {
      machine.connect(monitorLink, monitor);
    } else {
      store.setState({ disconnectReason: null });
    }
  }

  function startDemo(model: MachineModel): void {
    disconnect();
    demoMonitor = services.createDemoMonitor(model, clock);
    const monitor = { id: demoMonitor.monitorId, name: i18n.t('connect.demoName') };
    store.setState({ monitor, machineType: null, dragFactor: null, isDemo: true });
    machine.connect(demoMonitor.link, monitor);
  }

  /** A search waits for Bluetooth in the state disconnected without a reason, as at launch. */
  function handleBluetoothState(bluetoothState: BluetoothState): void {
    const state = store.getState();
    if (bluetoothState === state.bluetoothState) {
      return;
    }
    store.setState({ bluetoothState });
    if (bluetoothState === 'ready') {
      if (state.status === 'disconnected' && state.disconnectReason === null) {
        connect(state.monitor);
      }
      return;
    }
    scanner.stop();
    if (state.monitor !== null && !state.isDemo) {
      log('bluetoothUnavailable', bluetoothState);
    }
    if (state.status === 'searching' && !state.isDemo) {
      machine.disconnect(null);
    }
  }

  function applyBluetoothState(request: Promise<BluetoothState>): Promise<void> {
    return request.then(handleBluetoothState, error => log('bluetoothUnavailable', String(error)));
  }

  const unsubscribeFromBluetooth = monitorLink.subscribeToState(handleBluetoothState);
  void applyBluetoothState(monitorLink.getState());

  return {
    ...store,
    subscribeToEvents: events.subscribe,
    connect,
    disconnect,
    forgetMonitor: async () => {
      await deleteLastMonitor(database);
      savedMonitor = null;
      if (!store.getState().isDemo) {
        disconnect();
      }
      store.setState({ lastMonitor: null });
    },
    startDemo,
    startDemoRowing: () => demoMonitor?.startRowing(),
    requestBluetoothAccess: () => applyBluetoothState(monitorLink.requestAccess()),
    refreshBluetoothState: () => applyBluetoothState(monitorLink.getState()),
    openBluetoothSettings: () =>
      monitorLink.openSystemSettings(store.getState().bluetoothState ?? 'off'),
    startScan: scanner.start,
    stopScan: scanner.stop,
    exportCapture: () => formatCapture(packetLog.listPackets()),
    terminateWorkout: machine.terminateWorkout,
    programExercise: async (exercise, onProgress) => {
      await machine.programExercise(exercise, fraction => onProgress?.(fraction));
      demoMonitor?.startRowing();
    },
    dispose: () => {
      unsubscribeFromBluetooth();
      scanner.stop();
      machine.dispose();
      demoMonitor?.dispose();
    },
  };
}
