import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, Card, useToast } from '../../components';
import { useStores } from '../../stores/StoresContext';
import { spacing } from '../../theme';

export function DiagnosticsCard(): ReactElement {
  const { t } = useTranslation();
  const { connection, services } = useStores();
  const { showToast } = useToast();
  const [isSharing, setIsSharing] = useState(false);

  async function shareDiagnostics(): Promise<void> {
    const capture = connection.exportCapture();
    if (capture === '') {
      showToast(t('help.nothingToShare'), 'warning');
      return;
    }
    setIsSharing(true);
    try {
      await services.fileAccess.shareFile({
        name: 'splitline-diagnostics.jsonl',
        mimeType: 'text/plain',
        write: append => append(capture),
      });
    } catch {
      showToast(t('help.shareFailed'), 'danger');
    } finally {
      setIsSharing(false);
    }
  }

  return (
    <Card style={styles.card}>
      <AppText color="textSecondary">{t('help.diagnosticsHint')}</AppText>
      <Button
        label={t('help.share')}
        icon={Share}
        variant="secondary"
        isBusy={isSharing}
        onPress={shareDiagnostics}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
