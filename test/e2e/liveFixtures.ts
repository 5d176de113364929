import { test as baseTest } from './fixtures';
import { LiveDriver } from './LiveDriver';

export const test = baseTest.extend<{ live: LiveDriver }>({
  live: ({ page, app, t }, provide) => provide(new LiveDriver(page, app, t)),
});

export { expect } from './fixtures';
