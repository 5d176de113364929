import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { version } from '../../package.json';
import { buildInsertDetail } from '../../src/db/workoutDetails';
import type { WorkoutDetail } from '../../src/domain/workout';
import type { Services } from '../../src/services/Services';
import { generateSampleHistory } from '../sampleData/sampleHistory';
import type { DeviceLog } from './PreviewApi';
import { createPreviewSimulator } from './simulator/createPreviewSimulator';
import { browserAuth } from './standIns/browserAuth';
import { createBrowserDevice, createLocalStore } from './standIns/browserDevice';
import { createBrowserFileAccess } from './standIns/browserFileAccess';
import { createFontScaleSetter } from './standIns/fontScale';
import { createScaledClock } from './standIns/scaledClock';
import { ScrollPager } from './standIns/ScrollPager';
import { createWorkerDatabase } from './standIns/workerDatabase';
import { measureTouchArea } from './touchArea';

const clock = createScaledClock();
const simulator = createPreviewSimulator(clock);
const database = createWorkerDatabase();
const device: DeviceLog = {
  playedSounds: [],
  sharedTexts: [],
  isKeptAwake: false,
  isBackgroundServiceRunning: false,
};

const services: Services = {
  buildConfig: {
    version,
    defaultServerUrl: import.meta.env.VITE_LOGBOOK_URL ?? null,
    isDevelopment: true,
  },
  clock,
  openDatabase: async () => database,
  keyValueStore: createLocalStore('app.'),
  secretStore: createLocalStore('secret.'),
  monitorLink: simulator.link,
  createDemoMonitor: simulator.createDemoMonitor,
  fileAccess: createBrowserFileAccess(device),
  authBrowser: browserAuth,
  Pager: ScrollPager,
  ...createBrowserDevice(device),
};

function storeWorkouts(details: WorkoutDetail[]): Promise<void> {
  return database.executeBatch(details.flatMap(buildInsertDetail));
}

window.preview = {
  clock,
  database,
  device,
  simulator,
  storeWorkouts,
  loadSampleHistory: (workoutCount, seed = 1) =>
    storeWorkouts(generateSampleHistory({ workoutCount, seed, clock })),
  clearHistory: () => database.executeBatch([{ sql: 'DELETE FROM workouts' }]),
  setFontScale: createFontScaleSetter(),
  measureTouchArea,
};

createRoot(document.getElementById('root')!).render(<App services={services} />);
