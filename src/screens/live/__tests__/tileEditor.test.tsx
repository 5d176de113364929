import { act, screen, userEvent } from '@testing-library/react-native';
import { DEFAULT_LAYOUTS, MAX_TILE_COUNTS, removeTile } from '../../../domain/layouts';
import { pressControl, renderLive } from './renderLive';

async function openTileEditor(label: string) {
  const { stores } = await renderLive();
  await pressControl('button', 'More actions');
  await pressControl('button', label);
  return () => stores.layouts.getState().layouts.tiles.essentials;
}

test('choosing a metric changes the tile', async () => {
  const getTiles = await openTileEditor('Interval time');

  await pressControl('radio', 'Speed');

  expect(getTiles()[3]).toEqual({ metric: 'speed', size: 'small' });
});

test('choosing a size resizes the tile', async () => {
  const getTiles = await openTileEditor('Interval time');

  await pressControl('radio', 'Large');

  expect(getTiles()[3]).toEqual({ metric: 'intervalTime', size: 'large' });
});

test('the editor follows a tile that moves', async () => {
  const getTiles = await openTileEditor('Interval time');

  await pressControl('button', 'Move earlier');
  await pressControl('button', 'Move earlier');

  expect(getTiles()[1].metric).toBe('intervalTime');
});

test('Remove removes the last tile of a page', async () => {
  const getTiles = await openTileEditor('Interval metres');

  await pressControl('button', 'Remove');

  expect(getTiles()).toEqual(DEFAULT_LAYOUTS.tiles.essentials.slice(0, -1));
});

test('a full page explains why no tile can be added', async () => {
  const { stores } = await renderLive();
  const essentials = new Array(MAX_TILE_COUNTS.essentials).fill({ metric: 'time', size: 'small' });
  await act(() =>
    stores.layouts.replaceLayouts({
      ...DEFAULT_LAYOUTS,
      tiles: { ...DEFAULT_LAYOUTS.tiles, essentials },
    }),
  );

  await pressControl('button', 'Add tile');

  expect(screen.getByText('This page is full. Remove a tile first.')).toBeOnTheScreen();
});

test('a group of All data can be renamed', async () => {
  await renderLive();
  await pressControl('tab', 'All data');

  await pressControl('button', 'Rename Effort');
  await userEvent.paste(screen.getByLabelText('Group name'), 'Engine');
  await pressControl('button', 'Save');

  expect(screen.getByRole('button', { name: 'Rename Engine' })).toBeOnTheScreen();
});

test('Reset page restores the tiles after a confirmation', async () => {
  const { stores } = await renderLive();
  await act(() => stores.layouts.replaceLayouts(removeTile(DEFAULT_LAYOUTS, 'essentials', 0)));

  await pressControl('button', 'More actions');
  await pressControl('button', 'Reset page');
  await pressControl('button', 'Reset page');

  expect(stores.layouts.getState().layouts).toEqual(DEFAULT_LAYOUTS);
});

test('a layout that cannot be stored is reported', async () => {
  const { services } = await renderLive();
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('Disk full'));

  await pressControl('button', 'Add tile');
  await pressControl('button', 'Add tile');

  expect(await screen.findByText('That could not be saved. Try again.')).toBeOnTheScreen();
});

test('the chosen split length reaches the recorder', async () => {
  const { stores } = await renderLive();
  const setSplitStep = jest.spyOn(stores.live, 'setSplitStep');
  await pressControl('tab', 'Intervals');

  await pressControl('button', 'Every 500 m');
  await pressControl('radio', 'Time');

  expect(setSplitStep).toHaveBeenLastCalledWith({ type: 'time', value: 120 });
});
