import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, CardHeader, FigureStrip, type Figure } from '../../components';
import type { Workout } from '../../domain/workout';
import { useFormat } from '../../i18n/format';

interface DetailsCardProps {
  workout: Workout;
}

/** Lists the secondary figures that the workout has. */
export function DetailsCard({ workout }: DetailsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatClock, formatNumber } = useFormat();
  const { distanceM, strokeCount, machineType } = workout;
  const strokes = machineType === 'bike' ? null : strokeCount;
  const metres = t('common.units.m');

  function createFigure(
    label: string,
    value: number | null,
    unit?: string,
    formatValue: (value: number) => string = formatNumber,
  ): Figure[] {
    return value ? [{ label, value: formatValue(value), unit }] : [];
  }

  const figures = [
    createFigure(t('common.metrics.calories'), workout.calories, t('common.units.kcal')),
    createFigure(t('common.metrics.strokes'), strokes),
    createFigure(
      t('summary.details.distancePerStroke'),
      strokes && distanceM / strokes,
      metres,
      value => formatNumber(value, 1),
    ),
    createFigure(t('summary.details.maxHeartRate'), workout.maxHr, t('common.units.bpm')),
    createFigure(t('common.metrics.dragFactor'), workout.dragFactor),
    createFigure(t('summary.details.restTime'), workout.restTimeTenths, undefined, formatClock),
    createFigure(t('summary.details.restDistance'), workout.restDistanceM, metres),
  ].flat();
  const hasSamples = workout.sampleCount > 0;
  if (figures.length === 0 && hasSamples) {
    return null;
  }

  return (
    <Card>
      <CardHeader title={t('summary.details.title')} />
      {figures.length > 0 && <FigureStrip figures={figures} columnCount={3} />}
      {!hasSamples && (
        <AppText variant="caption" color="textSecondary">
          {t('summary.details.noSamples')}
        </AppText>
      )}
    </Card>
  );
}
