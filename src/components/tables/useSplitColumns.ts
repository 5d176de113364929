import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { computePaceTenths } from '../../domain/pace';
import type { SplitRow } from '../../domain/splitRows';
import { TENTHS_PER_HOUR } from '../../domain/units';
import type { MachineType, Split } from '../../domain/workout';
import { MISSING_VALUE, useFormat } from '../../i18n/format';
import type { Tone } from '../../theme';
import type { Column } from './columns';

export function getTargetTone({ isTargetMet }: Split): Tone | undefined {
  if (isTargetMet === null) {
    return undefined;
  }
  return isTargetMet ? 'success' : 'danger';
}

/** The last column is heart rate if any split has a reading, and otherwise power. */
export function useSplitColumns(
  rows: readonly SplitRow[],
  machineType: MachineType,
): Column<SplitRow>[] {
  const { t } = useTranslation();
  const { formatDuration, formatNumber, formatAveragePace, getRateUnitLabel, getRateName } =
    useFormat();
  const hasHeartRate = rows.some(({ split }) => split.hr !== null);
  const hasHours = rows.some(({ split }) => split.timeTenths >= TENTHS_PER_HOUR);

  return useMemo(() => {
    function createNumberColumn(
      field: 'distanceM' | 'spm' | 'hr' | 'avgWatts',
      title: string,
      name: string,
      weight: number,
    ): Column<SplitRow> {
      return {
        id: field,
        title,
        name,
        weight,
        getText: ({ split }) => formatNumber(split[field]),
        getSortValue: ({ split }) => split[field],
      };
    }

    return [
      {
        id: 'number',
        title: '#',
        name: t('common.table.number'),
        weight: 2.8,
        getText: ({ number }) => (number === null ? MISSING_VALUE : String(number)),
        getSortValue: ({ split }) => split.index,
        getTone: ({ isInProgress }) => (isInProgress ? 'accent' : undefined),
      },
      {
        id: 'time',
        title: t('common.metrics.time'),
        weight: hasHours ? 7.6 : 6,
        getText: ({ split }) => formatDuration(split.timeTenths),
        getSortValue: ({ split }) => split.timeTenths,
        getTone: ({ split }) => (split.targetType === 'time' ? getTargetTone(split) : undefined),
      },
      {
        ...createNumberColumn('distanceM', t('common.units.m'), t('common.metrics.distance'), 6),
        getTone: ({ split }) =>
          split.targetType === 'distance' ? getTargetTone(split) : undefined,
      },
      {
        id: 'pace',
        title: t('common.metrics.pace'),
        weight: 6.4,
        getText: ({ split }) => formatAveragePace(split.timeTenths, split.distanceM, machineType),
        getSortValue: ({ split }) => computePaceTenths(split.timeTenths, split.distanceM),
        getTone: ({ split }) => getTargetTone(split),
      },
      createNumberColumn('spm', getRateUnitLabel(machineType), getRateName(machineType), 4.2),
      hasHeartRate
        ? createNumberColumn('hr', t('common.units.bpm'), t('common.metrics.heartRate'), 4.4)
        : createNumberColumn('avgWatts', t('common.units.watts'), t('common.metrics.power'), 4.4),
    ];
  }, [
    t,
    formatDuration,
    formatNumber,
    formatAveragePace,
    getRateUnitLabel,
    getRateName,
    machineType,
    hasHeartRate,
    hasHours,
  ]);
}
