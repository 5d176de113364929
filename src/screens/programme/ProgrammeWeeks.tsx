import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, SegmentedControl } from '../../components';
import type { ProgrammeProgress, SessionProgress } from '../../db/programmeProgress';
import { NextSessionCard } from './NextSessionCard';
import { SessionRow } from './SessionRow';

interface ProgrammeWeeksProps {
  progress: ProgrammeProgress;
}

/** The week selector and that week's sessions. It opens on the week of the next session. */
export function ProgrammeWeeks({ progress }: ProgrammeWeeksProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { programme, sessions, next } = progress;
  const [weekNumber, setWeekNumber] = useState(next?.session.weekNumber ?? programme.weekCount);
  const weekOptions = Array.from({ length: programme.weekCount }, (_, index) => ({
    value: index + 1,
    label: String(index + 1),
    'aria-label': t('programme.week', { number: index + 1 }),
  }));

  function openSession({ session, workout }: SessionProgress): void {
    if (workout === null) {
      navigation.navigate('IntervalEditor', { programmeSessionId: session.id });
    } else {
      navigation.navigate('Summary', { workoutId: workout.id });
    }
  }

  return (
    <>
      <SegmentedControl<number>
        label={t('programme.weeks')}
        options={weekOptions}
        value={weekNumber}
        onChange={setWeekNumber}
      />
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
