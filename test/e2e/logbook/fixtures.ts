import { AppDriver } from '../AppDriver';
import { test as baseTest } from '../fixtures';
import { LogbookDriver } from './LogbookDriver';
import { startLogbookServer, type LogbookServer } from './LogbookServer';
import { START_TIMEOUT_MS } from './ManagedProcess';

interface PhoneFixtures {
  /** The phone in `page`, not yet launched. */
  phone: LogbookDriver;
  /** A second, empty phone, showing Home. */
  otherPhone: LogbookDriver;
}

export const test = baseTest.extend<PhoneFixtures, { server: LogbookServer }>({
  server: [
    async ({}, provide) => {
      const server = await startLogbookServer();
      await provide(server);
      await server.dispose();
    },
    { scope: 'worker', timeout: 2 * START_TIMEOUT_MS },
  ],

  phone: ({ page, app, t, server }, provide) =>
    provide(new LogbookDriver(page, app, t, server.url)),

  otherPhone: async ({ browser, t, server }, provide) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    const phone = new LogbookDriver(page, new AppDriver(page), t, server.url);
    await phone.app.launch();
    await provide(phone);
    await context.close();
  },
});

export { expect } from '../fixtures';
