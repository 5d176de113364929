import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Button } from '../../components';
import { useStores } from '../../stores/StoresContext';
import { spacing } from '../../theme';
import { useLogbookState } from './useLogbook';

interface SignInButtonProps {
  label: string;
  variant?: 'primary' | 'secondary';
}

/** Also shows the progress and the failure of the sign-in that it starts. */
export function SignInButton({ label, variant }: SignInButtonProps): ReactElement {
  const { t } = useTranslation();
  const { logbook } = useStores();
  const { isSigningIn, signInProblem } = useLogbookState();
  return (
    <View style={styles.column}>
      {signInProblem && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          title={t('logbook.signInProblems.title')}
          message={t(`logbook.signInProblems.${signInProblem}`)}
        />
      )}
      <Button
        label={isSigningIn ? t('logbook.signingIn') : label}
        variant={variant}
        isBusy={isSigningIn}
        onPress={logbook.signIn}
      />
      {isSigningIn && (
        <Button label={t('common.actions.cancel')} variant="text" onPress={logbook.cancelSignIn} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.gap },
});
