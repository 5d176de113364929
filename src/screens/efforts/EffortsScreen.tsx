import { keepPreviousData } from '@tanstack/react-query';
import Ghost from 'lucide-react-native/icons/ghost';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ListCard,
  QueryState,
  Screen,
  SegmentedControl,
} from '../../components';
import { listEfforts, type EffortListOptions } from '../../db/efforts';
import { useFormat } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { useDatabaseQuery } from '../../stores/useDatabaseQuery';
import { EffortRow } from '../shared/progress/EffortRow';
import { StretchNote } from '../shared/progress/StretchNote';
import { useEffortFormat } from '../shared/progress/useEffortFormat';
import { BestEffortHero } from './BestEffortHero';
import { EffortTrendChart } from './EffortTrendChart';

const PAGE_SIZE = 20;

export function EffortsScreen({
  navigation,
  route: { params },
}: ScreenProps<'Efforts'>): ReactElement {
  const { t } = useTranslation();
  const { formatAveragePace, formatStart, getPaceUnitLabel } = useFormat();
  const { formatLength } = useEffortFormat();
  const [order, setOrder] = useState<EffortListOptions['order']>('best');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { machineType } = params;
  const query = useDatabaseQuery(
    ['efforts', params, order, limit],
    async database => {
      const [[best], efforts, recent] = await Promise.all([
        listEfforts(database, { ...params, order: 'best', limit: 1 }),
        // One more than is shown tells whether another page exists.
        listEfforts(database, { ...params, order, limit: limit + 1 }),
        listEfforts(database, { ...params, order: 'newest', limit: PAGE_SIZE }),
      ]);
      return { best, efforts, recent };
    },
    { placeholderData: keepPreviousData },
  );
  const best = query.data?.best;

  return (
    <Screen
      title={formatLength(params.lengthId)}
      onBack={navigation.goBack}
      footer={
        best && (
          <Button
            icon={Ghost}
            label={t('progress.raceBest')}
            onPress={() =>
              navigation.navigate('StartExercise', {
                ghostWorkoutId: best.workoutId,
                stretch: best,
              })
            }
          />
        )
      }
    >
      <QueryState query={query}>
        {({ efforts, recent }) =>
          best ? (
            <>
              <BestEffortHero best={best} machineType={machineType} />
              {recent.length > 1 && (
                <EffortTrendChart newestFirst={recent} machineType={machineType} />
              )}
              <SegmentedControl<typeof order>
                label={t('progress.order')}
                options={[
                  { value: 'best', label: t('progress.fastest') },
                  { value: 'newest', label: t('progress.newest') },
                ]}
                value={order}
                onChange={setOrder}
              />
              <ListCard>
                {efforts.slice(0, limit).map(effort => (
                  <EffortRow
                    key={effort.workoutId}
                    effort={effort}
                    title={formatStart(effort, 'dayMonthYear')}
                    detail={`${formatAveragePace(effort.timeTenths, effort.distanceM, machineType)} ${getPaceUnitLabel(machineType)}`}
                    resultTone={effort.workoutId === best.workoutId ? 'warning' : undefined}
                    onPress={() => navigation.push('Summary', { workoutId: effort.workoutId })}
                  />
                ))}
              </ListCard>
              <StretchNote efforts={efforts.slice(0, limit)} />
              {efforts.length > limit && (
                <Button
                  variant="secondary"
                  label={t('progress.showMore')}
                  onPress={() => setLimit(limit + PAGE_SIZE)}
                />
              )}
            </>
          ) : (
            <EmptyState icon={Trophy} title={t('progress.noBests')} />
          )
        }
      </QueryState>
    </Screen>
  );
}
