import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { SimulatorSettings } from '../../dev/simulator/settings';
import type { LivePage } from '../../src/domain/layouts';
import type { AppDriver } from './AppDriver';

const MONITOR_NAME = 'PM5 430000001';
const LONG_PRESS_MS = 900;

/** Operates Live. Time passes only through `AppDriver.advance`. */
export class LiveDriver {
  constructor(
    private readonly page: Page,
    private readonly app: AppDriver,
    private readonly t: TFunction,
  ) {}

  /** From Home: pauses the clock, picks the monitor from the list and waits for Live. */
  async connect(settings: Partial<SimulatorSettings> = {}): Promise<void> {
    await this.app.setTimeScale(0);
    await this.app.simulator.update(settings);
    await this.openWorkout();
    await this.page.getByText(this.t('connect.scanning')).waitFor();
    await this.app.advance(1);
    await this.app.pressButton(MONITOR_NAME);
    await this.app.advance(2);
    await this.page.getByRole('tablist').waitFor();
  }

  openWorkout(): Promise<void> {
    return this.page
      .getByRole('button', { name: this.t('home.workout') })
      .first()
      .click();
  }

  async row(seconds: number): Promise<void> {
    await this.app.simulator.startRowing();
    await this.app.advance(seconds);
  }

  showPage(page: LivePage): Promise<void> {
    return this.page.getByRole('tab', { name: this.t(`live.pages.${page}`) }).click();
  }

  /** Returns the tile with this label on the visible page. */
  getTile(label: string): Locator {
    return this.page.getByRole('tabpanel').getByRole('group', { name: new RegExp(`^${label},`) });
  }

  longPressTile(label: string): Promise<void> {
    return this.getTile(label).click({ delay: LONG_PRESS_MS });
  }

  async endWorkout(): Promise<void> {
    await this.page.getByRole('button', { name: this.t('live.end'), exact: true }).click();
    await this.app.pressButton(this.t('live.endDialog.confirm'));
    await this.app.advance(5);
  }
}
