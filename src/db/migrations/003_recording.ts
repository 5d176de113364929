export const recordingMigration: string[] = [];
