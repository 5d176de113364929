import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, Card, IconTile, ListRow } from '../../components';
import { getSyncFailure } from '../../db/syncQueue';
import type { Workout } from '../../domain/workout';
import { useDatabaseQuery } from '../../stores/useDatabaseQuery';
import { spacing } from '../../theme';
import { SignInButton } from './SignInButton';
import { SYNC_STATE_DISPLAYS } from './syncStateDisplay';
import { useLogbookAction, useLogbookState } from './useLogbook';
import { useSyncProblem } from './useSyncProblem';

interface SyncCardProps {
  workout: Workout;
}

export function SyncCard({ workout: { id, syncState } }: SyncCardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { identity, isSignInExpired, upload } = useLogbookState();
  const runAction = useLogbookAction();
  const problem = useSyncProblem();
  const { data: failure } = useDatabaseQuery(['syncFailure', id], database =>
    getSyncFailure(database, id),
  );
  if (syncState === 'never') {
    return null;
  }

  const { icon, tone, needsAttention } = SYNC_STATE_DISPLAYS[syncState];
  const tile = <IconTile icon={icon} tone={tone} />;
  const title = t(`logbook.states.${syncState}`);
  if (identity === null) {
    return (
      <Card style={styles.linkCard}>
        <ListRow
          leading={tile}
          title={title}
          subtitle={t('logbook.signInHint')}
          onPress={() => navigation.navigate('Logbook')}
        />
      </Card>
    );
  }

  const problemTitle = needsAttention || isSignInExpired ? problem?.title : undefined;
  const reason = failure?.reason === 'rejected' ? t('logbook.rejected') : problemTitle;
  return (
    <Card aria-label={t('logbook.title')} style={styles.card}>
      <ListRow leading={tile} title={title} subtitle={reason ?? identity.email} />
      {failure?.detail ? (
        <AppText variant="caption" color="textSecondary" selectable style={styles.detail}>
          {failure.detail}
        </AppText>
      ) : null}
      {isSignInExpired ? (
        <SignInButton label={t('logbook.signInAgain')} variant="secondary" />
      ) : (
        <Button
          label={t('logbook.syncNow')}
          icon={RefreshCw}
          variant="secondary"
          isBusy={syncState === 'pending' && upload.type === 'running'}
          onPress={() => runAction(logbook => logbook.syncWorkout(id))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  linkCard: { paddingVertical: spacing.xs },
  card: { paddingTop: spacing.xs, gap: spacing.xs },
  detail: { paddingBottom: spacing.sm },
});
