import { workoutsMigration } from './001_workouts';
import { monitorsMigration } from './002_monitors';
import { recordingMigration } from './003_recording';
import { plansMigration } from './004_plans';
import { logbookMigration } from './005_logbook';
import { progressMigration } from './006_progress';
import { restoreMigration } from './007_restore';

/** Migration n brings the schema to version n. Never edit a released one; append another. */
export const MIGRATIONS: string[][] = [
  workoutsMigration,
  monitorsMigration,
  recordingMigration,
  plansMigration,
  logbookMigration,
  progressMigration,
  restoreMigration,
];
