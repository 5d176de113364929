import { screen } from '@testing-library/react-native';
import { buildSplit } from '../../../../test/builders';
import { LIVE_PAGES } from '../../../domain/layouts';
import en from '../../../i18n/locales/en.json';
import { EMPTY_METRICS, type Guidance, type LiveStep } from '../../../services/recording/LiveState';
import { pressControl, renderLive } from './renderLive';

const STEP: LiveStep = {
  role: 'work',
  workNumber: 2,
  goal: { type: 'distance', value: 500 },
  restSec: 60,
  targetPace500Tenths: 1200,
};
const RACE = { raceDistanceM: 1000, userDistanceM: 488, ghostDistanceM: 500 };

function buildGuidance(overrides: Partial<Guidance> = {}): Guidance {
  return {
    stepIndex: 1,
    step: STEP,
    nextStep: { ...STEP, workNumber: 3, targetPace500Tenths: 1180 },
    workStepCount: 4,
    progress: 0.6,
    stepTimeTenths: 740,
    stepDistanceM: 316,
    stepAvgPace500Tenths: 1186,
    isOnTarget: true,
    restRemainingTenths: null,
    lastResult: null,
    ...overrides,
  };
}

test('an interval shows its number, the rest that follows and what remains', async () => {
  await renderLive({
    guidance: buildGuidance(),
    metrics: { ...EMPTY_METRICS, remainder: { type: 'distance', value: 184 } },
  });

  expect(screen.getByLabelText('Interval 2 of 4')).toHaveTextContent(/Then 1:00 rest.*184.*to go/);
});

test('Essentials shows the time and distance of the interval, as the monitor does', async () => {
  await renderLive({
    guidance: buildGuidance(),
    metrics: { ...EMPTY_METRICS, elapsedTenths: 1930, distanceM: 816 },
  });

  expect(screen.getByLabelText(/^Interval time,/)).toHaveTextContent(/1:14/);
  expect(screen.getByLabelText(/^Interval metres,/)).toHaveTextContent(/316/);
});

test('an interval that was set up on the monitor has no total', async () => {
  await renderLive({ guidance: buildGuidance({ workStepCount: null, nextStep: null }) });

  expect(screen.getByLabelText('Interval 2')).toBeOnTheScreen();
});

test.each([
  [true, 'Target 2:00.0, On target'],
  [false, 'Target 2:00.0, Behind target'],
])('isOnTarget %s is shown as "%s"', async (isOnTarget, name) => {
  await renderLive({ guidance: buildGuidance({ isOnTarget }) });

  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
});

test('the target stays visible on a page without a pace tile', async () => {
  await renderLive({ guidance: buildGuidance() });

  await pressControl('tab', 'Charts');

  expect(screen.getByRole('img', { name: 'Target 2:00.0, On target' })).toBeOnTheScreen();
});

test('during a rest the main tile is the countdown, last result and next target', async () => {
  const lastResult = buildSplit({ timeTenths: 1213, isTargetMet: false });

  await renderLive({
    phase: 'rest',
    guidance: buildGuidance({ restRemainingTenths: 415, lastResult }),
  });

  expect(
    screen.getByLabelText('Rest, 0:42, Last interval 2:01.3, Target missed, Next target 1:58.0'),
  ).toBeOnTheScreen();
});

test('a single piece shows its progress', async () => {
  await renderLive({
    goal: { type: 'distance', value: 2000 },
    metrics: { ...EMPTY_METRICS, distanceM: 500 },
  });

  expect(screen.getByRole('progressbar', { name: '2,000 m' })).toHaveAccessibilityValue({
    now: 25,
  });
});

test.each(LIVE_PAGES)('the ghost gap is shown on the page %s', async page => {
  await renderLive({ ghost: { ...RACE, gapM: -12, gapSec: -2.88 } });

  await pressControl('tab', en.live.pages[page]);

  expect(screen.getByLabelText('Ghost race')).toHaveTextContent(/−12mBehind−2\.9s/);
});

test('beside the rest tile, the strip announces the next interval', async () => {
  await renderLive({ phase: 'rest', guidance: buildGuidance({ restRemainingTenths: 415 }) });

  expect(screen.getByLabelText('Up next')).toHaveTextContent(/Interval 3 of 4.*500 m/);
});

test('on a page without a main tile, the strip counts the rest down', async () => {
  await renderLive({
    phase: 'rest',
    guidance: buildGuidance({ restRemainingTenths: 415 }),
    metrics: { ...EMPTY_METRICS, remainder: { type: 'time', value: 415 } },
  });

  await pressControl('tab', 'Charts');

  expect(screen.getByLabelText('Rest')).toHaveTextContent(/Next: 500 m at 1:58\.0.*0:42/);
});
