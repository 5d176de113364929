export const monitorsMigration: string[] = [];
