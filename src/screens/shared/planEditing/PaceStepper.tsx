import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stepper } from '../../../components';
import { PLAN_LIMITS } from '../../../domain/planLimits';
import { useFormat } from '../../../i18n/format';
import { useLimitText } from '../plans/useLimitText';
import { usePlanMachineType } from '../plans/usePlanMachineType';

interface PaceStepperProps {
  pace500Tenths: number;
  /** The value has a fraction if the user's pace unit is not 500 m. */
  onChange(pace500Tenths: number): void;
}

/** Edits a pace per 500 m in the user's pace unit, a second at a time. */
export function PaceStepper({ pace500Tenths, onChange }: PaceStepperProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const machineType = usePlanMachineType();
  const { formatLimit } = useLimitText();
  const scale = format.getDisplayPaceDistanceM(machineType) / 500;
  // The caller rounds a new pace, which can shift it off its second in another unit. Showing the
  // entry in place of the rounded value keeps the buttons moving by whole seconds.
  const [entry, setEntry] = useState(0);
  const isEntryCurrent = Math.abs(entry / scale - pace500Tenths) <= 0.5;

  function changePace(value: number): void {
    setEntry(value);
    onChange(value / scale);
  }

  return (
    <Stepper
      label={t('plans.editor.targetPace')}
      kind="tenths"
      unit={format.getPaceUnitLabel(machineType)}
      value={isEntryCurrent ? entry : Math.floor(pace500Tenths * scale)}
      min={Math.ceil(PLAN_LIMITS.pace.min * scale)}
      max={Math.floor(PLAN_LIMITS.pace.max * scale)}
      step={10}
      rangeError={formatLimit('pace')}
      onChange={changePace}
    />
  );
}
