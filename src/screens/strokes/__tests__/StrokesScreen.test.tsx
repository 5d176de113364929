import { screen } from '@testing-library/react-native';
import { buildDetail, buildSample } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import type { Sample } from '../../../domain/workout';

function renderStrokes(samples: Partial<Sample>[]) {
  const detail = { ...buildDetail(), samples: samples.map(sample => buildSample(sample)) };
  return renderApp({
    route: { name: 'Strokes', params: { workoutId: detail.workout.id } },
    workouts: [detail],
  });
}

it('has a row for each stroke and none for a status sample', async () => {
  await renderStrokes([
    { elapsedTenths: 10 },
    { elapsedTenths: 25, distanceDm: 98, isStroke: true, hr: 120 },
  ]);
  const rows = await screen.findAllByRole('row');
  expect(rows.map(row => row.props['aria-label'])).toEqual([
    'Number 1, Time 0:02, Distance 9, Pace 2:00.0, Power 203, Stroke rate 24, Heart rate 120',
  ]);
});

it('labels a stroke taken during a rest', async () => {
  await renderStrokes([{ isStroke: true, isRest: true }]);
  expect(await screen.findByRole('row', { name: /Rest$/ })).toBeOnTheScreen();
});

it('says so when the workout has no strokes', async () => {
  await renderStrokes([{}]);
  expect(await screen.findByText('No strokes were recorded')).toBeOnTheScreen();
});
