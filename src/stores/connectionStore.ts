import type { StoreDependencies } from './StoreDependencies';

export interface ConnectionStore {
  dispose(): void;
}

export async function createConnectionStore(
  _dependencies: StoreDependencies,
): Promise<ConnectionStore> {
  return { dispose: () => undefined };
}
