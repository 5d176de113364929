import Play from 'lucide-react-native/icons/play';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  AfterFirstPaint,
  Banner,
  Button,
  EmptyState,
  QueryState,
  Screen,
  SegmentedControl,
} from '../../components';
import { getProgress } from '../../db/progress';
import { MACHINE_TYPES } from '../../domain/workout';
import { useFormat } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import { useDatabaseQuery } from '../../stores/useDatabaseQuery';
import { useRecentRange } from '../../stores/useRecentRange';
import { BestsList } from './BestsList';
import { CalendarCard } from './CalendarCard';
import { LifetimeCard } from './LifetimeCard';
import { BAR_COUNT, VolumeCard } from './VolumeCard';
import { WeeklyZonesCard } from './WeeklyZonesCard';

export function ProgressScreen({ navigation }: ScreenProps<'Progress'>): ReactElement {
  const { t } = useTranslation();
  const { getMachineName } = useFormat();
  const { connection } = useStores();
  const isDemo = useStore(connection, state => state.isDemo);
  const [machineType, setMachineType] = useState(connection.getState().machineType ?? 'rower');
  const scope = { machineType, isDemo };
  const recentWeeks = useRecentRange('week', BAR_COUNT);
  const query = useDatabaseQuery(['progress', scope, recentWeeks], database =>
    getProgress(database, scope, recentWeeks),
  );

  const emptyState = (
    <EmptyState icon={Trophy} title={t('progress.emptyTitle')} message={t('progress.emptyMessage')}>
      <Button label={t('progress.import')} onPress={() => navigation.navigate('Import')} />
      <Button
        variant="secondary"
        label={t('home.exercises')}
        onPress={() => navigation.navigate('Exercises')}
      />
    </EmptyState>
  );

  return (
    <Screen title={t('home.progress')} onBack={navigation.goBack}>
      <SegmentedControl<typeof machineType>
        label={t('progress.machine')}
        options={MACHINE_TYPES.map(value => ({ value, label: getMachineName(value) }))}
        value={machineType}
        onChange={setMachineType}
      />
      {isDemo && <Banner tone="warning" icon={Play} title={t('progress.demoNotice')} />}
      <QueryState query={query}>
        {({ months, recentDays, bests }) =>
          months.length === 0 ? (
            emptyState
          ) : (
            <>
              <VolumeCard months={months} recentDays={recentDays} />
              <LifetimeCard months={months} machineType={machineType} />
              <BestsList scope={scope} bests={bests} />
              <AfterFirstPaint>
                <CalendarCard
                  scope={scope}
                  firstMonth={months[0].startDate}
                  recentDays={recentDays}
                />
                <WeeklyZonesCard recentDays={recentDays} />
              </AfterFirstPaint>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
