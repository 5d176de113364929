import type { StoreDependencies } from './StoreDependencies';

export interface LayoutsStore {}

export async function createLayoutsStore(_dependencies: StoreDependencies): Promise<LayoutsStore> {
  return {};
}
