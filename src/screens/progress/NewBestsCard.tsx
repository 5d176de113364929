import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, FigureStrip, Icon } from '../../components';
import { listWorkoutBests } from '../../db/efforts';
import type { WorkoutData } from '../../domain/workout';
import { useDatabaseQuery } from '../../stores/useDatabaseQuery';
import { spacing } from '../../theme';
import { markStretch, StretchNote } from '../shared/progress/StretchNote';
import { useEffortFormat } from '../shared/progress/useEffortFormat';

interface NewBestsCardProps {
  workout: WorkoutData;
}

/** Celebrates the personal bests that `workout` holds; renders nothing if it has none. */
export function NewBestsCard({ workout }: NewBestsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatLength, formatResult } = useEffortFormat();
  const { data: bests = [] } = useDatabaseQuery(['workoutBests', workout.id], database =>
    listWorkoutBests(database, workout),
  );
  if (bests.length === 0) {
    return null;
  }

  return (
    <Card tone="warning">
      <View style={styles.header}>
        <Icon icon={Trophy} size={20} color="warning" />
        <AppText role="heading" variant="bodyStrong" color="warning" style={styles.title}>
          {workout.kind === 'demo'
            ? `${t('progress.best')} · ${t('common.demo')}`
            : t('progress.best')}
        </AppText>
      </View>
      <FigureStrip
        columnCount={3}
        size={22}
        figures={bests.map(({ effort, runnerUp }) => ({
          label: markStretch(formatLength(effort.lengthId), effort),
          value: formatResult(effort),
          caption: runnerUp
            ? t('summary.comparison.previous', { value: formatResult(runnerUp) })
            : undefined,
        }))}
      />
      <StretchNote efforts={bests.map(best => best.effort)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
