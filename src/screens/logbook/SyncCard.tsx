import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../components';
import type { Workout } from '../../domain/workout';
import { SYNC_STATE_DISPLAYS } from './syncStateDisplay';

interface SyncCardProps {
  workout: Workout;
}

export function SyncCard({ workout }: SyncCardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (workout.syncState === 'never') {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        icon={SYNC_STATE_DISPLAYS[workout.syncState].icon}
        title={t('logbook.title')}
        subtitle={t(`logbook.states.${workout.syncState}`)}
        onPress={() => navigation.navigate('Logbook')}
      />
    </ListCard>
  );
}
