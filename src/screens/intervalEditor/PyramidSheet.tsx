import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, FieldMessage, Sheet, Stepper } from '../../components';
import type { Goal, Interval } from '../../domain/exercise';
import { buildPyramid, buildSteps, convertGoal, type IntervalPlanContent } from '../../domain/plan';
import { findPlanViolation, getMaxIntervalCount } from '../../domain/planLimits';
import { useFormat } from '../../i18n/format';
import { spacing } from '../../theme';
import { GoalFields } from '../shared/planEditing/GoalFields';
import { PlanProfile } from '../shared/plans/PlanProfile';
import { useLimitText } from '../shared/plans/useLimitText';
import { useHasTwoPanes } from '../shared/TwoPaneScreen';

interface PyramidSheetProps {
  /** Its first interval gives the pyramid its type, rest and target. */
  plan: IntervalPlanContent;
  onApply(intervals: Interval[]): void;
  onClose(): void;
}

const INITIAL_FIRST_STEP: Goal = { type: 'distance', value: 250 };
const INITIAL_LEVEL_COUNT = 4;

export function PyramidSheet({ plan, onApply, onClose }: PyramidSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { formatViolation } = useLimitText();
  const hasTwoPanes = useHasTwoPanes();
  const [template] = plan.intervals;
  const [firstStep, setFirstStep] = useState(convertGoal(INITIAL_FIRST_STEP, template.type));
  const [levelCount, setLevelCount] = useState(INITIAL_LEVEL_COUNT);
  const intervals = buildPyramid({ ...template, ...firstStep }, levelCount);
  const violation = findPlanViolation({ ...plan, intervals });
  const values = intervals.map(({ type, value }) =>
    type === 'time' ? format.formatClock(value * 10) : format.formatNumber(value),
  );

  const footer = (
    <>
      {violation && <FieldMessage error={formatViolation(violation)} align="center" />}
      <Button
        label={t('plans.editor.pyramidApply')}
        isDisabled={violation !== null}
        onPress={() => onApply(intervals)}
      />
    </>
  );
  return (
    <Sheet isVisible title={t('plans.editor.pyramid')} onClose={onClose} footer={footer}>
      <View style={[styles.stack, hasTwoPanes && styles.row]}>
        <View style={[styles.stack, hasTwoPanes && styles.column]}>
          <PlanProfile steps={buildSteps({ ...plan, intervals, warmup: null, cooldown: null })} />
          <AppText variant="caption" color="textSecondary" align="center">
            {values.join(' – ')}
          </AppText>
        </View>
        <View style={[styles.stack, hasTwoPanes && styles.column]}>
          <GoalFields
            goal={firstStep}
            label={t('plans.editor.pyramidStep')}
            onChange={setFirstStep}
          />
          <Stepper
            label={t('plans.editor.pyramidLevels')}
            value={levelCount}
            min={2}
            max={Math.ceil(getMaxIntervalCount(plan) / 2)}
            onChange={setLevelCount}
          />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  column: { flex: 1 },
});
