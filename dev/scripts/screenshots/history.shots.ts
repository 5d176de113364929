import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { buildWorkout } from '../../../test/builders';
import { openHistory } from '../../../test/e2e/fileActions';
import { expect, test } from '../../../test/e2e/fixtures';
import {
  generateDetail,
  generateGhostRace,
  generatePlanWorkout,
} from '../../../test/summaryScenarios';

async function openWorkout(page: Page, t: TFunction, title: string) {
  await openHistory(page, t);
  await page.getByRole('button', { name: title }).first().click();
  await expect(page.getByTestId('summary-distance')).toBeVisible();
}

function scrollToText(page: Page, text: string) {
  return page
    .getByText(text, { exact: true })
    .last()
    .evaluate(element => {
      element.style.scrollMarginTop = '24px';
      element.scrollIntoView({ block: 'start' });
    });
}

test('History without workouts', async ({ app, page, t, captureScreen }) => {
  await app.launch();
  await openHistory(page, t);
  await expect(page.getByText(t('history.empty'))).toBeVisible();
  await captureScreen('history-empty');
});

test('History, and the Summary of unusual workouts', async ({ app, page, t, captureScreen }) => {
  const imported = buildWorkout({
    name: 'Half marathon at the club',
    startedAt: '2026-12-20T00:00:00.000Z',
    source: 'seasonCsv',
    hasTimeOfDay: false,
    includesRest: true,
    distanceM: 21_097,
    totalTimeTenths: 53_124,
    strokeCount: null,
  });
  await app.launch({
    workouts: [
      generateDetail('2027-01-09T07:42:00Z', {
        name: 'Steady row',
        partsM: [8000],
        pace500Tenths: 1260,
        spm: 20,
      }),
      generateDetail('2027-01-07T18:05:00Z', { partsM: [500, 500, 500, 500], restSec: 60 }),
      generateDetail(
        '2027-01-06T12:30:00Z',
        { machineType: 'bike', partsM: [20_000], pace500Tenths: 620, spm: 82 },
        { structure: 'open', state: 'interrupted' },
      ),
      generateDetail(
        '2027-01-04T09:10:00Z',
        { partsM: [500] },
        { structure: 'open', kind: 'demo' },
      ),
      generateGhostRace('2026-12-30T10:15:00Z', 4750),
      { workout: imported, splits: [], samples: [] },
    ],
  });
  await app.queryDatabase(
    `UPDATE workouts SET sync_state = iif(name = 'Steady row', 'pending', 'synced') WHERE kind <> 'demo'`,
  );
  await app.restart();
  await openHistory(page, t);
  await expect(page.getByText('Steady row')).toBeVisible();
  await captureScreen('history');

  const titlesByScreen = {
    'summary-interrupted': t('common.titles.bike'),
    'summary-demo': t('common.titles.rower'),
    'summary-imported': imported.name,
  };
  for (const [screenName, title] of Object.entries(titlesByScreen)) {
    await app.pressButton(title);
    await captureScreen(screenName);
    await app.pressButton(t('common.actions.back'), { exact: true });
  }

  await app.queryDatabase("UPDATE workouts SET state = 'recording' WHERE name = 'Steady row'");
  await app.pressButton('Steady row');
  await expect(page.getByText(t('summary.notices.recording'))).toBeVisible();
  await captureScreen('summary-reopened');
  await app.pressButton(t('common.actions.back'), { exact: true });

  await page.getByRole('radio', { name: t('common.machines.ski') }).click();
  await captureScreen('history-filter-empty');
});

test('Summary of an interval plan', async ({ app, page, t, captureScreen }) => {
  await app.launch({
    workouts: [
      generatePlanWorkout('2027-01-09T07:42:00Z', 1180),
      generatePlanWorkout('2027-01-02T08:00:00Z', 1200),
    ],
  });
  await openWorkout(page, t, '4 × 500');
  await captureScreen('summary-intervals');
  await scrollToText(page, t('common.titles.intervals'));
  await captureScreen('summary-splits');
  await scrollToText(page, t('summary.comparison.title'));
  await captureScreen('summary-comparison');
  await scrollToText(page, t('common.metrics.strokeRate'));
  await captureScreen('summary-charts');
  await app.pressButton(t('summary.strokes.title'));
  await captureScreen('strokes');
  await app.pressButton(t('common.table.sort'), { exact: true });
  await captureScreen('strokes-sort');
});

test('Summary of a long workout', async ({ app, page, t, captureScreen }) => {
  const template = { name: 'Marathon', partsM: [42_000], splitCount: 21 };
  await app.launch({ workouts: [generateDetail('2027-01-09T07:42:00Z', template)] });
  await openWorkout(page, t, 'Marathon');
  await scrollToText(page, t('common.table.splits'));
  await captureScreen('summary-collapsed');
});

test('Summary of a ghost race, and its sheets', async ({ app, page, t, captureScreen }) => {
  await app.launch({ workouts: [generateGhostRace('2027-01-09T07:42:00Z', 4750)] });
  await openWorkout(page, t, t('common.titles.ghost'));

  await app.pressButton(t('summary.note.add'));
  await page.getByRole('textbox').fill('Went out too hard and faded in the last quarter.');
  await captureScreen('summary-note');
  await page.getByRole('button', { name: t('common.actions.save'), exact: true }).click();
  await captureScreen('summary-ghost');
  await scrollToText(page, t('summary.ghost.gap'));
  await captureScreen('summary-ghost-gap');

  await app.pressButton(t('common.actions.more'));
  await captureScreen('summary-menu');
  await app.pressButton(t('common.actions.delete'));
  await captureScreen('summary-delete');
});
