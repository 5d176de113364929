import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardHeader, FigureStrip, type Figure } from '../../components';
import { getPreviousPlanWorkout, type WorkoutWithSplits } from '../../db/history';
import { computeMainSetTotals } from '../../domain/mainSet';
import { computePaceTenths } from '../../domain/pace';
import { useFormat } from '../../i18n/format';
import type { RootStackParams } from '../../navigation/routes';
import { useDatabaseQuery } from '../../stores/useDatabaseQuery';

/** Compares the main set with that of the same plan's previous workout, which the card opens. */
export function ComparisonCard({ workout, splits }: WorkoutWithSplits): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParams>>();
  const { data: previous } = useDatabaseQuery(['previousPlanWorkout', workout.id], database =>
    getPreviousPlanWorkout(database, workout),
  );
  if (!previous) {
    return null;
  }

  const paceDistanceM = format.getDisplayPaceDistanceM(workout.machineType);
  const [current, earlier] = [splits, previous.splits].map(computeMainSetTotals).map(totals => ({
    ...totals,
    pace: computePaceTenths(totals.timeTenths, totals.distanceM, paceDistanceM),
  }));
  const numberFormats = {
    formatValue: format.formatNumber,
    formatChange: format.formatSignedNumber,
  };
  const metrics = [
    {
      field: 'pace',
      label: t('common.metrics.pace'),
      formatValue: format.formatDuration,
      formatChange: format.formatSignedDuration,
    },
    { field: 'spm', label: format.getShortRateName(workout.machineType), ...numberFormats },
    { field: 'hr', label: t('common.metrics.heartRate'), ...numberFormats },
  ] as const;
  const figures = metrics.flatMap(({ field, label, formatValue, formatChange }): Figure[] => {
    const value = current[field];
    const earlierValue = earlier[field];
    if (value === null || earlierValue === null) {
      return [];
    }
    const caption = t('summary.comparison.previous', { value: formatValue(earlierValue) });
    return [{ label, value: formatChange(value - earlierValue), caption }];
  });
  if (figures.length === 0) {
    return null;
  }

  return (
    <Card onPress={() => navigation.push('Summary', { workoutId: previous.workout.id })}>
      <CardHeader
        title={t('summary.comparison.title')}
        detail={format.formatStart(previous.workout, 'dayMonthYear')}
      />
      <FigureStrip figures={figures} columnCount={3} />
    </Card>
  );
}
