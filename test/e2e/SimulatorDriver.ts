import type { Page } from '@playwright/test';
import type {} from '../../dev/preview/PreviewApi';
import type { WorkoutSetup } from '../../dev/simulator/program';
import type { SimulatorSettings } from '../../dev/simulator/settings';

/** Controls the preview's simulated monitor and its athlete. */
export class SimulatorDriver {
  constructor(private readonly page: Page) {}

  update(changes: Partial<SimulatorSettings>): Promise<void> {
    return this.page.evaluate(settings => window.preview.simulator.update(settings), changes);
  }

  setUpWorkout(setup: WorkoutSetup): Promise<void> {
    return this.page.evaluate(value => window.preview.simulator.setUpWorkout(value), setup);
  }

  startRowing(): Promise<void> {
    return this.page.evaluate(() => window.preview.simulator.startRowing());
  }
}
