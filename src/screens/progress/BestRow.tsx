import { useNavigation } from '@react-navigation/native';
import Ghost from 'lucide-react-native/icons/ghost';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components';
import type { EffortScope, StoredEffort } from '../../db/efforts';
import { getLocalDate } from '../../domain/localTime';
import { useFormat } from '../../i18n/format';
import { EffortRow } from '../shared/progress/EffortRow';
import { useEffortFormat } from '../shared/progress/useEffortFormat';

interface BestRowProps extends EffortScope {
  best: StoredEffort;
  /** `YYYY-MM-DD`. */
  today: string;
}

export const BestRow = memo(function BestRowContent({
  best,
  today,
  ...scope
}: BestRowProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatAveragePace, formatRelativeDay, getPaceUnitLabel } = useFormat();
  const { lengthId, timeTenths, distanceM } = best;
  const length = useEffortFormat().formatLength(lengthId);
  const pace = formatAveragePace(timeTenths, distanceM, scope.machineType);
  const day = formatRelativeDay(getLocalDate(best), today);
  return (
    <EffortRow
      effort={best}
      title={length}
      detail={`${pace} ${getPaceUnitLabel(scope.machineType)} · ${day}`}
      onPress={() => navigate('Efforts', { ...scope, lengthId })}
      action={
        <IconButton
          icon={Ghost}
          variant="secondary"
          label={t('progress.race', { length })}
          onPress={() =>
            navigate('StartExercise', { ghostWorkoutId: best.workoutId, stretch: best })
          }
        />
      }
    />
  );
});
