import { buildDetail } from '../builders';
import { generateDetail } from '../summaryScenarios';
import type { AppDriver } from './AppDriver';
import { expect, test } from './fixtures';

async function openWorkout(app: AppDriver, title: string) {
  await app.pressButton(/^History/);
  await app.pressButton(title);
}

test('a fresh install shows the empty message in History', async ({ app, page }) => {
  await app.launch();
  await app.pressButton(/^History/);

  await expect(
    page.getByText('No workouts yet — connect a monitor or try demo mode.'),
  ).toBeVisible();
});

test('a workout from Los Angeles shows its own start time in London', async ({ app, page }) => {
  const start = {
    startedAt: '2026-07-15T17:15:00.000Z',
    timeZone: 'America/Los_Angeles',
    utcOffsetMinutes: -420,
  };
  await app.launch({ workouts: [buildDetail({ name: 'Morning row', ...start })] });
  await app.pressButton(/^History/);

  await expect(page.getByRole('button', { name: 'Morning row' })).toContainText('10:15');
});

test('scrolling History reaches the oldest of several pages of workouts', async ({ app, page }) => {
  const oldest = buildDetail({ name: 'First ever row', startedAt: '2015-03-01T09:00:00.000Z' });
  await app.launch({ workouts: [oldest], sampleWorkoutCount: 100 });
  await app.pressButton(/^History/);
  await page.mouse.move(195, 500);

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('First ever row')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 60_000 });
});

test('a new name shows in History after going back', async ({ app, page }) => {
  await app.launch({ workouts: [buildDetail({ name: 'Old name' })] });
  await openWorkout(app, 'Old name');

  await app.pressButton('More actions');
  await app.pressButton('Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Club trial');
  await app.pressButton('Save');
  await app.pressButton('Back');

  await expect(page.getByRole('button', { name: 'Club trial' })).toBeVisible();
});

test('a note survives a restart', async ({ app, page }) => {
  await app.launch({ workouts: [buildDetail({ name: 'Club trial' })] });
  await openWorkout(app, 'Club trial');
  await app.pressButton('Add note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Felt strong');
  await app.pressButton('Save');
  await expect(page.getByRole('button', { name: 'Edit note' })).toBeVisible();

  await app.restart();
  await openWorkout(app, 'Club trial');

  await expect(page.getByText('Felt strong')).toBeVisible();
});

test('deleting a workout returns to History without it', async ({ app, page }) => {
  await app.launch({ workouts: [buildDetail({ name: 'Club trial' })] });
  await openWorkout(app, 'Club trial');

  await app.pressButton('More actions');
  await app.pressButton('Delete');
  await page
    .getByRole('dialog', { name: 'Delete this workout?' })
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(page.getByText('No workouts yet')).toBeVisible();
});

test('dragging across a chart shows the value at that time', async ({ app, page }) => {
  const detail = buildDetail({ name: 'Step test' });
  detail.samples = detail.samples.map(sample => ({
    ...sample,
    watts: sample.offsetTenths < 2400 ? 157 : 263,
  }));
  await app.launch({ workouts: [detail] });
  await openWorkout(app, 'Step test');
  const chart = page.getByRole('img', { name: /^Power chart/ });

  await chart.hover({ position: { x: 40, y: 50 } });
  await page.mouse.down();
  await chart.hover({ position: { x: 60, y: 50 } });
  await chart.hover({ position: { x: 220, y: 50 } });

  await expect(page.getByText('263', { exact: true })).toBeVisible();
});

test('the stroke table of a marathon sorts its last stroke to the top', async ({ app, page }) => {
  const detail = generateDetail('2026-07-15T09:00:00Z', { name: 'Marathon', partsM: [42_195] });
  const strokeCount = detail.samples.filter(sample => sample.isStroke).length;
  await app.launch({ workouts: [detail] });
  await openWorkout(app, 'Marathon');
  await app.pressButton('Stroke by stroke');

  await app.pressButton('Sort', { exact: true });
  await page.getByRole('radio', { name: /^Number/ }).click();

  await expect(
    page.getByRole('row', { name: `Number ${strokeCount.toLocaleString('en-GB')},` }),
  ).toBeInViewport();
});

test('pressing outside a sheet closes it', async ({ app, page }) => {
  await app.launch({ workouts: [buildDetail({ name: 'Club trial' })] });
  await openWorkout(app, 'Club trial');
  await app.pressButton('More actions');
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.mouse.click(195, 300);

  await expect(page.getByRole('dialog')).toBeHidden();
});
