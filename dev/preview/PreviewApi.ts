import type { SqlDatabase } from '../../src/db/SqlDatabase';
import type { WorkoutDetail } from '../../src/domain/workout';
import type { SoundName } from '../../src/services/platform/feedback';
import type { PreviewSimulator } from './simulator/createPreviewSimulator';
import type { ScaledClock } from './standIns/scaledClock';
import type { TouchArea } from './touchArea';

/** What the app has asked of the device. */
export interface DeviceLog {
  playedSounds: SoundName[];
  sharedTexts: string[];
  isKeptAwake: boolean;
  isBackgroundServiceRunning: boolean;
}

/**
 * The stand-ins behind the running app, for the preview's controls, Playwright and benchmarks.
 * The app does not observe writes made here: restart it afterwards.
 */
export interface PreviewApi {
  clock: ScaledClock;
  database: SqlDatabase;
  device: DeviceLog;
  simulator: PreviewSimulator;
  storeWorkouts(details: WorkoutDetail[]): Promise<void>;
  loadSampleHistory(workoutCount: number, seed?: number): Promise<void>;
  clearHistory(): Promise<void>;
  setFontScale(scale: number): void;
  measureTouchArea(control: Element): TouchArea;
}

declare global {
  interface Window {
    preview: PreviewApi;
  }
}
