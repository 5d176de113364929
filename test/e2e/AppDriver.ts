import type { Page } from '@playwright/test';
import type {} from '../../dev/preview/PreviewApi';
import type { SqlValue } from '../../src/db/SqlDatabase';
import type { Settings } from '../../src/domain/settings';
import type { WorkoutDetail } from '../../src/domain/workout';
import { SimulatorDriver } from './SimulatorDriver';

export const APP_PATH = '/app.html';

interface LaunchState {
  settings?: Partial<Settings>;
  workouts?: WorkoutDetail[];
  sampleWorkoutCount?: number;
}

/** Starts the app in `page`, and controls its clock, storage and monitor. */
export class AppDriver {
  readonly simulator: SimulatorDriver;

  constructor(
    private readonly page: Page,
    private readonly baseSettings: Partial<Settings> = {},
  ) {
    this.simulator = new SimulatorDriver(page);
  }

  /** Opens the app on Home, with `state` stored on the phone. */
  async launch({
    settings,
    workouts = [],
    sampleWorkoutCount = 0,
  }: LaunchState = {}): Promise<void> {
    const storedSettings = { ...this.baseSettings, ...settings };
    await this.restart();
    if (Object.keys(storedSettings).length + workouts.length + sampleWorkoutCount === 0) {
      return;
    }
    await this.page.evaluate(
      async state => {
        localStorage.setItem('app.settings', JSON.stringify(state.storedSettings));
        await window.preview.storeWorkouts(state.workouts);
        await window.preview.loadSampleHistory(state.sampleWorkoutCount);
      },
      { storedSettings, workouts, sampleWorkoutCount },
    );
    await this.restart();
  }

  async restart(): Promise<void> {
    await this.page.goto(APP_PATH);
    await this.page.getByTestId('app-ready').waitFor({ state: 'attached' });
  }

  /** Of several matches, presses the last: a sheet is rendered after the screen that it covers. */
  pressButton(name: string | RegExp, { exact = false }: { exact?: boolean } = {}): Promise<void> {
    return this.page.getByRole('button', { name, exact }).last().click();
  }

  /** Runs `seconds` of simulated time as fast as possible. */
  advance(seconds: number): Promise<void> {
    return this.page.evaluate(
      durationMs => window.preview.clock.advance(durationMs),
      seconds * 1000,
    );
  }

  /** With scale 0, time passes only in `advance`. */
  setTimeScale(scale: number): Promise<void> {
    return this.page.evaluate(value => window.preview.clock.setTimeScale(value), scale);
  }

  queryDatabase<Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
    return this.page.evaluate(
      query => window.preview.database.executeQuery<Row>(query.sql, query.params),
      { sql, params },
    );
  }
}
