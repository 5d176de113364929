import { test as baseTest, expect } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ThemeName } from '../../src/domain/settings';
import { AppDriver } from './AppDriver';
import { LiveDriver } from './LiveDriver';
import { PlansDriver } from './PlansDriver';
import { findAccessibilityViolations, findLayoutProblems } from './screenChecks';
import { applyViewport, VIEWPORT_NAMES, waitForStableLayout, type ViewportName } from './viewports';

export interface AppOptions {
  theme: ThemeName;
  language: string;
  viewportNames: ViewportName[];
  /** Null checks each screen and writes no image. */
  screenshotDirectory: string | null;
}

interface AppFixtures {
  /** The page's uncaught and logged errors. The test fails unless it ends with none. */
  pageErrors: string[];
  app: AppDriver;
  live: LiveDriver;
  plans: PlansDriver;
  /** Translates into the language in which the app runs. */
  t: TFunction;
  /** Checks the current screen in each viewport, and writes its screenshots. */
  captureScreen(name: string): Promise<void>;
}

/** Reads the file itself, because Playwright's loader cannot import JSON as the app does. */
function createTranslator(language: string): Promise<TFunction> {
  const path = join(__dirname, `../../src/i18n/locales/${language}.json`);
  return createInstance().init({
    lng: language,
    resources: { [language]: { translation: JSON.parse(readFileSync(path, 'utf8')) } },
    interpolation: { escapeValue: false },
  });
}

export const test = baseTest.extend<AppOptions & AppFixtures>({
  theme: ['dark', { option: true }],
  language: ['en', { option: true }],
  viewportNames: [VIEWPORT_NAMES, { option: true }],
  screenshotDirectory: [null, { option: true }],

  pageErrors: [
    async ({ page }, provide) => {
      const errors: string[] = [];
      page.on('pageerror', error => errors.push(error.stack ?? error.message));
      // React logs an error that a boundary catches. Chromium also logs each failed request.
      page.on('console', message => {
        const isRequestFailure = /^(Failed to load resource|WebSocket)/.test(message.text());
        if (message.type() === 'error' && !isRequestFailure) {
          errors.push(message.text());
        }
      });
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  app: async ({ page, theme, language }, provide) => {
    await applyViewport(page, 'phone');
    await provide(
      new AppDriver(page, {
        ...(theme !== 'dark' && { theme }),
        ...(language !== 'en' && { locale: language }),
      }),
    );
  },

  live: ({ page, app, t }, provide) => provide(new LiveDriver(page, app, t)),

  plans: ({ page, app, t }, provide) => provide(new PlansDriver(page, app, t)),

  t: async ({ language }, provide) => provide(await createTranslator(language)),

  captureScreen: async ({ page, viewportNames, screenshotDirectory }, provide) =>
    provide(async name => {
      for (const viewportName of viewportNames) {
        await applyViewport(page, viewportName);
        await waitForStableLayout(page);
        if (screenshotDirectory) {
          await page.screenshot({ path: `${screenshotDirectory}/${viewportName}/${name}.png` });
        }
        expect.soft(await findLayoutProblems(page), `${name} on ${viewportName}`).toEqual([]);
        if (viewportName === 'phone') {
          expect.soft(await findAccessibilityViolations(page), name).toEqual([]);
        }
      }
      await applyViewport(page, 'phone');
      await waitForStableLayout(page);
    }),
});

export { expect };
