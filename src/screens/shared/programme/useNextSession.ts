import { usePlanText } from '../plans/usePlanText';
import { useProgrammeProgress } from './useProgrammeProgress';

type NextSession =
  | { status: 'notStarted' | 'complete' }
  | { status: 'inProgress'; weekNumber: number; title: string };

/** Returns undefined until the programme has been read. */
export function useNextSession(): NextSession | undefined {
  const { formatTitle } = usePlanText();
  const { data: progress } = useProgrammeProgress();
  if (progress === undefined) {
    return undefined;
  }
  if (progress === null) {
    return { status: 'notStarted' };
  }
  if (progress.next === null) {
    return { status: 'complete' };
  }
  const { session, plan } = progress.next;
  return { status: 'inProgress', weekNumber: session.weekNumber, title: formatTitle(plan) };
}
