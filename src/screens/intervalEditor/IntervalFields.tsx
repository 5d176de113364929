import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, Stepper, SwitchRow } from '../../components';
import type { Interval } from '../../domain/exercise';
import { PLAN_LIMITS } from '../../domain/planLimits';
import { GoalStepper } from '../shared/planEditing/GoalStepper';
import { PaceStepper } from '../shared/planEditing/PaceStepper';
import { useLimitText } from '../shared/plans/useLimitText';
import { usePlanMachineType } from '../shared/plans/usePlanMachineType';
import { usePlanText } from '../shared/plans/usePlanText';

interface IntervalFieldsProps {
  interval: Interval;
  /** False for a last interval, whose rest is never programmed. */
  hasRest: boolean;
  onChange(interval: Interval): void;
}

/** 2:00 in the machine's own unit, which is per 1000 m on the bike. */
const DEFAULT_TARGET_PACES_500_TENTHS = { rower: 1200, ski: 1200, bike: 600 };

export function IntervalFields({ interval, hasRest, onChange }: IntervalFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatTarget } = usePlanText();
  const { formatLimit } = useLimitText();
  const machineType = usePlanMachineType();
  const pace = interval.targetPace500Tenths;
  const [paceToRestore, setPaceToRestore] = useState(DEFAULT_TARGET_PACES_500_TENTHS[machineType]);
  const targetType = interval.type === 'distance' ? 'time' : 'distance';

  function toggleTarget(isOn: boolean): void {
    setPaceToRestore(pace ?? paceToRestore);
    onChange({ ...interval, targetPace500Tenths: isOn ? paceToRestore : null });
  }

  return (
    <>
      <GoalStepper goal={interval} onChange={goal => onChange({ ...interval, ...goal })} />
      <Divider />
      {hasRest && (
        <>
          <Stepper
            {...PLAN_LIMITS.rest}
            label={t('common.roles.rest')}
            kind="seconds"
            value={interval.restSec}
            step={15}
            rangeError={formatLimit('rest')}
            onChange={restSec => onChange({ ...interval, restSec })}
          />
          <Divider />
        </>
      )}
      <SwitchRow
        label={t('plans.editor.target')}
        description={
          pace === null
            ? undefined
            : t(`plans.editor.targetHint.${targetType}`, { value: formatTarget(interval, pace) })
        }
        value={pace !== null}
        onChange={toggleTarget}
      />
      {pace !== null && (
        <>
          <Divider />
          <PaceStepper
            pace500Tenths={pace}
            onChange={nextPace =>
              onChange({ ...interval, targetPace500Tenths: Math.round(nextPace) })
            }
          />
        </>
      )}
    </>
  );
}
