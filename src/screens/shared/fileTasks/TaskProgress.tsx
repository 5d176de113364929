import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, NumberText, ProgressBar } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { spacing } from '../../../theme';

interface TaskProgressProps {
  label: string;
  progress: number;
  onCancel(): void;
}

export function TaskProgress({ label, progress, onCancel }: TaskProgressProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        <NumberText value={formatNumber(Math.floor(progress * 100))} unit="%" size={28} />
      </View>
      <ProgressBar progress={progress} label={label} height={8} />
      <Button
        variant="secondary"
        label={t('common.actions.cancel')}
        onPress={onCancel}
        style={styles.cancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  cancel: { marginTop: spacing.md },
});
