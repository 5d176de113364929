import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { buildDetail } from '../builders';
import { buildLogbookTcx, buildSeasonCsv, buildStrokeCsv } from '../fileBuilders';
import type { AppDriver } from './AppDriver';
import {
  openDataScreen,
  openHistory,
  pickFiles,
  receiveSharedFile,
  suspendFileReads,
} from './fileActions';
import { expect, test } from './fixtures';

const SEASON = buildSeasonCsv([{}, { Date: '2024-04-28 07:00:00', Type: 'SkiErg' }]);

async function chooseImportFiles(
  { app, page, t }: { app: AppDriver; page: Page; t: TFunction },
  contents: Record<string, string>,
) {
  await openDataScreen(page, t);
  await app.pressButton('Import workouts');
  await pickFiles(page, () => app.pressButton('Choose files'), contents);
}

async function confirmImport(app: AppDriver, page: Page) {
  await app.pressButton('Import', { exact: true });
  await expect(page.getByText('Import finished')).toBeVisible();
}

function listStoredWorkouts(app: AppDriver) {
  return app.queryDatabase('SELECT machine_type, local_date FROM workouts ORDER BY started_at');
}

test('a season file is previewed, imported and listed in History', async ({ app, page, t }) => {
  await app.launch();
  await chooseImportFiles({ app, page, t }, { 'season.csv': SEASON });
  await expect(page.getByRole('group', { name: 'New 2' })).toBeVisible();
  expect(await listStoredWorkouts(app)).toEqual([]);

  await confirmImport(app, page);
  await app.pressButton('View history');

  await expect(page.getByRole('button', { name: /20:48\.3/ })).toHaveCount(2);
});

test('the same file again offers nothing to import', async ({ app, page, t }) => {
  await app.launch();
  await chooseImportFiles({ app, page, t }, { 'season.csv': SEASON });
  await confirmImport(app, page);

  await pickFiles(page, () => app.pressButton('Other files'), { 'copy.csv': SEASON });

  await expect(page.getByText('Nothing new to import')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Already here 2' })).toBeVisible();
});

test('a bad file names its cause, and the others are imported', async ({ app, page, t }) => {
  await app.launch();
  await chooseImportFiles(
    { app, page, t },
    {
      'edited.csv': buildSeasonCsv([{ 'Work Distance': '#REF!' }]),
      'row.tcx': buildLogbookTcx('2024-03-01T10:00:00Z', [{ seconds: 120, metres: 500 }]),
    },
  );

  await expect(page.getByText('Row 2 has “#REF!” under “Work Distance”')).toBeVisible();
  await confirmImport(app, page);
  expect(await listStoredWorkouts(app)).toHaveLength(1);
});

test('a stroke file is stored with the date and machine that the user gives', async ({
  app,
  page,
  t,
}) => {
  await page.clock.setFixedTime('2026-03-20T12:00:00Z');
  await app.launch();
  await chooseImportFiles(
    { app, page, t },
    { 'ride.csv': buildStrokeCsv([{ seconds: 60, metres: 480 }]) },
  );
  await expect(page.getByRole('button', { name: 'Import', exact: true })).toBeDisabled();

  await page.getByRole('radio', { name: 'Bike' }).last().click();
  await app.pressButton('Choose a date');
  await app.pressButton('Previous year');
  await page.getByRole('radio', { name: /\b5 Mar 2025|Mar 5, 2025/ }).click();
  await confirmImport(app, page);

  expect(await listStoredWorkouts(app)).toEqual([
    { machine_type: 'bike', local_date: '2025-03-05' },
  ]);
});

test('a file with a question is listed before the others', async ({ app, page, t }) => {
  await app.launch();
  await chooseImportFiles(
    { app, page, t },
    {
      'season.csv': SEASON,
      'ride.csv': buildStrokeCsv([{ seconds: 60, metres: 480 }]),
    },
  );

  await expect(page.getByText(/\.csv$/)).toHaveText(['ride.csv', 'season.csv']);
});

test('an ambiguous match is kept as its own workout when the user says so', async ({
  app,
  page,
  t,
}) => {
  const totals = { distanceM: 5000, totalTimeTenths: 12_483 };
  await app.launch({
    workouts: [buildDetail({ ...totals, startedAt: '2024-04-30T09:00:00.000Z' })],
  });
  await chooseImportFiles(
    { app, page, t },
    { 'season.csv': buildSeasonCsv([{ Date: '2024-04-30' }]) },
  );

  await page.getByRole('radio', { name: 'No, keep both' }).click();
  await confirmImport(app, page);

  expect(await listStoredWorkouts(app)).toHaveLength(2);
});

test('cancelling while files are read returns to the start', async ({ app, page, t }) => {
  await app.launch();
  const resumeReads = await suspendFileReads(page);
  await chooseImportFiles({ app, page, t }, { 'season.csv': SEASON });

  await app.pressButton('Cancel');
  await resumeReads();

  await expect(page.getByRole('button', { name: 'Choose files' })).toBeVisible();
});

for (const [format, expectedContent] of [
  ['FIT', '.FIT'],
  ['TCX', '<DistanceMeters>2000</DistanceMeters>'],
  ['CSV', '240,480,2000,120,203'],
]) {
  test(`Summary exports a workout as ${format}`, async ({ app, page, t }) => {
    await app.launch({ workouts: [buildDetail({ name: 'Time trial' })] });
    await openHistory(page, t);
    await app.pressButton('Time trial');
    await app.pressButton('Export', { exact: true });

    const { name, content } = await receiveSharedFile(page, () =>
      app.pressButton(new RegExp(`^${format}`)),
    );

    expect(name).toBe(`splitline-rower-2026-07-15-090000.${format.toLowerCase()}`);
    expect(content.toString()).toContain(expectedContent);
    await expect(page.getByText('File exported')).toBeVisible();
  });
}

test.describe('in German', () => {
  test.use({ language: 'de', locale: 'de-DE' });

  test('a TCX file has decimal points', async ({ app, page, t }) => {
    await app.launch({ workouts: [buildDetail({ name: 'Time trial', totalTimeTenths: 3929 })] });
    await openHistory(page, t);
    await app.pressButton('Time trial');
    await app.pressButton(t('summary.export'), { exact: true });

    const { content } = await receiveSharedFile(page, () => app.pressButton(/^TCX/));

    expect(content.toString()).toContain('<TotalTimeSeconds>392.9</TotalTimeSeconds>');
  });
});

test('the history is exported with a row per workout', async ({ app, page, t }) => {
  await app.launch({ workouts: [buildDetail(), buildDetail()] });
  await openDataScreen(page, t);

  const { content } = await receiveSharedFile(page, () => app.pressButton('Export history'));

  expect(content.toString().trim().split('\n')).toHaveLength(3);
});

test('a backup restores a deleted workout and the settings', async ({ app, page, t }) => {
  await app.launch({ settings: { maxHr: 182 }, workouts: [buildDetail()] });
  await openDataScreen(page, t);
  const { name, content } = await receiveSharedFile(page, () => app.pressButton('Save a backup'));
  await app.queryDatabase('DELETE FROM workouts');
  await app.launch({ settings: { maxHr: 200 } });

  await openDataScreen(page, t);
  await pickFiles(page, () => app.pressButton('Restore a backup'), { [name]: content });
  await app.pressButton('Restore', { exact: true });

  await expect(page.getByText('Backup restored')).toBeVisible();
  expect(await listStoredWorkouts(app)).toHaveLength(1);
  expect(await page.evaluate(() => localStorage.getItem('app.settings'))).toContain('"maxHr":182');
});
