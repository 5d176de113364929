import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionLabel, useBottomInset } from '../../components';
import type { DatedVolume } from '../../domain/volume';
import { useFormat } from '../../i18n/format';
import { spacing } from '../../theme';
import type { HistoryItem } from './historyItems';
import { HistoryRow } from './HistoryRow';

interface HistoryListProps {
  items: readonly HistoryItem[];
  monthVolumes: DatedVolume[] | undefined;
  bestWorkoutIds: string[] | undefined;
  onEndReached(): void;
}

/** By default the list mounts and measures two rows at a time until it has filled the screen. */
const FIRST_SCREEN_BATCH = { initialDrawBatchSize: 12 };

export function HistoryList({
  items,
  monthVolumes,
  bestWorkoutIds,
  onEndReached,
}: HistoryListProps): ReactElement {
  const { formatDate, formatDistance, formatLongDuration } = useFormat();
  const paddingBottom = useBottomInset();

  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    if (item.type === 'workout') {
      return (
        <HistoryRow
          item={item}
          isPersonalBest={bestWorkoutIds?.includes(item.workout.id) ?? false}
        />
      );
    }
    const volume = monthVolumes?.find(month => month.startDate === item.startDate);
    return (
      <View style={styles.heading}>
        <SectionLabel
          title={formatDate(item.startDate, 'monthYear')}
          detail={
            volume &&
            `${formatDistance(volume.distanceM)} · ${formatLongDuration(volume.timeTenths)}`
          }
        />
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={item => (item.type === 'month' ? item.startDate : item.workout.id)}
      getItemType={item => item.type}
      overrideProps={FIRST_SCREEN_BATCH}
      onEndReached={onEndReached}
      onEndReachedThreshold={1.5}
      // A workout added at the top must come into view, and not be inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.sm },
});
