import { createMigratedDatabase } from '../../../dev/node/nodeDatabase';
import { createTestServices } from '../../../test/createTestServices';
import { startApp } from '../startApp';

describe('startApp', () => {
  it('hands the running stores to a second React tree', async () => {
    const services = await createTestServices();
    const first = await startApp(services);
    expect((await startApp(services)).stores).toBe(first.stores);
  });

  it('reports a database that will not open, and opens it on the next attempt', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const openDatabase = jest
      .fn(createMigratedDatabase)
      .mockRejectedValueOnce(new Error('unable to open database file'));
    const services = await createTestServices({ openDatabase });
    expect(await startApp(services)).toMatchObject({ status: 'failed', cause: 'storage' });
    expect(await startApp(services)).toMatchObject({ status: 'ready' });
  });

  it('reports a failure in the chosen language', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const openDatabase = () => Promise.reject(new Error('unable to open database file'));
    const services = await createTestServices({ openDatabase });
    await services.keyValueStore.setItem('settings', JSON.stringify({ locale: 'de' }));
    expect((await startApp(services)).i18n.language).toBe('de');
  });
});
