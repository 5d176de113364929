import type { Page } from '@playwright/test';
import type {} from '../../dev/preview/PreviewApi';
import type { SimulatorSettings } from '../../dev/simulator/settings';

export function updateSimulator(page: Page, changes: Partial<SimulatorSettings>): Promise<void> {
  return page.evaluate(settings => window.preview.simulator.update(settings), changes);
}
