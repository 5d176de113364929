import { defineConfig } from '@playwright/test';
import baseConfig from '../../../playwright.config';
import { THEME_NAMES, type ThemeName } from '../../../src/domain/settings';
import type { AppOptions } from '../../../test/e2e/fixtures';
import { VIEWPORT_NAMES, type ViewportName } from '../../../test/e2e/viewports';

const themes = (process.env.THEMES?.split(',') ?? THEME_NAMES) as ThemeName[];
const viewportNames = (process.env.VIEWPORTS?.split(',') ?? VIEWPORT_NAMES) as ViewportName[];
const language = process.env.APP_LANGUAGE ?? 'en';

export default defineConfig<AppOptions>({
  ...baseConfig,
  outputDir: '../../../build/playwright',
  projects: themes.map(theme => ({
    name: theme,
    testDir: '.',
    testMatch: '*.shots.ts',
    use: {
      theme,
      language,
      viewportNames,
      screenshotDirectory: `build/screenshots/${language}-${theme}`,
    },
  })),
});
