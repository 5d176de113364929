import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components';
import { deletePlan, savePlan, type PlanToSave } from '../../../db/plans';
import { buildPlanExercise, type PlanContent } from '../../../domain/plan';
import { getIsoTimestamp } from '../../../services/platform/Clock';
import { useStores } from '../../../stores/StoresContext';
import { usePlanText } from './usePlanText';

interface PlanActions {
  /** Both show a failure as a toast, and resolve to whether the write succeeded. */
  storePlan(plan: PlanToSave): Promise<boolean>;
  removePlan(planId: string): Promise<boolean>;
  startPlan(planId: string | null, content: PlanContent): void;
}

export function usePlanActions(): PlanActions {
  const { t } = useTranslation();
  const { database, services } = useStores();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { formatTitle } = usePlanText();

  async function reportFailure(write: Promise<void>): Promise<boolean> {
    try {
      await write;
      return true;
    } catch {
      showToast(t('common.saveError'), 'danger');
      return false;
    }
  }

  return {
    storePlan: plan => reportFailure(savePlan(database, plan, getIsoTimestamp(services.clock))),
    removePlan: planId => reportFailure(deletePlan(database, planId)),
    startPlan: (planId, content) => {
      // A workout's splits do not tell a pyramid from other intervals, so it takes the plan's title.
      const name = content.type === 'intervals' ? formatTitle(content) : content.name;
      navigation.navigate('StartExercise', { exercise: buildPlanExercise(planId, content, name) });
    },
  };
}
