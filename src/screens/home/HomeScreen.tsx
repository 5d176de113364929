import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Screen } from '../../components';
import { spacing, useWindowClass } from '../../theme';
import { APP_NAME } from '../../utils/appName';
import { HomeTiles } from './HomeTiles';
import { MonitorChip } from './MonitorChip';
import { SignInExpiredCard } from './SignInExpiredCard';
import { WeekCard } from './WeekCard';
import { WorkoutHero } from './WorkoutHero';

export function HomeScreen(): ReactElement {
  const { isLandscape, isTablet } = useWindowClass();
  return (
    <Screen isWide={isLandscape || isTablet}>
      <View style={styles.header}>
        <AppText role="heading" variant="display">
          {APP_NAME}
        </AppText>
        <MonitorChip />
      </View>
      <View style={[styles.cards, isLandscape && styles.sideBySide]}>
        <View style={isLandscape ? styles.half : styles.hero}>
          <WorkoutHero />
        </View>
        <View style={[styles.status, isLandscape && styles.half]}>
          <SignInExpiredCard />
          <WeekCard />
        </View>
      </View>
      <HomeTiles />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: spacing.xs,
  },
  cards: { flexGrow: 2, gap: spacing.gap },
  sideBySide: { flexDirection: 'row' },
  hero: { flexGrow: 1 },
  status: { gap: spacing.gap },
  half: { flex: 1 },
});
