export const plansMigration: string[] = [];
