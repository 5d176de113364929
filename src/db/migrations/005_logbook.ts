export const logbookMigration: string[] = [];
