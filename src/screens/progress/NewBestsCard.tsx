import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon } from '../../components';
import { listWorkoutBests } from '../../db/efforts';
import type { WorkoutData } from '../../domain/workout';
import { useDatabaseQuery } from '../../stores/useDatabaseQuery';
import { spacing } from '../../theme';
import { EffortRow } from './EffortRow';
import { useEffortFormat } from './useEffortFormat';

interface NewBestsCardProps {
  workout: WorkoutData;
}

/** Celebrates the personal bests that `workout` holds; renders nothing if it has none. */
export function NewBestsCard({ workout }: NewBestsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatLength, formatResult } = useEffortFormat();
  const { data = [] } = useDatabaseQuery(['workoutBests', workout.id], database =>
    listWorkoutBests(database, workout),
  );
  // A first workout is the best at every length inside it, which is no achievement.
  const bests = data.filter(({ effort, runnerUp }) => !effort.isStretch || runnerUp !== null);
  if (bests.length === 0) {
    return null;
  }

  const scope = { machineType: workout.machineType, isDemo: workout.kind === 'demo' };
  return (
    <Card tone="warning" style={styles.card}>
      <View style={styles.header}>
        <Icon icon={Trophy} size={20} color="warning" />
        <AppText role="heading" variant="bodyStrong" color="warning" style={styles.title}>
          {scope.isDemo ? `${t('progress.best')} · ${t('common.demo')}` : t('progress.best')}
        </AppText>
      </View>
      {bests.map(({ effort, runnerUp }) => (
        <EffortRow
          key={effort.lengthId}
          effort={effort}
          title={formatLength(effort.lengthId)}
          detail={
            runnerUp ? t('progress.improvement', { result: formatResult(runnerUp) }) : undefined
          }
          onPress={() => navigate('Efforts', { ...scope, lengthId: effort.lengthId })}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
