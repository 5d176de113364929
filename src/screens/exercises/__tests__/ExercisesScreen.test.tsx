import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildIntervalPlan } from '../../../../test/planBuilders';
import { renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/userActions';
import { savePlan } from '../../../db/plans';

const route = { name: 'Exercises' } as const;

async function renderWithSavedPlan() {
  const app = await renderApp({ route });
  const plan = { id: 'plan-1', content: buildIntervalPlan({ name: 'Tuesday' }) };
  await act(() => savePlan(app.stores.database, plan, '2026-07-15T08:00:00.000Z'));
  return app;
}

async function openPlanMenu() {
  const app = await renderWithSavedPlan();
  await pressButton('More actions for Tuesday');
  return app;
}

it('offers starter races on the empty Ghost race tab', async () => {
  await renderApp({ route });
  await fireEvent.press(await screen.findByRole('radio', { name: 'Ghost race' }));
  expect(screen.getByRole('button', { name: 'Start 2,000 m in 8:00.0' })).toBeOnTheScreen();
});

it('still offers the starter plans once a plan is saved', async () => {
  await renderWithSavedPlan();
  await screen.findByText('Tuesday');
  expect(screen.getByRole('button', { name: 'Start 10 × 1 min' })).toBeOnTheScreen();
});

it('opens a starter plan in the editor', async () => {
  await renderApp({ route });
  await pressButton(/^10 × 1 min/);
  expect(await screen.findByRole('button', { name: 'Repeats: 10' })).toBeOnTheScreen();
});

it('lists a duplicate under a name of its own', async () => {
  await openPlanMenu();
  await pressButton('Duplicate');
  expect(await screen.findByText('Tuesday (copy)')).toBeOnTheScreen();
});

it('returns to the empty state once a deletion is confirmed', async () => {
  await openPlanMenu();
  await pressButton('Delete');
  await screen.findByText('Delete Tuesday?');
  await pressButton('Delete');
  expect(await screen.findByText('No interval plans yet')).toBeOnTheScreen();
});

it('keeps its sheet open until the share sheet has closed', async () => {
  const { services } = await openPlanMenu();
  let closeShareSheet: () => void;
  jest
    .mocked(services.fileAccess.shareText)
    .mockReturnValue(new Promise(resolve => (closeShareSheet = () => resolve('shared'))));
  await pressButton('Share');
  await pressButton('Share as text');
  expect(screen.getByText('Share as text')).toBeOnTheScreen();

  await act(async () => closeShareSheet());
  expect(screen.queryByText('Share as text')).toBeNull();
});

it('shows an error when sharing fails', async () => {
  const { services } = await openPlanMenu();
  jest.mocked(services.fileAccess.shareText).mockRejectedValue(new Error('No activity'));
  await pressButton('Share');
  await pressButton('Share as text');
  expect(await screen.findByText('The plan could not be shared. Try again.')).toBeOnTheScreen();
});

it('opens a new plan from the empty state', async () => {
  await renderApp({ route });
  await pressButton(/^No interval plans yet/);
  expect(await screen.findByRole('button', { name: 'Repeats: 4' })).toBeOnTheScreen();
});
