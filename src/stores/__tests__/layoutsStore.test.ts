import { createMemoryStore } from '../../../dev/node/memoryStore';
import storedLayouts from '../../../test/fixtures/layouts-v1.json';
import { addTile, DEFAULT_LAYOUTS } from '../../domain/layouts';
import { createLayoutsStore, LAYOUTS_KEY } from '../layoutsStore';

function openStore(keyValueStore = createMemoryStore()) {
  return createLayoutsStore({ services: { keyValueStore } });
}

test('a fresh install opens Essentials with the default layouts', async () => {
  const store = await openStore();

  expect(store.getState()).toEqual({ layouts: DEFAULT_LAYOUTS, lastPage: 'essentials' });
});

test('layouts stored by version 1 open whole', async () => {
  const store = await openStore(
    createMemoryStore({ [LAYOUTS_KEY]: JSON.stringify(storedLayouts) }),
  );

  expect(store.getState().layouts).toEqual(storedLayouts);
});

test.each(['{"tiles":', 'null', '[]'])('the stored text %s yields the defaults', async text => {
  const store = await openStore(createMemoryStore({ [LAYOUTS_KEY]: text }));

  expect(store.getState().layouts).toEqual(DEFAULT_LAYOUTS);
});

test('changed layouts persist across a restart', async () => {
  const keyValueStore = createMemoryStore();
  const layouts = addTile(DEFAULT_LAYOUTS, 'custom', { metric: 'power', size: 'large' });

  await (await openStore(keyValueStore)).replaceLayouts(layouts);

  expect((await openStore(keyValueStore)).getState().layouts).toEqual(layouts);
});

test('the last page persists across a restart', async () => {
  const keyValueStore = createMemoryStore();

  await (await openStore(keyValueStore)).selectPage('charts');

  expect((await openStore(keyValueStore)).getState().lastPage).toBe('charts');
});
