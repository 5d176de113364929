import { screen } from '@testing-library/react-native';
import { buildDetail } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';

it('says that a deleted workout cannot be raced', async () => {
  await renderApp({ route: { name: 'StartExercise', params: { ghostWorkoutId: 'deleted' } } });
  expect(await screen.findByText('It is no longer in your history.')).toBeOnTheScreen();
});

it("names the monitor's limit for a workout that is too short to race", async () => {
  const detail = buildDetail({ distanceM: 99, totalTimeTenths: 240 });
  await renderApp({
    route: { name: 'StartExercise', params: { ghostWorkoutId: detail.workout.id } },
    workouts: [detail],
  });
  expect(
    await screen.findByText('The monitor takes a distance from 100 m to 999,999 m.'),
  ).toBeOnTheScreen();
});
