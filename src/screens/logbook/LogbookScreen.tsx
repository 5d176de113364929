import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryState, Screen } from '../../components';
import { getLogbookAccount } from '../../db/logbookAccount';
import { countSyncStates } from '../../db/syncQueue';
import { useDatabaseQuery } from '../../stores/useDatabaseQuery';
import { useWindowClass } from '../../theme';
import { ServerUrlSheet } from './ServerUrlSheet';
import { SignedInContent } from './SignedInContent';
import { SignedOutContent } from './SignedOutContent';
import { SignInButton } from './SignInButton';
import { useLogbookState } from './useLogbook';

export function LogbookScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { serverUrl } = useLogbookState();
  const [isEditingServer, setIsEditingServer] = useState(false);
  const query = useDatabaseQuery(['logbook'], async database => {
    const [account, counts] = await Promise.all([
      getLogbookAccount(database),
      countSyncStates(database),
    ]);
    return { account, counts };
  });
  const { isLandscape, isTablet } = useWindowClass();
  const hasFooter = !isLandscape && !isTablet;
  const isSignedOut = query.data?.account === null;
  const editServer = (): void => setIsEditingServer(true);
  const signedOutAction =
    serverUrl === null ? (
      <Button label={t('logbook.server.set')} onPress={editServer} />
    ) : (
      <SignInButton label={t('logbook.signIn')} />
    );

  return (
    <Screen
      title={t('logbook.title')}
      onBack={navigation.goBack}
      footer={isSignedOut && hasFooter && signedOutAction}
      isWide={isSignedOut && isLandscape}
    >
      <QueryState query={query}>
        {({ account, counts }) =>
          account ? (
            <SignedInContent account={account} counts={counts} onEditServer={editServer} />
          ) : (
            <SignedOutContent action={!hasFooter && signedOutAction} onEditServer={editServer} />
          )
        }
      </QueryState>
      <ServerUrlSheet isVisible={isEditingServer} onClose={() => setIsEditingServer(false)} />
    </Screen>
  );
}
