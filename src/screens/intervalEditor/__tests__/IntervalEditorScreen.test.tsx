import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../../test/renderApp';
import { enterDigits, pressButton } from '../../../../test/userActions';
import { listPlans } from '../../../db/plans';
import type { IntervalPlanContent } from '../../../domain/plan';
import type { Stores } from '../../../stores/createStores';

let stores: Stores;

beforeEach(async () => {
  ({ stores } = await renderApp({ route: { name: 'IntervalEditor' } }));
});

async function toggleSwitch(name: string) {
  await fireEvent.press(await screen.findByRole('switch', { name }));
}

async function saveAndReadPlan() {
  await pressButton('Save');
  await screen.findByText('Plan saved');
  const [plan] = await listPlans(stores.database);
  return plan.content as IntervalPlanContent;
}

async function saveAndReadValues() {
  return (await saveAndReadPlan()).intervals.map(interval => interval.value);
}

async function buildDefaultPyramid() {
  await pressButton('Build a pyramid');
  await pressButton('Use this pyramid');
}

it('shows the target of a distance interval as a time', async () => {
  await toggleSwitch('Target');
  await pressButton('Increase Distance');
  expect(screen.getByText('Finish in 2:12.0')).toBeOnTheScreen();
});

it('shows the target of a time interval as a distance', async () => {
  await toggleSwitch('Target');
  await fireEvent.press(screen.getByRole('radio', { name: 'Time' }));
  expect(screen.getByText('Cover 500 m')).toBeOnTheScreen();
});

it('stores a target typed per kilometre as a pace per 500 m', async () => {
  await act(() => stores.settings.update({ paceUnit: 'perKm' }));
  await toggleSwitch('Target');
  await pressButton(/^Target pace:/);
  await enterDigits('3500');
  expect((await saveAndReadPlan()).intervals[0].targetPace500Tenths).toBe(1150);
});

it.each([
  [/^Distance:/, '99', 'The monitor takes a distance from 100 m to 999,999 m.'],
  [/^Rest:/, '956', 'The monitor takes a rest from 0:00 to 9:55.'],
  [/^Repeats:/, '49', 'The monitor takes 1 to 50 steps, counting the warm-up and cool-down.'],
])('names the limit that %s %s breaks', async (field, digits, message) => {
  await pressButton(field);
  await enterDigits(digits);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('cannot start when a warm-up makes a 51st step', async () => {
  await toggleSwitch('Warm-up');
  await pressButton(/^Repeats:/);
  await enterDigits('49');
  await toggleSwitch('Warm-up');
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

it.each([
  ['Move up', [500, 250, 750, 1000, 750, 500, 250]],
  ['Move down', [250, 750, 500, 1000, 750, 500, 250]],
  ['Duplicate', [250, 500, 500, 750, 1000, 750, 500, 250]],
  ['Delete', [250, 750, 1000, 750, 500, 250]],
  ['Increase Distance', [250, 550, 750, 1000, 750, 500, 250]],
  ['Add an interval', [250, 500, 750, 1000, 750, 500, 250, 250]],
])('applies %s with the second interval of a pyramid open', async (action, expected) => {
  await buildDefaultPyramid();
  await pressButton(/^Interval 2/);
  await pressButton(action);
  expect(await saveAndReadValues()).toEqual(expected);
});

it('asks before making unequal intervals equal', async () => {
  await buildDefaultPyramid();
  await pressButton('Use equal repeats');
  expect(screen.getByText('Every interval will become the same as the first.')).toBeOnTheScreen();
});

it('keeps the edits when the user declines to discard them', async () => {
  await pressButton('Increase Repeats');
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByText('5 × 500 m')).toBeOnTheScreen();
});

it('closes when the user discards the edits', async () => {
  await pressButton('Increase Repeats');
  await pressButton('Back');
  await pressButton('Discard');
  await waitFor(() => expect(screen.queryByText('Edit intervals')).toBeNull());
});

it('closes without a question after saving', async () => {
  await pressButton('Increase Repeats');
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByText('Edit intervals')).toBeNull());
});

it('keeps the edits and says so when saving fails', async () => {
  jest.spyOn(stores.database, 'executeBatch').mockRejectedValue(new Error('Disk full'));
  await pressButton('Increase Repeats');
  await pressButton('Save');
  await screen.findByText('That could not be saved. Try again.');
  expect(screen.getByText('5 × 500 m')).toBeOnTheScreen();
});
