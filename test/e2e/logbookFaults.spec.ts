import { createRandom } from '../../dev/simulator/random';
import { buildDetail } from '../builders';
import { getFaultRunCount } from '../faults/runCount';
import { expect, test as appTest } from './fixtures';
import { LogbookDriver } from './logbook/LogbookDriver';
import { startLogbookServer, type LogbookServer } from './logbook/LogbookServer';
import {
  POSTGRES_CRASH_SIGNAL,
  startPrivateServices,
  type PrivateServices,
} from './logbook/privateServices';

const COMPONENT_COUNT = 4;
/** Each round restarts one component while a new workout is on its way. */
const ROUND_COUNT = Math.max(COMPONENT_COUNT, getFaultRunCount(0));
const ROUND_TIMEOUT_MS = 120_000;
const DROP_RATE = 0.25;
const MAX_BACKOFF_SECONDS = 600;

const test = appTest.extend<{ services: PrivateServices; server: LogbookServer }>({
  services: async ({}, provide) => {
    const services = await startPrivateServices();
    await provide(services);
    await services.dispose();
  },
  server: async ({ services }, provide) => {
    const server = await startLogbookServer(services.variables);
    await provide(server);
    await server.runner.stop('SIGKILL');
  },
});

test.describe.configure({ timeout: ROUND_COUNT * ROUND_TIMEOUT_MS });

test('each workout is stored once through a lossy link and crashes of every component', async ({
  app,
  page,
  t,
  services: { postgres, redis },
  server,
}) => {
  const getRandom = createRandom(7);
  const phone = new LogbookDriver(page, app, t, server.url);
  const components = [
    { stop: () => server.runner.stop('SIGKILL'), start: () => server.runner.start() },
    { stop: () => postgres.stop(POSTGRES_CRASH_SIGNAL), start: () => postgres.start() },
    { stop: () => redis.stop('SIGKILL'), start: () => redis.start() },
    { stop: () => page.goto('about:blank'), start: () => app.restart() },
  ];
  // 2,100 samples each, which take two requests.
  const details = Array.from({ length: ROUND_COUNT }, (_, index) =>
    buildDetail({
      startedAt: new Date(Date.UTC(2026, 0, 1, index)).toISOString(),
      totalTimeTenths: 21_000,
      distanceM: 8000,
    }),
  );

  /** Skips the backoff until `isDone` holds. */
  function retryUntil(isDone: () => boolean | Promise<boolean>) {
    return expect(async () => {
      await app.advance(MAX_BACKOFF_SECONDS);
      expect(await isDone()).toBe(true);
    }).toPass({ timeout: ROUND_TIMEOUT_MS, intervals: [300] });
  }

  await app.launch();
  await phone.signIn(server.takeEmptyAccount());
  let hasUploadBegun = false;
  await page.route(`${server.url}/**`, async route => {
    const isRequestDropped = getRandom() < DROP_RATE / 2;
    const isReplyDropped = getRandom() < DROP_RATE / 2;
    hasUploadBegun ||= route.request().url().endsWith('/strokes');
    const response = isRequestDropped ? null : await route.fetch().catch(() => null);
    await (response === null || isReplyDropped ? route.abort() : route.fulfill({ response }));
  });

  for (const [index, detail] of details.entries()) {
    const component = components[index % COMPONENT_COUNT];
    hasUploadBegun = false;
    await page.evaluate(workout => window.preview.storeWorkouts([workout]), detail);
    await app.restart();
    await retryUntil(() => hasUploadBegun);
    await component.stop();
    await component.start();
  }
  await retryUntil(async () => (await phone.listSyncStates()).every(state => state === 'synced'));
  await page.unrouteAll({ behavior: 'wait' });

  expect(await phone.listRemoteDetails()).toEqual(details);
  expect(await phone.listLocalDetails()).toEqual(details);
});
