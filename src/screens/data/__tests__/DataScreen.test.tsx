import { fireEvent, screen } from '@testing-library/react-native';
import { buildDetail } from '../../../../test/builders';
import { createFakeFileAccess } from '../../../../test/fakes/fakeFileAccess';
import { FileTestPhone } from '../../../../test/harnesses/FileTestPhone';
import { renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/userActions';
import { DEFAULT_LAYOUTS } from '../../../domain/layouts';
import { DEFAULT_SETTINGS } from '../../../domain/settings';

const PREFERENCES = {
  settings: { ...DEFAULT_SETTINGS, maxHr: 182 },
  layouts: { ...DEFAULT_LAYOUTS, groupNames: { effort: 'Power' } },
};

async function previewRestore() {
  const backup = await (await FileTestPhone.create([buildDetail()])).saveBackup(PREFERENCES);
  const fileAccess = createFakeFileAccess({ 'backup.jsonl': backup });
  const { stores } = await renderApp({ route: { name: 'Data' }, services: { fileAccess } });
  await pressButton(/^Restore a backup/);
  await screen.findByRole('switch');
  return stores;
}

it('a backup has the current settings', async () => {
  const fileAccess = createFakeFileAccess();
  const { stores } = await renderApp({ route: { name: 'Data' }, services: { fileAccess } });
  await stores.settings.update({ maxHr: 177 });

  await pressButton(/^Save a backup/);

  await screen.findByText('File exported');
  expect(fileAccess.sharedFiles.get('splitline-backup-2026-07-15.jsonl')).toContain('"maxHr":177');
});

it('a restore replaces the settings and layouts', async () => {
  const { settings, layouts } = await previewRestore();

  await pressButton('Restore');

  await screen.findByText('Backup restored');
  expect({ settings: settings.getState(), layouts: layouts.getState().layouts }).toEqual(
    PREFERENCES,
  );
});

it('a restore keeps the settings when the user turns that off', async () => {
  const { settings } = await previewRestore();

  await fireEvent.press(screen.getByRole('switch'));
  await pressButton('Restore');

  await screen.findByText('Backup restored');
  expect(settings.getState()).toEqual(DEFAULT_SETTINGS);
});

it('a restore that cannot write says that it did not finish', async () => {
  const { database } = await previewRestore();
  jest.spyOn(database, 'executeBatch').mockRejectedValue(new Error('database or disk is full'));

  await pressButton('Restore');

  expect(await screen.findByText('The restore did not finish')).toBeOnTheScreen();
});

it('a failed backup is retried from its sheet', async () => {
  const fileAccess = createFakeFileAccess();
  jest.spyOn(fileAccess, 'shareFile').mockRejectedValueOnce(new Error('No space left on device'));
  await renderApp({ route: { name: 'Data' }, services: { fileAccess } });
  await pressButton(/^Save a backup/);

  await pressButton('Try again');

  await screen.findByText('File exported');
  expect([...fileAccess.sharedFiles.keys()]).toEqual(['splitline-backup-2026-07-15.jsonl']);
});
