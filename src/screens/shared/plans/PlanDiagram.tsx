import type { ReactElement } from 'react';
import { buildSteps, type PlanContent } from '../../../domain/plan';
import { GhostTrack } from './GhostTrack';
import { PlanProfile } from './PlanProfile';

interface PlanDiagramProps {
  plan: PlanContent;
  profileHeight: number;
}

/** The profile of an interval plan, or the track of a ghost race. */
export function PlanDiagram({ plan, profileHeight }: PlanDiagramProps): ReactElement {
  return plan.type === 'intervals' ? (
    <PlanProfile steps={buildSteps(plan)} height={profileHeight} />
  ) : (
    <GhostTrack target={plan} />
  );
}
