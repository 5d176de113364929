import { screen, userEvent } from '@testing-library/react-native';
import { buildSplit } from '../../../../test/builders';
import { renderComponent } from '../../../../test/renderComponent';
import { pressButton } from '../../../../test/userActions';
import type { Split } from '../../../domain/workout';
import { SplitsTable } from '../SplitsTable';

function renderTable(splits: Partial<Split>[]) {
  return renderComponent(
    <SplitsTable
      splits={splits.map((split, index) => buildSplit({ index, ...split }))}
      machineType="rower"
    />,
  );
}

function listRowNumbers() {
  return screen.getAllByRole('row').map(row => /^Number (\S+),/.exec(row.props['aria-label'])?.[1]);
}

it('sorts by a column when its title is pressed', async () => {
  await renderTable([{ timeTenths: 1210 }, { timeTenths: 1190 }, { timeTenths: 1200 }]);
  await pressButton(/Pace/);
  expect(listRowNumbers()).toEqual(['2', '3', '1']);
});

it('reverses the order on a second press, and keeps missing values last', async () => {
  await renderTable([{ hr: null }, { hr: 150 }, { hr: 170 }]);
  await pressButton(/Heart rate/);
  await pressButton(/Heart rate/);
  expect(listRowNumbers()).toEqual(['3', '2', '1']);
});

it('sorts by a column that is chosen in the sort menu', async () => {
  await renderTable([{ hr: 170 }, { hr: 150 }, { hr: 160 }]);
  await pressButton('Sort');
  await userEvent.press(screen.getByRole('radio', { name: 'Heart rate' }));
  expect(listRowNumbers()).toEqual(['2', '3', '1']);
});

it('starts a long table with its first rows', async () => {
  await renderTable(Array(17).fill({}));
  expect(listRowNumbers()).toHaveLength(8);
});

it('shows every row of a long table on request', async () => {
  await renderTable(Array(17).fill({}));
  await pressButton('Show all (17)');
  expect(listRowNumbers()).toHaveLength(17);
});

it('sorts all rows of a collapsed table', async () => {
  await renderTable([...Array(16).fill({ hr: 160 }), { hr: 120 }]);
  await pressButton(/Heart rate/);
  expect(listRowNumbers()[0]).toBe('17');
});

it('numbers only the work intervals', async () => {
  await renderTable([{ role: 'warmup' }, {}, { isRest: true }, {}, { role: 'cooldown' }]);
  expect(listRowNumbers()).toEqual(['–', '1', '2', '–']);
});

it.each([
  ['warmup', /Warm-up/],
  ['cooldown', /Cool-down/],
] as const)('labels a %s', async (role, name) => {
  await renderTable([{ role }]);
  expect(screen.getByRole('row', { name })).toBeOnTheScreen();
});

it('shows a rest with the interval before it', async () => {
  await renderTable([{}, { isRest: true, timeTenths: 600, distanceM: 12 }, {}]);
  expect(screen.getByRole('row', { name: /^Number 1,.*Rest 1:00, 12 m$/ })).toBeOnTheScreen();
});

it.each([
  [true, /Target met, Target 2:00.0/],
  [false, /Target missed, Target 2:00.0/],
])('gives the verdict when isTargetMet is %s', async (isTargetMet, name) => {
  await renderTable([{ targetType: 'time', targetValue: 1200, isTargetMet }]);
  expect(screen.getByRole('row', { name })).toBeOnTheScreen();
});
