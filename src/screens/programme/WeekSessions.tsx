import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components';
import type { ProgrammeProgress, SessionProgress } from '../../db/programmeProgress';
import { NextSessionCard } from './NextSessionCard';
import { SessionRow } from './SessionRow';

interface WeekSessionsProps {
  progress: ProgrammeProgress;
  weekNumber: number;
}

export function WeekSessions({ progress, weekNumber }: WeekSessionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { programme, sessions, next } = progress;

  function openSession({ session, workout }: SessionProgress): void {
    if (workout === null) {
      navigation.navigate('IntervalEditor', { programmeSessionId: session.id });
    } else {
      navigation.navigate('Summary', { workoutId: workout.id });
    }
  }

  return (
    <>
      {weekNumber === programme.lighterWeekNumber && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('programme.lighterWeek')}
        </AppText>
      )}
      {sessions
        .filter(({ session }) => session.weekNumber === weekNumber)
        .map(entry => {
          const SessionCard = entry.session.id === next?.session.id ? NextSessionCard : SessionRow;
          return (
            <SessionCard key={entry.session.id} entry={entry} onOpen={() => openSession(entry)} />
          );
        })}
    </>
  );
}
