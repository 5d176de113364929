import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, NumberText, Sheet, SwitchRow, Touchable } from '../../components';
import { DEFAULT_EASY_STEP } from '../../data/starterPlans';
import type { Goal } from '../../domain/exercise';
import { useFormat } from '../../i18n/format';
import { sizes, spacing } from '../../theme';
import { GoalFields } from '../shared/planEditing/GoalFields';

interface EasyStepRowProps {
  label: string;
  goal: Goal | null;
  onChange(goal: Goal | null): void;
}

/** The warm-up or the cool-down. */
export function EasyStepRow({ label, goal, onChange }: EasyStepRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isEditing, setIsEditing] = useState(false);
  const [lastGoal, setLastGoal] = useState(goal ?? DEFAULT_EASY_STEP);
  const closeSheet = (): void => setIsEditing(false);

  function changeGoal(nextGoal: Goal): void {
    setLastGoal(nextGoal);
    onChange(nextGoal);
  }

  const valueButton = goal && (
    <Touchable
      aria-label={`${label}: ${format.formatGoal(goal)}`}
      onPress={() => setIsEditing(true)}
      style={styles.value}
    >
      {goal.type === 'time' ? (
        <NumberText value={format.formatClock(goal.value * 10)} />
      ) : (
        <NumberText value={format.formatNumber(goal.value)} unit={t('common.units.m')} />
      )}
    </Touchable>
  );

  return (
    <>
      <SwitchRow
        label={label}
        value={goal !== null}
        accessory={valueButton}
        onChange={isOn => onChange(isOn ? lastGoal : null)}
      />
      <Sheet
        isVisible={isEditing}
        title={label}
        onClose={closeSheet}
        footer={<Button label={t('common.actions.done')} onPress={closeSheet} />}
      >
        <GoalFields goal={lastGoal} onChange={changeGoal} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  value: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
});
