import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart } from '../../components';
import type { StoredEffort } from '../../db/efforts';
import { computePaceTenths } from '../../domain/pace';
import type { MachineType } from '../../domain/workout';
import { useFormat } from '../../i18n/format';
import { useTheme } from '../../theme';

interface EffortTrendChartProps {
  newestFirst: StoredEffort[];
  machineType: MachineType;
}

/** Plots the efforts' paces at equal spacing, oldest first. */
export function EffortTrendChart({
  newestFirst,
  machineType,
}: EffortTrendChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatClock, formatDuration, formatStart, getDisplayPaceDistanceM, getPaceUnitLabel } =
    useFormat();
  const efforts = [...newestFirst].reverse();
  const points = efforts.map(({ timeTenths, distanceM }, index) => ({
    x: index,
    y: computePaceTenths(timeTenths, distanceM, getDisplayPaceDistanceM(machineType)),
  }));
  return (
    <LineChart
      isInverted
      title={t('common.metrics.pace')}
      value={formatDuration(points[points.length - 1].y)}
      valueLabel={t('progress.newest')}
      unit={getPaceUnitLabel(machineType)}
      color={colors.accent}
      height={110}
      minSpanY={40}
      points={points}
      formatX={index => formatStart(efforts[Math.round(index)], 'dayMonthYear')}
      formatY={formatDuration}
      formatYTick={formatClock}
    />
  );
}
