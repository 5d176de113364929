import { readFileSync } from 'node:fs';
import { buildDetail } from '../../../test/builders';
import { test } from '../../../test/e2e/fixtures';
import { waitForStableLayout } from '../../../test/e2e/viewports';

const PLAN_TEXT = readFileSync('test/fixtures/plan-v1.json', 'utf8');

test('Exercises and the import of a plan', async ({ app, page, plans, t, captureScreen }) => {
  await app.launch();
  await plans.openTile('exercises');
  await captureScreen('exercises-empty');
  await plans.selectOption(t('common.titles.ghost'));
  await page.getByText(t('plans.starters')).evaluate(label => label.scrollIntoView());
  await captureScreen('exercises-starter-races');
  await plans.press(t('plans.piece.other'));
  await captureScreen('exercises-single-piece');
  await plans.press(t('common.actions.close'));

  await plans.press(t('plans.import.title'));
  await captureScreen('plan-import');
  await plans.importText(PLAN_TEXT.replace('"restSec": 60', '"restSec": 600'));
  await captureScreen('plan-import-error');
  await plans.importText(PLAN_TEXT);
  await captureScreen('plan-import-preview');
  await plans.press(t('common.actions.save'));

  await plans.press(t('plans.new'));
  await plans.press(t('common.actions.save'));
  await page.getByText(t('plans.savedToast')).waitFor({ state: 'hidden' });
  await page.getByText(t('plans.piece.title')).scrollIntoViewIfNeeded();
  await captureScreen('exercises');
  await plans.press(t('plans.moreNamed', { name: JSON.parse(PLAN_TEXT).name }));
  await captureScreen('exercises-menu');
  await plans.press(t('common.actions.delete'));
  await captureScreen('exercises-delete');
});

test('the interval editor', async ({ app, page, plans, t, captureScreen }) => {
  await app.launch();
  await plans.openNewPlan('intervals');
  await plans.toggleSwitch(t('plans.editor.target'));
  await page.getByRole('button', { name: t('common.actions.rename') }).scrollIntoViewIfNeeded();
  await captureScreen('interval-editor');
  await plans.enterValue(t('common.roles.rest'), '1000');
  await captureScreen('interval-editor-limit');
  await plans.press(t('common.actions.close'));
  await page.getByRole('button', { name: `${t('common.roles.warmup')}: ` }).click();
  await captureScreen('interval-editor-warmup');
  await plans.press(t('common.actions.done'));
  await plans.press(t('plans.editor.pyramid'));
  await captureScreen('interval-editor-pyramid');
  await plans.press(t('plans.editor.pyramidApply'));
  await page.getByRole('button', { name: t('common.actions.rename') }).scrollIntoViewIfNeeded();
  await captureScreen('interval-editor-list');
  const secondInterval = page.getByRole('button', {
    name: t('plans.editor.interval', { number: 2 }),
  });
  await secondInterval.click();
  await secondInterval.evaluate(row => row.scrollIntoView());
  await captureScreen('interval-editor-interval');
  await plans.press(t('common.actions.share'));
  await captureScreen('plan-share');
  await plans.press(t('common.actions.close'));
  await plans.press(t('common.actions.back'));
  await captureScreen('interval-editor-discard');
});

test('the ghost editor and starting an exercise', async ({
  app,
  page,
  plans,
  t,
  captureScreen,
}) => {
  await app.launch();
  await plans.openNewPlan('ghost');
  await captureScreen('ghost-editor');
  await plans.enterValue(t('common.metrics.distance'), '42195');
  await captureScreen('ghost-editor-marathon');
  await plans.press(t('common.actions.start'));
  await page.getByText(t('connect.nearby')).waitFor();
  await plans.press(t('common.actions.back'));
  await captureScreen('start-not-connected');

  await app.simulator.update({ commandMode: 'reject' });
  await plans.press(t('plans.start.connect'));
  await plans.chooseMonitor();
  await page.getByText(t('plans.start.failures.rejected.title')).waitFor();
  await captureScreen('start-rejected');

  await app.setTimeScale(0);
  await app.simulator.update({ commandMode: 'ignore' });
  await plans.press(t('common.actions.retry'));
  await captureScreen('start-sending');
  await app.advance(30);
  await captureScreen('start-timeout');

  await plans.press(t('common.actions.retry'));
  // The link must drop after sending has begun; before, the screen reports no connection.
  await page.getByRole('progressbar').waitFor();
  await waitForStableLayout(page);
  await app.simulator.update({ isLinkUp: false });
  await app.advance(2);
  await page.getByText(t('plans.start.failures.linkLost.title')).waitFor();
  await captureScreen('start-link-lost');

  await app.simulator.update({ isLinkUp: true, commandMode: 'accept' });
  await app.simulator.startRowing();
  await app.advance(15);
  await plans.press(t('common.actions.retry'));
  await page.getByText(t('plans.start.running')).waitFor();
  await captureScreen('start-workout-running');
});

test('the programme', async ({ app, plans, t, captureScreen }) => {
  await app.launch({ workouts: [buildDetail({ totalTimeTenths: 4324 })] });
  await plans.openTile('programme');
  await captureScreen('programme-choice');
  await plans.chooseProgramme('faster2000');
  await captureScreen('programme-start');
  await plans.press(t('common.actions.more'));
  await captureScreen('programme-menu');
  await plans.press(t('programme.paces.remove'));
  await plans.selectOption(t('programme.week', { number: 4 }));
  await captureScreen('programme-without-targets');
  await plans.press(t('programme.paces.time'));
  await plans.press(t('common.actions.done'));

  const reopenWithDoneSessions = async (doneCount: number): Promise<void> => {
    await plans.storeDoneSessions('faster2000', doneCount);
    await app.restart();
    await plans.openTile('programme');
  };
  await reopenWithDoneSessions(9);
  await captureScreen('programme');
  await plans.press(t('programme.open'));
  await captureScreen('programme-session');
  await reopenWithDoneSessions(Infinity);
  await captureScreen('programme-complete');
});

test('the programme in demo mode, and its restart', async ({
  app,
  page,
  plans,
  t,
  captureScreen,
}) => {
  await app.launch();
  await plans.openTile('programme');
  await plans.chooseProgramme('beginner');
  await plans.press(t('common.actions.more'));
  await plans.press(t('programme.restart'));
  await captureScreen('programme-restart');
  await plans.press(t('common.actions.cancel'));

  await plans.press(t('programme.open'));
  await plans.press(t('common.actions.start'));
  await plans.chooseDemo();
  await page.getByRole('tablist').waitFor();
  await app.advance(20);
  await plans.press(t('live.end'));
  await plans.press(t('live.endDialog.confirm'));
  await page.getByRole('tablist').waitFor({ state: 'hidden' });
  await plans.press(t('common.actions.back'));
  await plans.openTile('programme');
  await page.getByText(t('programme.demo')).waitFor();
  await captureScreen('programme-demo');
});

test('a plan of 51 steps', async ({ app, plans, t, captureScreen }) => {
  await app.launch();
  await plans.openNewPlan('intervals');
  await plans.toggleSwitch(t('common.roles.warmup'));
  await plans.enterValue(t('plans.editor.repeats'), '49');
  await plans.toggleSwitch(t('common.roles.warmup'));
  await captureScreen('interval-editor-too-long');
});
