import { z } from 'zod';
import { layoutsSchema, type Layouts } from '../../../domain/layouts';
import { plansBackupSchema } from '../../../domain/planSchema';
import { settingsSchema, type Settings } from '../../../domain/settings';

// A backup is JSON Lines: a header, one line per workout, and a trailer that proves it is whole.

export const BACKUP_FORMAT = 'splitline-backup';
export const BACKUP_VERSION = 1;

/** The part of the header that every version has. */
export const backupSignatureSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1),
});

export const backupHeaderSchema = backupSignatureSchema.extend({
  createdAt: z.iso.datetime(),
  settings: settingsSchema,
  layouts: layoutsSchema,
  training: plansBackupSchema,
});
export type BackupHeader = z.infer<typeof backupHeaderSchema>;

export const backupTrailerSchema = z.object({ workoutCount: z.int().min(0) });
export type BackupTrailer = z.infer<typeof backupTrailerSchema>;

/** What a backup holds from outside the database. */
export interface Preferences {
  settings: Settings;
  layouts: Layouts;
}

export function isBackupHead(headText: string): boolean {
  return headText.startsWith('{') && headText.includes(`"${BACKUP_FORMAT}"`);
}
