import type { IntervalPlanContent } from '../domain/plan';
import {
  buildSessionPlan,
  findNextSessionIndex,
  type Programme,
  type ProgrammeSession,
} from '../domain/programme';
import type { Workout } from '../domain/workout';
import { listPlans } from './plans';
import { listSessionLinks, listSessionResults } from './programme';
import type { SqlDatabase } from './SqlDatabase';
import { queryWorkouts } from './workouts';

export interface SessionProgress {
  session: ProgrammeSession;
  /** The athlete's saved plan for the session if there is one, or else the programme's. */
  plan: IntervalPlanContent;
  planId: string | null;
  /** The first workout that finished the session. */
  workout: Workout | null;
}

export interface ProgrammeProgress {
  programme: Programme;
  time2000Tenths: number | null;
  sessions: SessionProgress[];
  /** Null once the final session is done. */
  next: SessionProgress | null;
}

export async function getProgrammeProgress(
  database: SqlDatabase,
  programme: Programme,
  { time2000Tenths, isDemo }: { time2000Tenths: number | null; isDemo: boolean },
): Promise<ProgrammeProgress> {
  const [links, plans, results] = await Promise.all([
    listSessionLinks(database),
    listPlans(database),
    listSessionResults(database, isDemo),
  ]);
  const workouts = await queryWorkouts(database, 'WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(results.map(result => result.workoutId)),
  ]);

  const sessions = programme.sessions.map((session): SessionProgress => {
    const planIds = links.filter(link => link.sessionId === session.id).map(link => link.planId);
    const savedPlan = plans.find(plan => planIds.includes(plan.id));
    const result = results.find(({ sessionId }) => sessionId === session.id);
    return {
      session,
      plan:
        savedPlan?.content.type === 'intervals'
          ? savedPlan.content
          : buildSessionPlan(session, time2000Tenths),
      planId: savedPlan?.id ?? null,
      workout: workouts.find(workout => workout.id === result?.workoutId) ?? null,
    };
  });
  const nextIndex = findNextSessionIndex(sessions.map(({ workout }) => workout !== null));
  return {
    programme,
    time2000Tenths,
    sessions,
    next: nextIndex === null ? null : sessions[nextIndex],
  };
}
