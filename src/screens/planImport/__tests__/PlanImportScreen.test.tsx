import { fireEvent, screen } from '@testing-library/react-native';
import { buildInterval, buildIntervalPlan } from '../../../../test/planBuilders';
import { renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/userActions';
import { listPlans } from '../../../db/plans';
import { serializePlan } from '../../../domain/planFile';

const route = { name: 'PlanImport' } as const;

async function previewText(text: string) {
  await fireEvent.changeText(await screen.findByLabelText('Shared text'), text);
  await pressButton('Preview plan');
}

it('saves nothing while it shows the preview', async () => {
  const { stores } = await renderApp({ route });
  await previewText(serializePlan(buildIntervalPlan()));
  await screen.findByText('4 × 500 m');
  expect(await listPlans(stores.database)).toEqual([]);
});

it('names the interval and the limit of a value out of range', async () => {
  await renderApp({ route });
  const intervals = [buildInterval(), buildInterval({ restSec: 600 })];
  await previewText(serializePlan(buildIntervalPlan({ intervals })));
  expect(
    screen.getByText('Interval 2: The monitor takes a rest from 0:00 to 9:55.'),
  ).toBeOnTheScreen();
});

it('refuses a 1 GB file after reading only its beginning', async () => {
  const { services } = await renderApp({ route });
  const readBytes = jest.fn(async (_position: number, length: number) => new Uint8Array(length));
  jest
    .mocked(services.fileAccess.pickFiles)
    .mockResolvedValue([{ name: 'film.mp4', sizeBytes: 1e9, readBytes }]);
  await pressButton('Choose a file');
  await screen.findByText('This is larger than 64 kB, so it cannot be a plan.');
  expect(readBytes.mock.calls).toEqual([[0, 64_001]]);
});

it('shows an error when the file cannot be opened', async () => {
  const { services } = await renderApp({ route });
  jest.mocked(services.fileAccess.pickFiles).mockRejectedValue(new Error('EACCES'));
  await pressButton('Choose a file');
  expect(await screen.findByText('The file could not be opened. Try again.')).toBeOnTheScreen();
});

it('disables Save while the plan is written', async () => {
  const { stores } = await renderApp({ route });
  await previewText(serializePlan(buildIntervalPlan()));
  jest.spyOn(stores.database, 'executeBatch').mockReturnValue(new Promise(() => {}));
  await pressButton('Save');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
