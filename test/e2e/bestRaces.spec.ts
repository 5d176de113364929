import { buildDetail, buildSample } from '../builders';
import { expect, test } from './fixtures';

/** 800 m in 4:00, whose fastest 500 m are 300 m in the second minute and 200 m in the third. */
function buildWorkoutWithStretch() {
  const metresByMinute = [180, 300, 200, 120];
  let distanceM = 0;
  const samples = Array.from({ length: 240 }, (_, index) => {
    distanceM += metresByMinute[Math.floor(index / 60)] / 60;
    return buildSample({ elapsedTenths: (index + 1) * 10, distanceDm: Math.round(distanceM * 10) });
  });
  return { ...buildDetail({ distanceM: 800, totalTimeTenths: 2400 }), splits: [], samples };
}

test.beforeEach(async ({ app, page }) => {
  await app.launch({ workouts: [buildWorkoutWithStretch()] });
  await page.getByRole('button', { name: 'Progress.' }).click();
  await page.getByRole('button', { name: /^Race your 500\sm best/ }).click();
});

test('the ghost of a stretch starts where that stretch started', async ({ app, page, plans }) => {
  await app.simulator.update({ isPaceExact: true, paceSec: 112.5, statusIntervalMs: 100 });
  await plans.chooseMonitor();
  await plans.waitForLive();
  await expect(page.getByText(/^500\sm in 2:00.0/)).toBeVisible();
  await app.setTimeScale(0);
  await app.simulator.startRowing();
  await app.advance(60);

  // The athlete is at 267 m and the ghost at 300 m.
  await expect(page.getByRole('group', { name: 'Ghost race' })).toContainText('−33');
});

test('a ghost from another machine is raced only after a confirmation', async ({
  app,
  page,
  plans,
}) => {
  await app.simulator.update({ model: 'bike' });
  await plans.chooseMonitor();
  await expect(page.getByText('Ghost: Rower. Connected: Bike.')).toBeVisible();

  await plans.press('Race anyway');

  await expect(page.getByText('Ready when you are')).toBeVisible();
});
