import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getWorkoutDetail } from '../../../src/db/workoutDetails';
import type { SyncState, WorkoutDetail } from '../../../src/domain/workout';
import { createAxiosApiClient } from '../../../src/services/logbook/axiosApiClient';
import { CREDENTIALS_KEY, type Credentials } from '../../../src/services/logbook/credentials';
import type { AppDriver } from '../AppDriver';
import { SEEDED_PASSWORD } from './LogbookServer';

/** Operates the Logbook screen of one phone, and reads what the phone and the server store. */
export class LogbookDriver {
  constructor(
    readonly page: Page,
    readonly app: AppDriver,
    private readonly t: TFunction,
    private readonly serverUrl: string,
  ) {}

  /** Presses the topmost button whose name starts with `name`. */
  pressButton(name: string): Promise<void> {
    const escapedName = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
    return this.app.pressButton(new RegExp(`^${escapedName}`));
  }

  /** Navigates from Home. */
  async openScreen(): Promise<void> {
    await this.pressButton(this.t('home.settings'));
    await this.pressButton(this.t('settings.logbook'));
  }

  async returnToHome(): Promise<void> {
    await this.pressButton(this.t('common.actions.back'));
    await this.pressButton(this.t('common.actions.back'));
  }

  async enterAddress(address: string = this.serverUrl): Promise<void> {
    await this.pressButton(this.t('logbook.server.label'));
    await this.page.getByRole('textbox').fill(address);
    await this.pressButton(this.t('common.actions.save'));
  }

  /** Returns the window that stands in for the system browser. */
  async openSignInPage(buttonName: string = this.t('logbook.signIn')): Promise<Page> {
    const popup = this.page.waitForEvent('popup');
    await this.pressButton(buttonName);
    return popup;
  }

  async submitSignInPage(
    signInPage: Page,
    email: string,
    password = SEEDED_PASSWORD,
  ): Promise<void> {
    await signInPage.getByLabel('Email', { exact: true }).fill(email);
    await signInPage.getByLabel('Password', { exact: true }).fill(password);
    await signInPage.getByRole('button', { name: 'Sign in' }).click();
    await this.grantConsent(signInPage, email);
  }

  async grantConsent(signInPage: Page, email: string): Promise<void> {
    await signInPage.getByRole('button', { name: 'Connect' }).click();
    await expect(this.page.getByText(email)).toBeVisible();
  }

  /** Starts on Home and ends on the Logbook screen. */
  async signIn(email: string, password?: string): Promise<void> {
    await this.openScreen();
    await this.enterAddress();
    await this.submitSignInPage(await this.openSignInPage(), email, password);
  }

  /** Oldest workout first. */
  async listSyncStates(): Promise<SyncState[]> {
    const rows = await this.app.queryDatabase<{ sync_state: SyncState }>(
      'SELECT sync_state FROM workouts ORDER BY started_at',
    );
    return rows.map(row => row.sync_state);
  }

  /** Oldest workout first. */
  async listLocalDetails(): Promise<(WorkoutDetail | null)[]> {
    const database = {
      executeQuery: this.app.queryDatabase.bind(this.app),
      executeBatch: () => Promise.reject(new Error('This connection is read-only')),
    };
    const rows = await database.executeQuery<{ id: string }>(
      'SELECT id FROM workouts ORDER BY started_at',
    );
    return Promise.all(rows.map(({ id }) => getWorkoutDetail(database, id)));
  }

  /** Reads the account's results with this phone's access token; oldest workout first. */
  async listRemoteDetails(): Promise<WorkoutDetail[]> {
    const { accessToken } = await this.readCredentials();
    const client = createAxiosApiClient(this.serverUrl);
    const details: WorkoutDetail[] = [];
    let changes = { cursor: 0, hasMore: true };
    while (changes.hasMore) {
      const changePage = await client.listChanges(accessToken, changes.cursor);
      for (const { id } of changePage.results) {
        const { workout, splits, samples } = await client.getResult(accessToken, id);
        details.push({ workout, splits, samples });
      }
      changes = changePage;
    }
    return details.sort((first, second) =>
      first.workout.startedAt.localeCompare(second.workout.startedAt),
    );
  }

  /** Ends this phone's sign-in on the server, as a change of password does. */
  async revokeSignIn(): Promise<void> {
    const { refreshToken } = await this.readCredentials();
    await createAxiosApiClient(this.serverUrl).revokeToken(refreshToken);
  }

  private readCredentials(): Promise<Credentials> {
    return this.page.evaluate(
      key => JSON.parse(localStorage.getItem(`secret.${key}`)!),
      CREDENTIALS_KEY,
    );
  }
}
