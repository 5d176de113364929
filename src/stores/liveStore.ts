import type { StoreDependencies } from './StoreDependencies';
import type { ConnectionStore } from './connectionStore';

export interface LiveStore {
  dispose(): void;
}

export async function createLiveStore(
  _dependencies: StoreDependencies,
  _connection: ConnectionStore,
): Promise<LiveStore> {
  return { dispose: () => undefined };
}
