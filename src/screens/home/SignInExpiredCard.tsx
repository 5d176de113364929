import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ListCard, ListRow } from '../../components';
import { useStores } from '../../stores/StoresContext';

/** Renders nothing while the logbook sign-in is valid or absent. */
export function SignInExpiredCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignInExpired = useStore(useStores().logbook, state => state.isSignInExpired);
  if (!isSignInExpired) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        icon={CloudAlert}
        tone="warning"
        title={t('logbook.status.expired')}
        subtitle={t('logbook.status.expiredHint')}
        onPress={() => navigation.navigate('Logbook')}
      />
    </ListCard>
  );
}
