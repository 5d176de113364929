import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Chip, SplitsTable } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { spacing, useWindowClass } from '../../../theme';
import { useLayouts } from '../useLayouts';
import { useLiveSelector } from '../useLiveSelector';

interface SplitsCardProps {
  onChangeStep(): void;
}

const FONT_SIZES = { phone: 23, tablet: 40 };

/** The real intervals of an interval workout, and otherwise splits at the chosen step. */
export function SplitsCard({ onChangeStep }: SplitsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatGoal } = useFormat();
  const { isTablet } = useWindowClass();
  const { intervalStep } = useLayouts();
  const { splits, machineType, hasIntervals } = useLiveSelector(state => ({
    splits: state.splits,
    machineType: state.machineType,
    hasIntervals: state.structure === 'intervals',
  }));
  const currentSplit = useLiveSelector(state => state.currentSplit);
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
      {splits.length === 0 && currentSplit === null ? (
        <View style={styles.empty}>
          <AppText color="textSecondary" align="center">
            {t('live.splits.empty')}
          </AppText>
        </View>
      ) : (
        <SplitsTable
          maxFontSize={isTablet ? FONT_SIZES.tablet : FONT_SIZES.phone}
          isScrollable
          splits={splits}
          machineType={machineType}
          currentSplit={currentSplit}
        />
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
