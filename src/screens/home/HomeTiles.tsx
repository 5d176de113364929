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
import { spacing } from '../../theme';
import { HomeTile } from './HomeTile';
import { useBestHint, useLastWorkoutHint, useProgrammeHint } from './useTileHints';

export function HomeTiles(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const lastWorkoutHint = useLastWorkoutHint();
  const programmeHint = useProgrammeHint();
  const bestHint = useBestHint();
  return (
    <>
      <View style={styles.row}>
        <HomeTile
          icon={Timer}
          title={t('home.exercises')}
          hint={t('home.exercisesHint')}
          onPress={() => navigate('Exercises')}
        />
        <HomeTile
          icon={History}
          title={t('home.history')}
          hint={lastWorkoutHint ?? t('home.historyHint')}
          onPress={() => navigate('History')}
        />
      </View>
      <View style={styles.row}>
        <HomeTile
          icon={CalendarDays}
          title={t('home.programme')}
          hint={programmeHint ?? t('home.programmeHint')}
          onPress={() => navigate('Programme')}
        />
        <HomeTile
          icon={Trophy}
          title={t('home.progress')}
          hint={bestHint ?? t('home.progressHint')}
          onPress={() => navigate('Progress')}
        />
      </View>
      <View style={styles.row}>
        <HomeTile
          icon={Settings}
          title={t('home.settings')}
          hint={t('home.settingsHint')}
          onPress={() => navigate('Settings')}
        />
        <HomeTile
          icon={LifeBuoy}
          title={t('home.help')}
          hint={t('home.helpHint')}
          onPress={() => navigate('Help')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap },
});
