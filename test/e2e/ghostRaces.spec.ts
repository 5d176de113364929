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

test('the ghost of a past workout follows its fast start', async ({ app, page, plans }) => {
  // 300 m in the first minute and 200 m in the second.
  const samples = Array.from({ length: 120 }, (_, index) => {
    const seconds = index + 1;
    const distanceDm =
      seconds <= 60 ? seconds * 50 : 3000 + Math.round(((seconds - 60) * 2000) / 60);
    return buildSample({ elapsedTenths: seconds * 10, distanceDm });
  });
  const past = buildDetail({ name: 'Fast start', distanceM: 500, totalTimeTenths: 1200 });
  await app.launch({ workouts: [{ ...past, samples }] });
  await app.simulator.update({ isPaceExact: true, paceSec: 112.5, statusIntervalMs: 100 });
  await plans.openTile('history');
  await app.pressButton(/^Fast start/);
  await app.pressButton(/^Race this workout/);
  await plans.chooseMonitor();
  await plans.waitForLive();
  await app.setTimeScale(0);
  await app.simulator.startRowing();

  // An even-paced ghost would be 17 m behind.
  await app.advance(60);
  await expect(page.getByRole('group', { name: 'Ghost race' })).toContainText('−33');
  await app.advance(70);
  await expect(page.getByText('You beat the ghost')).toBeVisible();
});

test.describe('a race against a personal best', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({ workouts: [buildWorkoutWithStretch()] });
    await app.pressButton('Progress.');
    await app.pressButton(/^Race your 500\sm best/);
  });

  test('starts the ghost where the best stretch started', async ({ app, page, plans }) => {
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

  test('needs a confirmation on another machine', async ({ app, page, plans }) => {
    await app.simulator.update({ model: 'bike' });
    await plans.chooseMonitor();
    await expect(page.getByText('Ghost: Rower. Connected: Bike.')).toBeVisible();

    await plans.press('Race anyway');

    await expect(page.getByText('Ready when you are')).toBeVisible();
  });
});
