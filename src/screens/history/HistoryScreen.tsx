import Download from 'lucide-react-native/icons/download';
import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  IconButton,
  MACHINE_ICONS,
  QueryState,
  Screen,
  SegmentedControl,
} from '../../components';
import { listBestWorkoutIds } from '../../db/efforts';
import { listMonthVolumes } from '../../db/volumes';
import { MACHINE_TYPES, type MachineType } from '../../domain/workout';
import { useFormat } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { useDatabaseQuery } from '../../stores/useDatabaseQuery';
import { HistoryList } from './HistoryList';
import { useHistoryQuery } from './useHistoryQuery';

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const { t } = useTranslation();
  const { getMachineName } = useFormat();
  const [filter, setFilter] = useState<MachineType | 'all'>('all');
  const machineType = filter === 'all' ? null : filter;
  // The database answers in order, so the list has its totals and tags when it first renders.
  const { data: monthVolumes } = useDatabaseQuery(['historyMonthVolumes', machineType], database =>
    listMonthVolumes(database, { machineType, isDemo: false }),
  );
  const { data: bestWorkoutIds } = useDatabaseQuery(['bestWorkoutIds'], listBestWorkoutIds);
  const query = useHistoryQuery(machineType);
  const isEmpty = query.data?.length === 0;

  async function loadNextPage(): Promise<void> {
    // Paging would cancel a refresh in progress and leave the loaded pages stale.
    if (query.isRefetching) {
      await query.refetch({ cancelRefetch: false });
    }
    if (query.hasNextPage) {
      await query.fetchNextPage({ cancelRefetch: false });
    }
  }

  const emptyState =
    machineType === null ? (
      <EmptyState icon={History} title={t('history.empty')}>
        <Button
          label={t('history.connect')}
          onPress={() => navigation.navigate('Connect', { next: 'live' })}
        />
        <Button
          label={t('history.import')}
          variant="text"
          onPress={() => navigation.navigate('Import')}
        />
      </EmptyState>
    ) : (
      <EmptyState icon={MACHINE_ICONS[machineType]} title={t('history.emptyFilter')}>
        <Button label={t('history.showAll')} variant="secondary" onPress={() => setFilter('all')} />
      </EmptyState>
    );

  return (
    <Screen
      title={t('history.title')}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon={Download}
          label={t('history.importAndExport')}
          onPress={() => navigation.navigate('Data')}
        />
      }
      isScrollable={isEmpty}
    >
      {!(isEmpty && machineType === null) && (
        <SegmentedControl<MachineType | 'all'>
          label={t('history.filter.label')}
          options={[
            { value: 'all', label: t('history.filter.all') },
            ...MACHINE_TYPES.map(value => ({ value, label: getMachineName(value) })),
          ]}
          value={filter}
          onChange={setFilter}
        />
      )}
      <QueryState query={query}>
        {items =>
          isEmpty ? (
            emptyState
          ) : (
            <HistoryList
              key={filter}
              items={items}
              monthVolumes={monthVolumes}
              bestWorkoutIds={bestWorkoutIds}
              onEndReached={loadNextPage}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
