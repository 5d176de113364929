import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Chip } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { spacing } from '../../../theme';
import { useLayouts } from '../useLayouts';
import { useLiveSelector } from '../useLiveSelector';
import { LiveSplitsTable } from './LiveSplitsTable';

interface SplitsCardProps {
  onChangeStep(): void;
}

/** The real intervals of an interval workout, and otherwise splits at the chosen step. */
export function SplitsCard({ onChangeStep }: SplitsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatGoal } = useFormat();
  const { intervalStep } = useLayouts();
  const { isEmpty, hasIntervals } = useLiveSelector(state => ({
    isEmpty: state.splits.length === 0 && state.currentSplit === null,
    hasIntervals: state.structure === 'intervals',
  }));
  return (
    <Card style={styles.card}>
      {!hasIntervals && (
        <View style={styles.header}>
          <AppText variant="heading" role="heading" style={styles.title}>
            {t('common.table.splits')}
          </AppText>
          <Chip
            label={t('live.splits.every', { step: formatGoal(intervalStep) })}
            trailingIcon={ChevronDown}
            onPress={onChangeStep}
          />
        </View>
      )}
      {isEmpty ? (
        <View style={styles.empty}>
          <AppText color="textSecondary" align="center">
            {t('live.splits.empty')}
          </AppText>
        </View>
      ) : (
        <LiveSplitsTable />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0, paddingVertical: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { maxWidth: '60%' },
  empty: { flex: 1, justifyContent: 'center' },
});
