import type { Page } from '@playwright/test';
import { openDataScreen, openHistory } from '../../../test/e2e/fileActions';
import { expect, test } from '../../../test/e2e/fixtures';
import { waitForStableLayout } from '../../../test/e2e/viewports';

/** Leaves each later query of the workouts table unanswered. */
function suspendWorkoutQueries(page: Page): Promise<void> {
  return page.evaluate(() => {
    const { database } = window.preview;
    const { executeQuery } = database;
    database.executeQuery = (sql, params) =>
      sql.includes('workouts') ? new Promise(() => {}) : executeQuery(sql, params);
  });
}

test('loading', async ({ app, page, t, captureScreen }) => {
  await app.launch();
  await suspendWorkoutQueries(page);
  await openHistory(page, t);
  await page.getByRole('progressbar', { name: t('common.loading') }).waitFor();
  await captureScreen('history-loading');
});

test('load error', async ({ app, page, t, captureScreen }) => {
  await app.launch();
  await app.queryDatabase('ALTER TABLE workouts RENAME TO missing_workouts');
  await openHistory(page, t);
  await page.getByText(t('common.loadError.title')).waitFor();
  await captureScreen('history-load-error');
});

test('render error', async ({ app, page, t, captureScreen, pageErrors }) => {
  await app.launch({ sampleWorkoutCount: 1 });
  // Home formats dates too, so it has to finish rendering before the formatter is removed.
  await waitForStableLayout(page);
  await page.evaluate(() =>
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', { value: undefined }),
  );
  await openHistory(page, t);
  await page.getByRole('button', { name: t('common.actions.retry') }).waitFor();
  await captureScreen('render-error');
  expect(pageErrors.splice(0)).toEqual([expect.stringContaining('format is not a function')]);
});

test('export progress', async ({ app, page, t, captureScreen }) => {
  await app.launch({ sampleWorkoutCount: 12 });
  await openDataScreen(page, t);
  await suspendWorkoutQueries(page);
  await app.pressButton(t('files.data.backup'));
  await page.getByText(t('files.export.preparing')).waitFor();
  await captureScreen('data-export-progress');
});
