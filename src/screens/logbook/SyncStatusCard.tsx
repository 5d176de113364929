import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  FigureStrip,
  FittedText,
  HeroCard,
  IconTile,
} from '../../components';
import type { LogbookAccount } from '../../db/logbookAccount';
import type { SyncCounts } from '../../db/syncQueue';
import { useFormat } from '../../i18n/format';
import { spacing } from '../../theme';
import { SignInButton } from './SignInButton';
import { useLogbookAction, useLogbookState } from './useLogbook';
import { useSyncProblem, type StatusDisplay } from './useSyncProblem';

interface SyncStatusCardProps {
  account: LogbookAccount;
  counts: SyncCounts;
}

const STATUS_STYLES = {
  syncing: { icon: RefreshCw, tone: 'accent' },
  rejected: { icon: CloudAlert, tone: 'danger' },
  manual: { icon: Pause, tone: 'accent' },
  automatic: { icon: CloudCheck, tone: 'accent' },
} as const;

function getStatusName({ account, counts }: SyncStatusCardProps): keyof typeof STATUS_STYLES {
  if (counts.pending > 0 || account.restoreStatus === 'running') {
    return 'syncing';
  }
  if (counts.failed > 0) {
    return 'rejected';
  }
  return account.isAutoSync ? 'automatic' : 'manual';
}

export function SyncStatusCard({ account, counts }: SyncStatusCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { isSignInExpired, isOnline, upload, download } = useLogbookState();
  const runAction = useLogbookAction();
  const statusName = getStatusName({ account, counts });
  const isUpToDate =
    statusName === 'automatic' &&
    account.restoreStatus === 'idle' &&
    counts.local + account.invalidResultCount === 0;
  const { icon, tone, title, message }: StatusDisplay = useSyncProblem() ?? {
    ...STATUS_STYLES[statusName],
    title: isUpToDate ? t('logbook.status.upToDate') : t(`logbook.status.${statusName}`),
    message: t(`logbook.status.${statusName}Hint`),
  };

  const content = (
    <>
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} size={48} isSolid={tone === 'accent'} />
        <View accessible role="status" aria-live="polite" style={styles.text}>
          <FittedText variant="heading">{title}</FittedText>
          <AppText variant="caption">{message}</AppText>
        </View>
      </View>
      <FigureStrip
        size={32}
        columnCount={3}
        labelColor="textPrimary"
        figures={[
          {
            label: t('logbook.states.synced'),
            value: formatNumber(counts.synced + counts.duplicate),
          },
          { label: t('logbook.states.pending'), value: formatNumber(counts.pending) },
          { label: t('logbook.states.failed'), value: formatNumber(counts.failed) },
        ]}
      />
      {isSignInExpired ? (
        <SignInButton label={t('logbook.signInAgain')} />
      ) : (
        <Button
          label={t('logbook.syncNow')}
          icon={RefreshCw}
          variant={account.hasUploadQuestion && counts.local > 0 ? 'surface' : 'primary'}
          isDisabled={!isOnline}
          isBusy={
            upload.type === 'running' ||
            (download.type === 'running' && account.restoreStatus === 'idle')
          }
          onPress={() => runAction(logbook => logbook.syncQueue())}
        />
      )}
    </>
  );
  return tone === 'accent' ? (
    <HeroCard style={styles.card}>{content}</HeroCard>
  ) : (
    <Card tone={tone} style={styles.card}>
      {content}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
