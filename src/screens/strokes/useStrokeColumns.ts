import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Column } from '../../components';
import type { MachineType, Sample } from '../../domain/workout';
import { useFormat } from '../../i18n/format';

export interface Stroke {
  /** From 1. */
  number: number;
  sample: Sample;
}

/** Each column is as wide as its text in the last stroke needs; heart rate is left out if absent. */
export function useStrokeColumns(
  strokes: readonly Stroke[],
  machineType: MachineType,
): Column<Stroke>[] {
  const { t } = useTranslation();
  const format = useFormat();

  return useMemo(() => {
    function createColumn(
      id: string,
      [title, name]: string[],
      minWeight: number,
      getSortValue: (stroke: Stroke) => number | null,
      formatValue: (value: number | null) => string = format.formatNumber,
    ): Column<Stroke> {
      const getText = (stroke: Stroke): string => formatValue(getSortValue(stroke));
      const lastLength = strokes.length > 0 ? getText(strokes[strokes.length - 1]).length : 0;
      return {
        id,
        title,
        name,
        weight: Math.max(minWeight, lastLength + 0.5),
        getText,
        getSortValue,
      };
    }

    const columns = [
      createColumn('number', ['#', t('common.table.number')], 3, stroke => stroke.number),
      createColumn(
        'time',
        [t('common.metrics.time')],
        6,
        ({ sample }) => sample.elapsedTenths,
        format.formatClock,
      ),
      createColumn(
        'distance',
        [t('common.units.m'), t('common.metrics.distance')],
        5,
        ({ sample }) => Math.floor(sample.distanceDm / 10),
      ),
      createColumn(
        'pace',
        [t('common.metrics.pace')],
        6.5,
        ({ sample }) => sample.pace500Tenths,
        pace => format.formatPace(pace, machineType),
      ),
      createColumn(
        'power',
        [t('common.units.watts'), t('common.metrics.power')],
        4.6,
        ({ sample }) => sample.watts,
      ),
      createColumn(
        'rate',
        [format.getRateUnitLabel(machineType), format.getRateName(machineType)],
        4.6,
        ({ sample }) => sample.spm,
      ),
    ];
    const heartRateColumn = createColumn(
      'heartRate',
      [t('common.units.bpm'), t('common.metrics.heartRate')],
      4.6,
      ({ sample }) => sample.hr,
    );
    return strokes.some(({ sample }) => sample.hr !== null)
      ? [...columns, heartRateColumn]
      : columns;
  }, [t, format, strokes, machineType]);
}
