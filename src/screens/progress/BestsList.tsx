import { useNavigation } from '@react-navigation/native';
import Ghost from 'lucide-react-native/icons/ghost';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListCard, ListRow, SectionLabel } from '../../components';
import type { EffortScope, StoredEffort } from '../../db/efforts';
import { getLocalDate } from '../../domain/localTime';
import { useFormat } from '../../i18n/format';
import { useToday } from '../../stores/useToday';
import { EffortRow } from '../shared/progress/EffortRow';
import { StretchNote } from '../shared/progress/StretchNote';
import { useEffortFormat } from '../shared/progress/useEffortFormat';

interface BestsListProps {
  scope: EffortScope;
  bests: StoredEffort[];
}

export function BestsList({ scope, bests }: BestsListProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatAveragePace, formatRelativeDay, getPaceUnitLabel } = useFormat();
  const { formatLength } = useEffortFormat();
  const today = useToday();

  function renderBest(best: StoredEffort): ReactElement {
    const { lengthId, timeTenths, distanceM } = best;
    const pace = formatAveragePace(timeTenths, distanceM, scope.machineType);
    const day = formatRelativeDay(getLocalDate(best), today);
    return (
      <EffortRow
        key={lengthId}
        effort={best}
        title={formatLength(lengthId)}
        detail={`${pace} ${getPaceUnitLabel(scope.machineType)} · ${day}`}
        onPress={() => navigate('Efforts', { ...scope, lengthId })}
        action={
          <IconButton
            icon={Ghost}
            variant="secondary"
            label={t('progress.race', { length: formatLength(lengthId) })}
            onPress={() =>
              navigate('StartExercise', { ghostWorkoutId: best.workoutId, stretch: best })
            }
          />
        }
      />
    );
  }

  return (
    <>
      <SectionLabel title={t('progress.bests')} />
      <ListCard>
        {bests.length > 0 ? bests.map(renderBest) : <ListRow title={t('progress.noBests')} />}
      </ListCard>
      <StretchNote efforts={bests} />
    </>
  );
}
