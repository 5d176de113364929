import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Screen } from '../../components';
import { spacing } from '../../theme';
import { APP_NAME } from '../../utils/appName';
import { HomeTiles } from './HomeTiles';
import { MonitorChip } from './MonitorChip';
import { SignInExpiredCard } from './SignInExpiredCard';
import { WeekCard } from './WeekCard';
import { WorkoutHero } from './WorkoutHero';

export function HomeScreen(): ReactElement {
  return (
    <Screen>
      <View style={styles.header}>
        <AppText role="heading" variant="display">
          {APP_NAME}
        </AppText>
        <MonitorChip />
      </View>
      <WorkoutHero />
      <SignInExpiredCard />
      <WeekCard />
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
});
