import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureStrip, HeroCard, Label, NumberText } from '../../components';
import type { StoredEffort } from '../../db/efforts';
import { computeWatts } from '../../domain/pace';
import type { MachineType } from '../../domain/workout';
import { useFormat } from '../../i18n/format';
import { useEffortFormat } from '../shared/progress/useEffortFormat';

interface BestEffortHeroProps {
  best: StoredEffort;
  machineType: MachineType;
}

export function BestEffortHero({ best, machineType }: BestEffortHeroProps): ReactElement {
  const { t } = useTranslation();
  const { formatAveragePace, formatNumber, formatStart, getPaceUnitLabel } = useFormat();
  const { formatResult } = useEffortFormat();
  const { timeTenths, distanceM } = best;
  return (
    <HeroCard>
      <Label color="textPrimary">{`${t('progress.best')} · ${formatStart(best, 'dayMonthYear')}`}</Label>
      <NumberText value={formatResult(best)} size={52} />
      <FigureStrip
        labelColor="textPrimary"
        figures={[
          {
            label: t('common.metrics.pace'),
            value: formatAveragePace(timeTenths, distanceM, machineType),
            unit: getPaceUnitLabel(machineType),
          },
          {
            label: t('common.metrics.power'),
            value: formatNumber(computeWatts(timeTenths, distanceM, machineType)),
            unit: t('common.units.watts'),
          },
        ]}
      />
    </HeroCard>
  );
}
