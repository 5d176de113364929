import { sumWork, type Plan, type PlanContent } from '../domain/plan';
import { buildInsertSessionLink, buildUpdateSessionLink } from './programme';
import type { SqlDatabase, SqlStatement, SqlValue } from './SqlDatabase';

type PlanRow = Omit<Plan, 'content'> & { contentJson: string };

async function queryPlans(
  database: SqlDatabase,
  clauses: string,
  params: SqlValue[] = [],
): Promise<Plan[]> {
  const rows = await database.executeQuery<PlanRow>(
    `SELECT id, content_json AS contentJson, created_at AS createdAt, updated_at AS updatedAt
      FROM plans ${clauses}`,
    params,
  );
  return rows.map(({ contentJson, ...row }) => ({ ...row, content: JSON.parse(contentJson) }));
}

/** Returns all plans, newest first. */
export function listPlans(database: SqlDatabase): Promise<Plan[]> {
  return queryPlans(database, 'ORDER BY created_at DESC, rowid DESC');
}

export async function getPlan(database: SqlDatabase, id: string): Promise<Plan | null> {
  const [plan] = await queryPlans(database, 'WHERE id = ?', [id]);
  return plan ?? null;
}

/** Inserts `plan`, or replaces the stored content if `replaceCondition` (SQL) holds. */
export function buildUpsertPlan(plan: Plan, replaceCondition: string = 'true'): SqlStatement {
  return {
    sql: `INSERT INTO plans (id, content_json, created_at, updated_at) VALUES (?, ?, ?, ?)
      ON CONFLICT (id) DO UPDATE
      SET content_json = excluded.content_json, updated_at = excluded.updated_at
      WHERE ${replaceCondition}`,
    params: [plan.id, JSON.stringify(plan.content), plan.createdAt, plan.updatedAt],
  };
}

export interface PlanToSave {
  id: string;
  content: PlanContent;
  /** The programme session from which a new plan was created. */
  sessionId?: string;
}

export function savePlan(
  database: SqlDatabase,
  { id, content, sessionId }: PlanToSave,
  savedAt: string,
): Promise<void> {
  const statements = [buildUpsertPlan({ id, content, createdAt: savedAt, updatedAt: savedAt })];
  if (content.type === 'intervals') {
    const { distanceM, timeSec } = sumWork(content.intervals);
    const link = { planId: id, workDistanceM: distanceM, workTimeSec: timeSec };
    if (sessionId !== undefined) {
      statements.push(buildInsertSessionLink({ ...link, sessionId }));
    }
    statements.push(buildUpdateSessionLink(link));
  }
  return database.executeBatch(statements);
}

export function deletePlan(database: SqlDatabase, id: string): Promise<void> {
  return database.executeBatch([{ sql: 'DELETE FROM plans WHERE id = ?', params: [id] }]);
}
