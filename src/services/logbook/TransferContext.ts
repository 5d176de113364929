import type { SqlDatabase } from '../../db/SqlDatabase';
import type { Session } from './session';

export interface TransferContext {
  database: SqlDatabase;
  session: Session;
  isOnline(): boolean;
  /** Called after each workout that was transferred. */
  onProgress(): void;
}
