import type { ReactElement } from 'react';
import { DEFAULT_INTERVAL_PLAN } from '../../data/starterPlans';
import type { ScreenProps } from '../../navigation/routes';
import { PlanLoader } from '../shared/planEditing/PlanLoader';
import { IntervalEditor } from './IntervalEditor';

export function IntervalEditorScreen({ route }: ScreenProps<'IntervalEditor'>): ReactElement {
  return (
    <PlanLoader source={route.params} defaultContent={DEFAULT_INTERVAL_PLAN}>
      {plan => <IntervalEditor key={plan.id} initialPlan={plan} />}
    </PlanLoader>
  );
}
