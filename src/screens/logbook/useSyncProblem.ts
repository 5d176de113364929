import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import type { Glyph } from '../../components';
import { useFormat } from '../../i18n/format';
import type { Tone } from '../../theme';
import { useLogbookState } from './useLogbook';

export interface StatusDisplay {
  icon: Glyph;
  tone: Tone;
  title: string;
  message: string;
}

/** Describes what keeps the signed-in app from syncing, or returns null if nothing does. */
export function useSyncProblem(): StatusDisplay | null {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const { isSignInExpired, isOnline, upload, download } = useLogbookState();
  if (isSignInExpired) {
    return {
      icon: KeyRound,
      tone: 'danger',
      title: t('logbook.status.expired'),
      message: t('logbook.status.expiredHint'),
    };
  }
  if (!isOnline) {
    return {
      icon: CloudOff,
      tone: 'warning',
      title: t('logbook.status.offline'),
      message: t('logbook.status.offlineHint'),
    };
  }
  const waitingTask = [upload, download].find(task => task.type === 'waiting');
  if (waitingTask) {
    return {
      icon: CloudAlert,
      tone: 'warning',
      title: t(`logbook.status.${waitingTask.cause}`),
      message: t('logbook.status.retryAt', { time: formatInstant(waitingTask.retryAtMs, 'time') }),
    };
  }
  return null;
}
