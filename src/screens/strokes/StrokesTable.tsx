import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  DataTable,
  EmptyState,
  QueryState,
  useBottomInset,
  type RowDecoration,
} from '../../components';
import type { Workout } from '../../domain/workout';
import { useSamplesQuery } from '../shared/workout/workoutQueries';
import { useStrokeColumns, type Stroke } from './useStrokeColumns';

interface StrokesTableProps {
  workout: Workout;
}

export function StrokesTable({ workout }: StrokesTableProps): ReactElement {
  const { t } = useTranslation();
  const marginBottom = useBottomInset();
  const query = useSamplesQuery(workout);
  const strokes = useMemo(
    () =>
      (query.data ?? [])
        .filter(sample => sample.isStroke)
        .map((sample, index) => ({ number: index + 1, sample })),
    [query.data],
  );
  const columns = useStrokeColumns(strokes, workout.machineType);

  function getDecoration({ sample }: Stroke): RowDecoration {
    if (!sample.isRest) {
      return {};
    }
    const description = t('common.roles.rest');
    const detail = (
      <AppText variant="small" color="textSecondary">
        {description}
      </AppText>
    );
    return { description, detail };
  }

  return (
    <QueryState query={query}>
      {() =>
        strokes.length === 0 ? (
          <EmptyState icon={ListOrdered} title={t('summary.strokes.empty')} />
        ) : (
          <Card style={[styles.card, { marginBottom }]}>
            <DataTable
              label={t('summary.strokes.title')}
              columns={columns}
              rows={strokes}
              getKey={stroke => String(stroke.number)}
              getDecoration={getDecoration}
              isScrollable
            />
          </Card>
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingVertical: 0 },
});
