import type { PlansBackup } from '../domain/planSchema';
import { buildUpsertPlan, listPlans } from './plans';
import {
  buildInsertEnrolment,
  buildInsertSessionLink,
  getEnrolment,
  listSessionLinks,
} from './programme';
import type { SqlDatabase, SqlStatement } from './SqlDatabase';

export async function readPlansBackup(database: SqlDatabase): Promise<PlansBackup> {
  const [plans, enrolment, sessionLinks] = await Promise.all([
    listPlans(database),
    getEnrolment(database),
    listSessionLinks(database),
  ]);
  return { plans, enrolment, sessionLinks };
}

/**
 * Adds what the phone lacks and deletes nothing. Of two versions of a plan the later one wins; the
 * phone's choice of programme wins over the backup's. Repeating the statements changes nothing.
 */
export function buildMergePlansBackup({
  plans,
  enrolment,
  sessionLinks,
}: PlansBackup): SqlStatement[] {
  return [
    ...plans.map(plan => buildUpsertPlan(plan, 'excluded.updated_at > plans.updated_at')),
    ...(enrolment === null ? [] : [buildInsertEnrolment(enrolment, 'IGNORE')]),
    ...sessionLinks.map(buildInsertSessionLink),
  ];
}
