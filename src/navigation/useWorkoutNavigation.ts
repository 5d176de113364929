import {
  CommonActions,
  NavigationContainerRefContext,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../stores/StoresContext';
import type { RootStackParams } from './routes';

/** Screens that hold no input, so that Summary can replace everything above Home. */
const REPLACEABLE_SCREENS: (keyof RootStackParams)[] = ['Home', 'Live', 'Summary'];

function openSummary(navigation: NavigationContainerRef<ParamListBase>, workoutId: string): void {
  const routes = navigation.getRootState()?.routes ?? [];
  const focusedName = routes.at(-1)?.name;
  // That screen has ended the workout itself, and is about to open Live with the next one.
  if (focusedName === 'StartExercise') {
    return;
  }
  const keptRoutes = REPLACEABLE_SCREENS.some(name => name === focusedName)
    ? routes.slice(0, 1)
    : routes.filter(route => route.name !== 'Live');
  navigation.dispatch(
    CommonActions.reset({
      index: keptRoutes.length,
      routes: [
        ...keptRoutes.map(({ key, name, params }) => ({ key, name, params })),
        { name: 'Summary', params: { workoutId } },
      ],
    }),
  );
}

/** The Summary of a reopened workout stays in front, because it offers the way to Live itself. */
function shouldOpenLive(
  navigation: NavigationContainerRef<ParamListBase>,
  workoutId: string,
): boolean {
  const route = navigation.getCurrentRoute();
  const params: { workoutId?: string } = route?.params ?? {};
  return route?.name === 'Home' || (route?.name === 'Summary' && params.workoutId !== workoutId);
}

/**
 * Opens Summary for a workout that has finished or was recovered at launch, and Live for one that
 * starts on Home or Summary. Any other screen stays in front, because it may hold unsaved input.
 */
export function useWorkoutNavigation(): void {
  const { live } = useStores();
  const navigation = useContext(NavigationContainerRefContext);
  const endedWorkoutId = useStore(
    live,
    state => state.finishedWorkoutId ?? state.recoveredWorkoutId,
  );

  useEffect(() => {
    if (navigation === undefined || endedWorkoutId === null) {
      return;
    }
    const { workoutId: openWorkoutId } = live.getState();
    const hasNextWorkoutStarted = openWorkoutId !== null && openWorkoutId !== endedWorkoutId;
    const isLiveFocused = navigation.getCurrentRoute()?.name === 'Live';
    if (!(hasNextWorkoutStarted && isLiveFocused)) {
      openSummary(navigation, endedWorkoutId);
    }
    live.clearWorkoutNotices();
  }, [endedWorkoutId, live, navigation]);

  const workoutId = useStore(live, state => state.workoutId);
  useEffect(() => {
    if (navigation !== undefined && workoutId !== null && shouldOpenLive(navigation, workoutId)) {
      navigation.navigate('Live', undefined, { pop: true });
    }
  }, [navigation, workoutId]);
}
