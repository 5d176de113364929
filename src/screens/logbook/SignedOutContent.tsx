import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, HeroCard, IconTile, ListCard } from '../../components';
import { spacing } from '../../theme';
import { ServerRow } from './ServerRow';
import { SignInButton } from './SignInButton';
import { useLogbookState } from './useLogbook';

interface SignedOutContentProps {
  onEditServer(): void;
}

export function SignedOutContent({ onEditServer }: SignedOutContentProps): ReactElement {
  const { t } = useTranslation();
  const { serverUrl } = useLogbookState();
  return (
    <>
      <HeroCard style={styles.hero}>
        <IconTile icon={CloudUpload} size={52} isSolid />
        <AppText variant="title" role="heading" aria-level={2}>
          {t('logbook.intro.title')}
        </AppText>
        <AppText>{t('logbook.intro.message')}</AppText>
      </HeroCard>
      <ListCard>
        <ServerRow onPress={onEditServer} />
      </ListCard>
      {serverUrl === null ? (
        <Button label={t('logbook.server.set')} onPress={onEditServer} />
      ) : (
        <>
          <SignInButton label={t('logbook.signIn')} />
          <AppText variant="caption" color="textSecondary" align="center">
            {t('logbook.intro.browser')}
          </AppText>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.md },
});
