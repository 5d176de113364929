import { test as baseTest } from './fixtures';
import { PlansDriver } from './PlansDriver';

export const test = baseTest.extend<{ plans: PlansDriver }>({
  plans: ({ page, t }, provide) => provide(new PlansDriver(page, t)),
});

export { expect } from './fixtures';
