import type { Enrolment, ProgrammeId, SessionLink } from '../domain/programme';
import type { SqlDatabase, SqlStatement } from './SqlDatabase';

/** The share of a session's intervals that a workout must cover; a cool-down is optional. */
const MIN_COMPLETED_SHARE = 0.9;

/** Holds for a row of `workouts` that finishes the session of a row of `session_links`. */
const FINISHES_SESSION = `workouts.plan_id = session_links.plan_id
  AND workouts.state = 'complete'
  AND (SELECT total(splits.distance_m) >= ${MIN_COMPLETED_SHARE} * session_links.work_distance_m
        AND total(splits.time_tenths) >= ${MIN_COMPLETED_SHARE} * session_links.work_time_sec * 10
      FROM splits
      WHERE splits.workout_row_id = workouts.row_id AND splits.role = 'work' AND NOT splits.is_rest)`;

/** The workout that finished a session. */
interface SessionResult {
  sessionId: string;
  workoutId: string;
}

export async function getEnrolment(database: SqlDatabase): Promise<Enrolment | null> {
  const [enrolment] = await database.executeQuery<Enrolment>(
    'SELECT programme_id AS programmeId, time_2000_tenths AS time2000Tenths FROM programme_enrolment',
  );
  return enrolment ?? null;
}

export function buildInsertEnrolment(
  { programmeId, time2000Tenths }: Enrolment,
  onConflict: 'REPLACE' | 'IGNORE',
): SqlStatement {
  return {
    sql: `INSERT OR ${onConflict} INTO programme_enrolment (id, programme_id, time_2000_tenths)
      VALUES (1, ?, ?)`,
    params: [programmeId, time2000Tenths],
  };
}

/** Each programme keeps its progress when the athlete changes to the other. */
export function saveEnrolment(database: SqlDatabase, enrolment: Enrolment): Promise<void> {
  return database.executeBatch([buildInsertEnrolment(enrolment, 'REPLACE')]);
}

/** Marks every session as not done. Their plans and workouts remain. */
export function restartProgramme(database: SqlDatabase, programmeId: ProgrammeId): Promise<void> {
  return database.executeBatch([
    { sql: 'DELETE FROM session_links WHERE session_id LIKE ?', params: [`${programmeId}-%`] },
  ]);
}

export function listSessionLinks(database: SqlDatabase): Promise<SessionLink[]> {
  return database.executeQuery<SessionLink>(
    `SELECT plan_id AS planId, session_id AS sessionId, work_distance_m AS workDistanceM,
      work_time_sec AS workTimeSec FROM session_links ORDER BY rowid`,
  );
}

export function buildInsertSessionLink(link: SessionLink): SqlStatement {
  return {
    sql: `INSERT OR IGNORE INTO session_links (plan_id, session_id, work_distance_m, work_time_sec)
      VALUES (?, ?, ?, ?)`,
    params: [link.planId, link.sessionId, link.workDistanceM, link.workTimeSec],
  };
}

/** Follows an edit of the plan until the session is done, so that a later edit cannot undo it. */
export function buildUpdateSessionLink(link: Omit<SessionLink, 'sessionId'>): SqlStatement {
  return {
    sql: `UPDATE session_links SET work_distance_m = ?, work_time_sec = ? WHERE plan_id = ?
      AND NOT EXISTS (SELECT 1 FROM workouts WHERE ${FINISHES_SESSION} AND workouts.kind <> 'demo')`,
    params: [link.workDistanceM, link.workTimeSec, link.planId],
  };
}

/** Returns the results of either the demo workouts or the real ones, oldest first. */
export function listSessionResults(
  database: SqlDatabase,
  isDemo: boolean,
): Promise<SessionResult[]> {
  return database.executeQuery<SessionResult>(
    `SELECT session_links.session_id AS sessionId, workouts.id AS workoutId
      FROM session_links JOIN workouts ON ${FINISHES_SESSION}
      WHERE (workouts.kind = 'demo') = ? ORDER BY workouts.started_at`,
    [Number(isDemo)],
  );
}
