import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Info from 'lucide-react-native/icons/info';
import Play from 'lucide-react-native/icons/play';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { isEndedEarly, type Workout } from '../../domain/workout';

interface WorkoutNoticesProps {
  workout: Workout;
}

export function WorkoutNotices({ workout }: WorkoutNoticesProps): ReactElement {
  const { t } = useTranslation();
  const notices = [
    { name: 'recording', tone: 'success', icon: CircleDot, applies: workout.state === 'recording' },
    {
      name: 'interrupted',
      tone: 'warning',
      icon: Unplug,
      applies: workout.state === 'interrupted',
    },
    {
      name: 'endedEarly',
      tone: 'textSecondary',
      icon: CircleStop,
      // The outcome card reports an unfinished ghost race.
      applies: isEndedEarly(workout) && workout.ghost === null,
    },
    { name: 'includesRest', tone: 'textSecondary', icon: Info, applies: workout.includesRest },
    { name: 'demo', tone: 'textSecondary', icon: Play, applies: workout.kind === 'demo' },
  ] as const;
  return (
    <>
      {notices
        .filter(notice => notice.applies)
        .map(({ name, tone, icon }) => (
          <Banner
            key={name}
            tone={tone}
            icon={icon}
            title={t(`summary.notices.${name}`)}
            message={t(`summary.notices.${name}Message`)}
          />
        ))}
    </>
  );
}
