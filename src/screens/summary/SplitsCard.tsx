import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, CardHeader, Divider, FigureStrip, Label, SplitsTable } from '../../components';
import type { WorkoutWithSplits } from '../../db/history';
import { computeMainSetTotals } from '../../domain/mainSet';
import { useFormat } from '../../i18n/format';
import { spacing } from '../../theme';

export function SplitsCard({ workout, splits }: WorkoutWithSplits): ReactElement | null {
  const { t } = useTranslation();
  const { formatAveragePace, formatDuration, formatNumber, getShortRateName } = useFormat();
  if (splits.length === 0) {
    return null;
  }

  const { machineType } = workout;
  const judgedSplits = splits.filter(split => split.isTargetMet !== null);
  const targetCounts = {
    met: judgedSplits.filter(split => split.isTargetMet).length,
    total: judgedSplits.length,
  };
  // Without a warm-up or cool-down, the main set's figures are the workout's own.
  const mainSet = computeMainSetTotals(splits);
  const hasSeparateMainSet = mainSet.distanceM > 0 && splits.some(split => split.role !== 'work');

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <CardHeader
          title={t(
            workout.structure === 'intervals' ? 'common.titles.intervals' : 'common.table.splits',
          )}
          detail={targetCounts.total > 0 ? t('summary.splits.onTarget', targetCounts) : undefined}
        />
      </View>
      <SplitsTable splits={splits} machineType={machineType} />
      {hasSeparateMainSet && (
        <View role="group" aria-label={t('summary.splits.mainSet')} style={styles.mainSet}>
          <Divider />
          <Label color="accent" style={styles.mainSetLabel}>
            {t('summary.splits.mainSet')}
          </Label>
          <FigureStrip
            size={22}
            figures={[
              { label: t('common.metrics.time'), value: formatDuration(mainSet.timeTenths) },
              {
                label: t('common.metrics.distance'),
                value: formatNumber(mainSet.distanceM),
                unit: t('common.units.m'),
              },
              {
                label: t('common.metrics.pace'),
                value: formatAveragePace(mainSet.timeTenths, mainSet.distanceM, machineType),
              },
              { label: getShortRateName(machineType), value: formatNumber(mainSet.spm) },
            ]}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  // The touch targets of the column titles have empty space above their text.
  header: { marginBottom: -spacing.md },
  mainSet: { gap: spacing.xs, paddingBottom: spacing.sm },
  mainSetLabel: { paddingTop: spacing.sm },
});
