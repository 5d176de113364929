import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ConnectScreen } from '../screens/connect/ConnectScreen';
import { LiveScreen } from '../screens/live/LiveScreen';
import { SummaryScreen } from '../screens/summary/SummaryScreen';
import { StrokesScreen } from '../screens/strokes/StrokesScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { ExercisesScreen } from '../screens/exercises/ExercisesScreen';
import { IntervalEditorScreen } from '../screens/intervalEditor/IntervalEditorScreen';
import { GhostEditorScreen } from '../screens/ghostEditor/GhostEditorScreen';
import { PlanImportScreen } from '../screens/planImport/PlanImportScreen';
import { StartExerciseScreen } from '../screens/startExercise/StartExerciseScreen';
import { ProgrammeScreen } from '../screens/programme/ProgrammeScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { EffortsScreen } from '../screens/efforts/EffortsScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { DataScreen } from '../screens/data/DataScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { HeartRateSettingsScreen } from '../screens/heartRateSettings/HeartRateSettingsScreen';
import { LanguageScreen } from '../screens/language/LanguageScreen';
import { LogbookScreen } from '../screens/logbook/LogbookScreen';
import { AboutScreen } from '../screens/about/AboutScreen';
import { HelpScreen } from '../screens/help/HelpScreen';
import { useTheme } from '../theme';
import type { RootStackParams } from './routes';
import { useWorkoutNavigation } from './useWorkoutNavigation';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactElement {
  useWorkoutNavigation();
  const screenOptions: NativeStackNavigationOptions = {
    headerShown: false,
    // iOS asks the top screen for the status bar's appearance, and so ignores `StatusBar`.
    statusBarStyle: useTheme().isDark ? 'light' : 'dark',
    // From iOS 26 a swipe anywhere goes back by default, which would take a drag from a chart.
    fullScreenGestureEnabled: false,
  };
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Connect" component={ConnectScreen} />
      <Stack.Screen
        name="Live"
        component={LiveScreen}
        options={{ gestureEnabled: false, autoHideHomeIndicator: true, statusBarHidden: true }}
      />
      <Stack.Screen name="Summary" component={SummaryScreen} />
      <Stack.Screen name="Strokes" component={StrokesScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Exercises" component={ExercisesScreen} />
      <Stack.Screen name="IntervalEditor" component={IntervalEditorScreen} />
      <Stack.Screen name="GhostEditor" component={GhostEditorScreen} />
      <Stack.Screen name="PlanImport" component={PlanImportScreen} />
      <Stack.Screen name="StartExercise" component={StartExerciseScreen} />
      <Stack.Screen name="Programme" component={ProgrammeScreen} />
      <Stack.Screen name="Progress" component={ProgressScreen} />
      <Stack.Screen name="Efforts" component={EffortsScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Data" component={DataScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="HeartRateSettings" component={HeartRateSettingsScreen} />
      <Stack.Screen name="Language" component={LanguageScreen} />
      <Stack.Screen name="Logbook" component={LogbookScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
    </Stack.Navigator>
  );
}
