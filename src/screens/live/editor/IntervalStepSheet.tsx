import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, SegmentedControl, Sheet, Stepper } from '../../../components';
import type { Goal } from '../../../domain/exercise';
import { INTERVAL_STEP_RANGES } from '../../../domain/layouts';
import { useLayouts, useSaveLayouts } from '../useLayouts';

interface IntervalStepSheetProps {
  onClose(): void;
}

const STEP_TYPES = ['distance', 'time'] as const;
const INITIAL_VALUES = { distance: 500, time: 120 };

export function IntervalStepSheet({ onClose }: IntervalStepSheetProps): ReactElement {
  const { t } = useTranslation();
  const layouts = useLayouts();
  const saveLayouts = useSaveLayouts();
  const { type, value } = layouts.intervalStep;
  const range = INTERVAL_STEP_RANGES[type];

  function saveStep(intervalStep: Goal): void {
    saveLayouts({ ...layouts, intervalStep });
  }

  return (
    <Sheet
      isVisible
      title={t('live.splits.stepTitle')}
      onClose={onClose}
      footer={<Button label={t('common.actions.done')} onPress={onClose} />}
    >
      <SegmentedControl
        isRaised
        label={t('live.splits.stepTitle')}
        options={STEP_TYPES.map(option => ({
          value: option,
          label: t(`common.metrics.${option}`),
        }))}
        value={type}
        onChange={nextType =>
          saveStep({ type: nextType, value: nextType === type ? value : INITIAL_VALUES[nextType] })
        }
      />
      <Stepper
        {...range}
        label={t(`common.metrics.${type}`)}
        kind={type === 'time' ? 'seconds' : 'integer'}
        unit={type === 'time' ? undefined : t('common.units.m')}
        step={range.min}
        value={value}
        onChange={nextValue => saveStep({ type, value: nextValue })}
      />
    </Sheet>
  );
}
