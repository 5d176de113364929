import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { randomUUID } from 'node:crypto';
import { PROGRAMMES } from '../../src/data/programmes';
import { buildInsertSessionLink } from '../../src/db/programme';
import { buildInsertDetail } from '../../src/db/workoutDetails';
import type { ProgrammeId } from '../../src/domain/programme';
import { buildDetail } from '../builders';
import type { AppDriver } from './AppDriver';

/** Operates the plan screens in any language. */
export class PlansDriver {
  constructor(
    private readonly page: Page,
    private readonly app: AppDriver,
    private readonly t: TFunction,
  ) {}

  /** Presses the button whose whole name is `name`. */
  press(name: string): Promise<void> {
    return this.app.pressButton(name, { exact: true });
  }

  openTile(tile: 'exercises' | 'programme' | 'history'): Promise<void> {
    return this.app.pressButton(`${this.t(`home.${tile}`)}.`);
  }

  selectOption(name: string): Promise<void> {
    return this.page.getByRole('radio', { name, exact: true }).last().click();
  }

  toggleSwitch(name: string): Promise<void> {
    return this.page.getByRole('switch', { name, exact: true }).click();
  }

  async openNewPlan(type: 'intervals' | 'ghost'): Promise<void> {
    await this.openTile('exercises');
    await this.selectOption(this.t(`common.titles.${type}`));
    await this.press(this.t('plans.new'));
  }

  /** Opens the keypad of the stepper named `label`, and types `digits`. */
  async enterValue(label: string, digits: string): Promise<void> {
    await this.page
      .getByRole('button', { name: `${label}: ` })
      // In some languages the names of the step buttons start in the same way.
      .filter({ hasText: /\d/ })
      .last()
      .click();
    for (const digit of digits) {
      await this.press(digit);
    }
    await this.press(this.t('common.actions.done'));
  }

  async importText(text: string): Promise<void> {
    await this.page.getByLabel(this.t('plans.import.text')).fill(text);
    await this.press(this.t('plans.import.check'));
  }

  chooseProgramme(programmeId: ProgrammeId): Promise<void> {
    return this.page
      .getByRole('group', { name: this.t(`programme.names.${programmeId}`) })
      .getByRole('button')
      .click();
  }

  /** Stores a finished workout for each of the first `doneCount` sessions; restart afterwards. */
  async storeDoneSessions(programmeId: ProgrammeId, doneCount: number): Promise<void> {
    const statements = PROGRAMMES[programmeId].sessions.slice(0, doneCount).flatMap(session => {
      const planId = randomUUID();
      const link = { planId, sessionId: session.id, workDistanceM: 7190, workTimeSec: 0 };
      const detail = buildDetail({ planId, distanceM: 7190, totalTimeTenths: 18_000 });
      return [buildInsertSessionLink(link), ...buildInsertDetail({ ...detail, samples: [] })];
    });
    await this.page.evaluate(batch => window.preview.database.executeBatch(batch), statements);
  }

  /** Picks the simulated monitor on the Connect screen. */
  chooseMonitor(): Promise<void> {
    return this.app.pressButton('PM5 430000001');
  }

  async chooseDemo(): Promise<void> {
    await this.press(this.t('connect.demo.title'));
    await this.press(this.t('common.machines.rower'));
  }

  /** Presses Start in an editor, connects, and waits for Live. */
  async startOnMonitor(): Promise<void> {
    await this.press(this.t('common.actions.start'));
    await this.chooseMonitor();
    await this.waitForLive();
  }

  waitForLive(): Promise<void> {
    return this.page.getByText(this.t('live.status.waiting.title')).waitFor();
  }
}
