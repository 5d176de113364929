import { fireEvent, screen } from '@testing-library/react-native';
import { buildDetail } from '../../../../test/builders';
import { createFakeFileAccess } from '../../../../test/fakes/fakeFileAccess';
import { buildSeasonCsv, buildStrokeCsv } from '../../../../test/fileBuilders';
import { renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/userActions';
import { listWorkouts } from '../../../db/workouts';
import type { WorkoutDetail } from '../../../domain/workout';

async function chooseFile(content: string, workouts: WorkoutDetail[] = []) {
  const fileAccess = createFakeFileAccess({ 'file.csv': content });
  const { stores } = await renderApp({
    route: { name: 'Import' },
    services: { fileAccess },
    workouts,
  });
  await pressButton('Choose files');
  return stores.database;
}

it('names the skipped rows', async () => {
  await chooseFile(buildSeasonCsv([{}, { Type: 'On Water' }, { Type: 'MultiErg' }]));

  expect(await screen.findByText(/not a rower, ski trainer or bike: row 3, 4$/)).toBeOnTheScreen();
});

it('stores a stroke file with the chosen day and machine', async () => {
  const database = await chooseFile(buildStrokeCsv([{ seconds: 120, metres: 500 }]));

  await fireEvent.press(await screen.findByRole('radio', { name: 'Ski' }));
  await pressButton('Choose a date');
  await fireEvent.press(screen.getByRole('radio', { name: /\b3 Jul 2026/ }));
  await pressButton('Import');

  await screen.findByText('Import finished');
  expect(await listWorkouts(database, { limit: 2 })).toMatchObject([
    { machineType: 'ski', startedAt: '2026-07-03T00:00:00.000Z', hasTimeOfDay: false },
  ]);
});

it('answers all ambiguous matches of a file at once', async () => {
  const dates = ['2024-04-20', '2024-04-30'];
  const workouts = dates.map(date =>
    buildDetail({ startedAt: `${date}T09:00:00.000Z`, distanceM: 5000, totalTimeTenths: 12_483 }),
  );
  await chooseFile(buildSeasonCsv(dates.map(date => ({ Date: date }))), workouts);

  await pressButton('Yes to all');

  expect(screen.getByText('Nothing new to import')).toBeOnTheScreen();
});

it('says that a file was not saved when the write fails', async () => {
  const database = await chooseFile(buildSeasonCsv([{}]));
  jest.spyOn(database, 'executeBatch').mockRejectedValue(new Error('database or disk is full'));

  await pressButton('Import');

  expect(await screen.findByText(/^Not saved\./)).toBeOnTheScreen();
});

it('lists the supported formats when no file can be read', async () => {
  await chooseFile('Buy chalk');

  await screen.findByText('Nothing new to import');
  expect(screen.getByText('Season CSV')).toBeOnTheScreen();
});
