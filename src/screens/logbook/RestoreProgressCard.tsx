import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, CardHeader, ProgressBar } from '../../components';
import { useFormat } from '../../i18n/format';
import { spacing } from '../../theme';
import { useLogbookAction } from './useLogbook';

interface RestoreProgressCardProps {
  isPaused: boolean;
  /** Number of workouts on this phone that are in the logbook. */
  linkedCount: number;
  /** Null until the server has reported it. */
  totalCount: number | null;
}

export function RestoreProgressCard({
  isPaused,
  linkedCount,
  totalCount,
}: RestoreProgressCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const runAction = useLogbookAction();
  const title = isPaused ? t('logbook.restore.paused') : t('logbook.restore.running');
  const doneCount = Math.min(linkedCount, totalCount ?? 0);
  const detail = totalCount
    ? t('logbook.restore.progress', {
        done: formatNumber(doneCount),
        total: formatNumber(totalCount),
      })
    : undefined;
  return (
    <Card style={styles.card}>
      <CardHeader title={title} detail={detail} />
      <ProgressBar
        label={title}
        progress={totalCount ? doneCount / totalCount : 0}
        tone={isPaused ? 'textSecondary' : 'accent'}
      />
      <Button
        label={isPaused ? t('logbook.restore.resume') : t('logbook.restore.pause')}
        variant="secondary"
        isCompact
        onPress={() => runAction(logbook => logbook.setRestorePaused(!isPaused))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
