import type { MachineType } from '../domain/workout';
import type { SqlDatabase, SqlStatement } from './SqlDatabase';

interface SavedMonitor {
  id: string;
  name: string;
  machineType: MachineType | null;
  dragFactor: number | null;
  lastConnectedAt: string;
}

const DELETE_MONITORS: SqlStatement = { sql: 'DELETE FROM monitors' };

export async function getLastMonitor(database: SqlDatabase): Promise<SavedMonitor | null> {
  const [monitor] = await database.executeQuery<SavedMonitor>(
    `SELECT id, name, machine_type AS machineType, drag_factor AS dragFactor,
      last_connected_at AS lastConnectedAt FROM monitors`,
  );
  return monitor ?? null;
}

/** Replaces the saved monitor; only the last one is kept. */
export function saveLastMonitor(database: SqlDatabase, monitor: SavedMonitor): Promise<void> {
  const { id, name, machineType, dragFactor, lastConnectedAt } = monitor;
  return database.executeBatch([
    DELETE_MONITORS,
    {
      sql: `INSERT INTO monitors (id, name, machine_type, drag_factor, last_connected_at)
        VALUES (?, ?, ?, ?, ?)`,
      params: [id, name, machineType, dragFactor, lastConnectedAt],
    },
  ]);
}

export function deleteLastMonitor(database: SqlDatabase): Promise<void> {
  return database.executeBatch([DELETE_MONITORS]);
}
