import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, ButtonRow, Card, CardHeader } from '../../components';
import { useFormat } from '../../i18n/format';
import { spacing } from '../../theme';
import { useLogbookAction } from './useLogbook';

interface UploadQuestionCardProps {
  workoutCount: number;
}

export function UploadQuestionCard({ workoutCount }: UploadQuestionCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const runAction = useLogbookAction();
  return (
    <Card style={styles.card}>
      <View>
        <CardHeader title={t('logbook.upload.question')} />
        <AppText variant="caption" color="textSecondary">
          {t('logbook.upload.total', { total: formatNumber(workoutCount) })}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          label={t('logbook.upload.decline')}
          variant="secondary"
          onPress={() => runAction(logbook => logbook.declineUpload())}
        />
        <Button
          label={t('logbook.upload.confirm')}
          onPress={() => runAction(logbook => logbook.uploadLocalWorkouts())}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
