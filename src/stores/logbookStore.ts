import type { StoreDependencies } from './StoreDependencies';

export interface LogbookStore {
  dispose(): void;
}

export async function createLogbookStore(_dependencies: StoreDependencies): Promise<LogbookStore> {
  return { dispose: () => undefined };
}
