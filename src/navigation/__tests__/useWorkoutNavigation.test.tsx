import { act, screen, userEvent } from '@testing-library/react-native';
import { buildDetail } from '../../../test/builders';
import { renderApp, type RenderAppOptions } from '../../../test/renderApp';
import type { LiveState } from '../../services/recording/LiveState';

const FINISHED = buildDetail({ name: 'Morning row' });
const FINISH = { finishedWorkoutId: FINISHED.workout.id };
const SUMMARY = { name: 'Summary', params: { workoutId: FINISHED.workout.id } } as const;

async function publishOnScreen(route: RenderAppOptions['route'], changes: Partial<LiveState>) {
  const { stores } = await renderApp({ route, workouts: [FINISHED] });
  await act(() => stores.live.setState(changes));
}

async function leaveSummary() {
  await screen.findByRole('heading', { name: 'Morning row' });
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
}

test('a finished workout replaces Live with Summary, above Home', async () => {
  await publishOnScreen({ name: 'Live' }, FINISH);

  await leaveSummary();

  expect(screen.getByRole('button', { name: /^Exercises/ })).toBeOnTheScreen();
});

test('a workout that finishes keeps another open screen beneath Summary', async () => {
  await publishOnScreen({ name: 'HeartRateSettings' }, FINISH);

  await leaveSummary();

  expect(screen.getByRole('heading', { name: 'Heart rate' })).toBeOnTheScreen();
});

test('a workout that starts on Home opens Live', async () => {
  await publishOnScreen(undefined, { phase: 'work', workoutId: 'next' });

  expect(await screen.findByRole('tab', { name: 'Essentials' })).toBeOnTheScreen();
});

test('a workout that starts on the Summary of another opens Live', async () => {
  await publishOnScreen(SUMMARY, { phase: 'work', workoutId: 'next' });

  expect(await screen.findByRole('tab', { name: 'Essentials' })).toBeOnTheScreen();
});

test('a reopened workout leaves its own Summary in front', async () => {
  await publishOnScreen(SUMMARY, { phase: 'work', workoutId: FINISHED.workout.id });

  expect(await screen.findByRole('heading', { name: 'Morning row' })).toBeOnTheScreen();
});

test('a workout that starts leaves any other screen in front', async () => {
  await publishOnScreen({ name: 'HeartRateSettings' }, { phase: 'work', workoutId: 'next' });

  expect(screen.getByRole('heading', { name: 'Heart rate' })).toBeOnTheScreen();
});

test('Live stays in front when the next workout has already started', async () => {
  await publishOnScreen({ name: 'Live' }, { ...FINISH, phase: 'work', workoutId: 'next' });

  expect(screen.getByRole('button', { name: 'End' })).toBeOnTheScreen();
});

test('a workout that was being recorded when the app stopped opens in Summary', async () => {
  await renderApp({ workouts: [buildDetail({ name: 'Morning row', state: 'recording' })] });

  expect(await screen.findByRole('heading', { name: 'Morning row' })).toBeOnTheScreen();
});
