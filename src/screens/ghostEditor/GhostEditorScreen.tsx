import type { ReactElement } from 'react';
import { DEFAULT_GHOST_PLAN } from '../../data/starterPlans';
import type { ScreenProps } from '../../navigation/routes';
import { PlanLoader } from '../shared/planEditing/PlanLoader';
import { GhostEditor } from './GhostEditor';

export function GhostEditorScreen({ route }: ScreenProps<'GhostEditor'>): ReactElement {
  return (
    <PlanLoader source={route.params} defaultContent={DEFAULT_GHOST_PLAN}>
      {plan => <GhostEditor key={plan.id} initialPlan={plan} />}
    </PlanLoader>
  );
}
