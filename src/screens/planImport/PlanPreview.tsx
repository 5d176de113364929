import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { Button, ButtonRow, Screen, useToast } from '../../components';
import type { PlanContent } from '../../domain/plan';
import { PlanHero } from '../shared/plans/PlanHero';
import { usePlanActions } from '../shared/plans/usePlanActions';
import { TwoPaneScreen } from '../shared/TwoPaneScreen';
import { PlanSteps } from './PlanSteps';

interface PlanPreviewProps {
  plan: PlanContent;
  onChooseAnother(): void;
}

/** Shows a parsed plan, and saves it on request. */
export function PlanPreview({ plan, onChooseAnother }: PlanPreviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { storePlan } = usePlanActions();
  const [isSaving, setIsSaving] = useState(false);

  async function importPlan(): Promise<void> {
    setIsSaving(true);
    if (await storePlan({ id: createUuid(), content: plan })) {
      showToast(t('plans.savedToast'));
      navigation.goBack();
    } else {
      setIsSaving(false);
    }
  }

  const screenProps = {
    title: t('plans.import.title'),
    onBack: navigation.goBack,
    footer: (
      <ButtonRow>
        <Button label={t('plans.import.another')} variant="secondary" onPress={onChooseAnother} />
        <Button label={t('common.actions.save')} isBusy={isSaving} onPress={importPlan} />
      </ButtonRow>
    ),
  };
  return plan.type === 'intervals' ? (
    <TwoPaneScreen {...screenProps} overview={<PlanHero plan={plan} />}>
      <PlanSteps plan={plan} />
    </TwoPaneScreen>
  ) : (
    <Screen {...screenProps}>
      <PlanHero plan={plan} />
    </Screen>
  );
}
