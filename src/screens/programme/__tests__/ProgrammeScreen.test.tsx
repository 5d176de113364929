import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildDetail } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { enterDigits, pressButton } from '../../../../test/userActions';
import { listPlans } from '../../../db/plans';
import type { WorkoutDetail } from '../../../domain/workout';

async function enrolInFaster2000(workouts: WorkoutDetail[] = []) {
  const app = await renderApp({ route: { name: 'Programme' }, workouts });
  const card = await screen.findByLabelText('A faster 2,000 m');
  await fireEvent.press(within(card).getByRole('button', { name: 'Choose this programme' }));
  await screen.findByText('Week 1 of 8');
  return app;
}

it("sets the paces from the athlete's best 2000 m", async () => {
  await enrolInFaster2000([buildDetail({ totalTimeTenths: 4324 })]);
  expect(await screen.findByText('Paces set from your best, 7:12.4')).toBeOnTheScreen();
});

it('shows no target without a 2000 m time', async () => {
  await enrolInFaster2000();
  expect(screen.queryByText(/\/500 m/)).toBeNull();
});

it('derives the targets from a typed time', async () => {
  await enrolInFaster2000();
  await pressButton('Your 2,000 m time');
  await enterDigits('8000');
  expect(await screen.findByText('Threshold · 2:09.6 /500 m')).toBeOnTheScreen();
});

it('shows the edits to a session after they are saved', async () => {
  await enrolInFaster2000();
  await pressButton('Open');
  await pressButton('Increase Repeats');
  await pressButton('Save');
  expect(
    await within(await screen.findByLabelText('Up next')).findByText('3 × 15 min'),
  ).toBeOnTheScreen();
});

it('keeps one plan for a session that is saved twice', async () => {
  const { stores } = await enrolInFaster2000();
  await pressButton('Open');
  await pressButton('Save');
  await pressButton('Open');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Open' });
  expect(await listPlans(stores.database)).toHaveLength(1);
});

it('returns from the choice of programmes to the current one with Back', async () => {
  await enrolInFaster2000();
  await pressButton('More actions');
  await pressButton('Change programme');
  await pressButton('Back');
  expect(await screen.findByText('Week 1 of 8')).toBeOnTheScreen();
});

it('lists the sessions of the selected week', async () => {
  await enrolInFaster2000();
  await fireEvent.press(screen.getByRole('radio', { name: 'Week 4' }));
  expect(screen.getByText('4 × 250 m')).toBeOnTheScreen();
});
