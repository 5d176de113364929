import ExternalLink from 'lucide-react-native/icons/external-link';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button, ConfirmDialog, Icon, ListCard, ListRow, useToast } from '../../components';
import type { LogbookAccount } from '../../db/logbookAccount';
import { ServerRow } from './ServerRow';
import { useLogbookAction } from './useLogbook';

interface AccountSectionProps {
  account: LogbookAccount;
  onEditServer(): void;
}

export function AccountSection({ account, onEditServer }: AccountSectionProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const runAction = useLogbookAction();
  const [isConfirming, setIsConfirming] = useState(false);

  function openWebLogbook(): void {
    Linking.openURL(`${account.serverUrl}/logbook`).catch(() =>
      showToast(t('logbook.openError'), 'danger'),
    );
  }

  function signOut(): void {
    setIsConfirming(false);
    runAction(logbook => logbook.signOut());
  }

  return (
    <>
      <ListCard>
        <ListRow
          role="link"
          icon={UserRound}
          title={t('logbook.openInBrowserHint')}
          subtitle={account.email}
          trailing={<Icon icon={ExternalLink} size={18} color="textSecondary" isDirectional />}
          onPress={openWebLogbook}
        />
        <ServerRow onPress={onEditServer} />
      </ListCard>
      <Button
        label={t('logbook.signOut')}
        variant="surface"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('logbook.signOutQuestion')}
        message={t('logbook.signOutMessage')}
        confirmLabel={t('logbook.signOut')}
        isDestructive
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
