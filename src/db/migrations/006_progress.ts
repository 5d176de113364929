export const progressMigration: string[] = [];
