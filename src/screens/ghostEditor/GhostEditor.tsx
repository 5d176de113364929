import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ListCard, Stepper, TileGrid } from '../../components';
import type { PlanToSave } from '../../db/plans';
import type { GhostPlanContent } from '../../domain/plan';
import { getRaceTimeRange, PLAN_LIMITS } from '../../domain/planLimits';
import { useFormat } from '../../i18n/format';
import { getGoalStep } from '../shared/planEditing/GoalStepper';
import { GoalTile } from '../shared/planEditing/GoalTile';
import { PaceStepper } from '../shared/planEditing/PaceStepper';
import { PlanEditorFrame } from '../shared/planEditing/PlanEditorFrame';
import { usePlanDraft } from '../shared/planEditing/usePlanDraft';
import { useLimitText } from '../shared/plans/useLimitText';

interface GhostEditorProps {
  initialPlan: PlanToSave & { content: GhostPlanContent };
}

const STANDARD_DISTANCES_M = [500, 1000, 2000, 5000, 6000, 10_000, 21_097, 42_195];

export function GhostEditor({ initialPlan }: GhostEditorProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { formatLimit } = useLimitText();
  const draft = usePlanDraft<GhostPlanContent>(initialPlan);
  const { distanceM, targetTimeTenths } = draft.content;
  const pace500Tenths = (targetTimeTenths * 500) / distanceM;

  function setTarget(nextDistanceM: number, nextPace500Tenths: number): void {
    // Rounding up, less a margin for floating-point error, keeps the truncated pace as entered.
    const timeTenths = Math.ceil((nextDistanceM * nextPace500Tenths) / 500 - 1e-6);
    draft.updateContent({
      distanceM: nextDistanceM,
      targetTimeTenths: Math.min(timeTenths, getRaceTimeRange(nextDistanceM).max),
    });
  }

  return (
    <PlanEditorFrame draft={draft}>
      <TileGrid label={t('common.metrics.distance')}>
        {STANDARD_DISTANCES_M.map(standardM => (
          <GoalTile
            key={standardM}
            goal={{ type: 'distance', value: standardM }}
            label={format.formatDistance(standardM)}
            isSelected={standardM === distanceM}
            onPress={() => setTarget(standardM, pace500Tenths)}
          />
        ))}
      </TileGrid>
      <ListCard>
        <Stepper
          {...PLAN_LIMITS.raceDistance}
          label={t('common.metrics.distance')}
          unit={t('common.units.m')}
          hint={t('plans.editor.metres')}
          value={distanceM}
          step={getGoalStep({ type: 'distance', value: distanceM })}
          rangeError={formatLimit('raceDistance')}
          onChange={nextDistanceM => setTarget(nextDistanceM, pace500Tenths)}
        />
        <Stepper
          {...getRaceTimeRange(distanceM)}
          label={t('plans.editor.targetTime')}
          kind="tenths"
          value={targetTimeTenths}
          step={distanceM < 5000 ? 10 : 100}
          rangeError={formatLimit('pace')}
          onChange={timeTenths => draft.updateContent({ targetTimeTenths: timeTenths })}
        />
        <PaceStepper pace500Tenths={pace500Tenths} onChange={pace => setTarget(distanceM, pace)} />
      </ListCard>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('plans.editor.ghostTip')}
      </AppText>
    </PlanEditorFrame>
  );
}
