import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import History from 'lucide-react-native/icons/history';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Settings from 'lucide-react-native/icons/settings';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, useWindowClass, type WindowClass } from '../../theme';
import { HomeTile } from './HomeTile';
import { useBestHint, useLastWorkoutHint, useProgrammeHint } from './useTileHints';

function getColumnCount({ isLandscape, isNarrow, isTablet }: WindowClass): number {
  if (isLandscape || isTablet) {
    return 3;
  }
  return isNarrow ? 1 : 2;
}

export function HomeTiles(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const lastWorkoutHint = useLastWorkoutHint();
  const programmeHint = useProgrammeHint();
  const bestHint = useBestHint();
  const windowClass = useWindowClass();
  const columnCount = getColumnCount(windowClass);
  const isHorizontal = !windowClass.isTablet && columnCount !== 2;
  const tiles = [
    { route: 'Exercises', icon: Timer, title: t('home.exercises'), hint: t('home.exercisesHint') },
    {
      route: 'History',
      icon: History,
      title: t('home.history'),
      hint: lastWorkoutHint ?? t('home.historyHint'),
    },
    {
      route: 'Programme',
      icon: CalendarDays,
      title: t('home.programme'),
      hint: programmeHint ?? t('home.programmeHint'),
    },
    {
      route: 'Progress',
      icon: Trophy,
      title: t('home.progress'),
      hint: bestHint ?? t('home.progressHint'),
    },
    { route: 'Settings', icon: Settings, title: t('home.settings'), hint: t('home.settingsHint') },
    { route: 'Help', icon: LifeBuoy, title: t('home.help'), hint: t('home.helpHint') },
  ] as const;
  const rows = Array.from({ length: tiles.length / columnCount }, (_, rowIndex) =>
    tiles.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  return (
    <>
      {rows.map(row => (
        <View key={row[0].route} style={styles.row}>
          {row.map(({ route, ...tile }) => (
            <HomeTile
              key={route}
              {...tile}
              isHorizontal={isHorizontal}
              onPress={() => navigate(route)}
            />
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.gap },
});
