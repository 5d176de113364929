import type { Page } from '@playwright/test';
import { buildDetail, buildWorkout } from '../../../test/builders';
import {
  openDataScreen,
  openHistory,
  pickFiles,
  receiveSharedFile,
  suspendFileReads,
} from '../../../test/e2e/fileActions';
import { expect, test } from '../../../test/e2e/fixtures';
import { buildLogbookTcx, buildSeasonCsv, buildStrokeCsv } from '../../../test/fileBuilders';

function buildSeason(rowCount: number) {
  const rows = Array.from({ length: rowCount }, (_, index) => ({
    Date: new Date(Date.UTC(2025, 3, 30 - 2 * index, 7)).toISOString().slice(0, 19),
  }));
  return buildSeasonCsv([...rows, { Type: 'On Water' }]);
}

/** Makes the preview's download, which stands in for the share sheet, fail. */
function makeSharingFail(page: Page) {
  return page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('No space left on device');
    };
  });
}

test('Import', async ({ app, page, t, captureScreen }) => {
  const recorded = { startedAt: '2025-04-30T12:00:00.000Z', distanceM: 5000 };
  await app.launch({ workouts: [buildDetail({ ...recorded, totalTimeTenths: 12_483 })] });
  await openDataScreen(page, t);
  await app.pressButton(t('files.import.title'));
  await captureScreen('import-start');

  const resumeReads = await suspendFileReads(page);
  await pickFiles(page, () => app.pressButton(t('files.import.choose')), {
    'strokes.csv': buildStrokeCsv([{ seconds: 480, metres: 2000 }]),
  });
  await captureScreen('import-reading');
  await resumeReads();
  await expect(page.getByText(t('files.questions.machine'))).toBeVisible();
  await captureScreen('import-stroke-file');
  await app.pressButton(t('files.questions.chooseDate'));
  await captureScreen('import-date');
  await app.pressButton(t('common.actions.close'));

  await pickFiles(page, () => app.pressButton(t('files.import.chooseOther')), {
    'concept2-season-2025.csv': buildSeason(148),
    'concept2-logbook-workout-1002.tcx': buildLogbookTcx('2025-04-28T06:39:00Z', [
      { seconds: 1248.3, metres: 5000 },
    ]),
    'edited.csv': buildSeasonCsv([{ Date: '01/02/2024' }]),
  });
  const sameOption = page.getByRole('radio', { name: t('files.questions.same') });
  await sameOption.waitFor();
  await captureScreen('import-match');
  await sameOption.click();
  await captureScreen('import-preview');
  await app.pressButton(t('files.import.confirm'), { exact: true });
  await expect(page.getByText(t('files.import.finished'))).toBeVisible();
  await captureScreen('import-result');

  await pickFiles(page, () => app.pressButton(t('files.import.chooseOther')), {
    'notes.txt': 'Buy chalk',
  });
  await expect(page.getByText(t('files.import.nothingNew'))).toBeVisible();
  await captureScreen('import-nothing-new');
});

test('Your data', async ({ app, page, t, captureScreen }) => {
  await app.launch({ sampleWorkoutCount: 12 });
  await openDataScreen(page, t);
  await captureScreen('data');
  const { name, content } = await receiveSharedFile(page, () =>
    app.pressButton(t('files.data.backup')),
  );
  await app.queryDatabase('DELETE FROM workouts WHERE row_id > 3');
  await page.getByText(t('files.export.done')).waitFor({ state: 'hidden' });

  const resumeReads = await suspendFileReads(page);
  await pickFiles(page, () => app.pressButton(t('files.data.restore')), {
    [name]: content.subarray(0, 9000),
  });
  await captureScreen('restore-checking');
  await resumeReads();
  await expect(page.getByText(t('files.restore.refused'))).toBeVisible();
  await captureScreen('restore-refused');
  await pickFiles(page, () => app.pressButton(t('common.actions.retry')), { [name]: content });
  await expect(page.getByRole('switch')).toBeVisible();
  await captureScreen('restore-preview');
  await app.pressButton(t('files.restore.confirm'), { exact: true });
  await expect(page.getByText(t('files.restore.done'))).toBeVisible();
  await captureScreen('restore-done');
  await app.pressButton(t('common.actions.done'), { exact: true });

  await makeSharingFail(page);
  await app.pressButton(t('files.data.history'));
  await expect(page.getByText(t('files.export.failed'))).toBeVisible();
  await captureScreen('data-export-failed');
});

test('Export', async ({ app, page, t, captureScreen }) => {
  const withoutSamples = { workout: buildWorkout({ name: 'Club test' }), splits: [], samples: [] };
  await app.launch({ workouts: [buildDetail({ name: 'Time trial' }), withoutSamples] });
  await openHistory(page, t);
  await app.pressButton('Time trial');
  await app.pressButton(t('summary.export'), { exact: true });
  await captureScreen('export');
  await app.pressButton(t('common.actions.close'));

  await app.pressButton(t('common.actions.back'));
  await app.pressButton('Club test');
  await app.pressButton(t('summary.export'), { exact: true });
  await makeSharingFail(page);
  await app.pressButton(t('files.export.tcx'));
  await expect(page.getByText(t('files.export.failed'))).toBeVisible();
  await captureScreen('export-failed');
});
