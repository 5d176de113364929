import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Exercise } from '../../domain/exercise';
import type { MachineType } from '../../domain/workout';
import type { ScreenProps } from '../../navigation/routes';
import {
  MonitorCommandError,
  type CommandFailure,
} from '../../services/monitor/MonitorCommandError';
import { isActivePhase } from '../../services/monitor/monitorEvents';
import { useStores } from '../../stores/StoresContext';

type StartStage = 'notConnected' | 'otherMachine' | 'workoutRunning' | 'sending' | CommandFailure;

interface ExerciseStart {
  stage: StartStage;
  /** From 0 to 1. */
  progress: number;
  openConnect(): void;
  /** Continues although the connected machine differs from `expectedMachineType`. */
  acceptMachine(): void;
  /** Ends the running workout and starts the exercise. */
  confirmStart(): void;
  retry(): void;
}

/**
 * Programs `exercise` as soon as the monitor is connected and free, and then opens Live. A machine
 * other than `expectedMachineType` needs the user's confirmation.
 */
export function useExerciseStart(
  exercise: Exercise,
  expectedMachineType?: MachineType,
): ExerciseStart {
  const { connection, live } = useStores();
  const navigation = useNavigation<ScreenProps<'StartExercise'>['navigation']>();
  const isFocused = useIsFocused();
  const [progress, setProgress] = useState(0);
  const isConnected = useStore(connection, state => state.status === 'connected');
  // Until the first status arrives, it is unknown whether a workout is running.
  const isAwaitingStatus = useStore(
    connection,
    state => state.phase === null && !state.isStatusOverdue,
  );
  const isMonitorActive = useStore(connection, state => isActivePhase(state.phase));
  const isRecording = useStore(live, state => state.workoutId !== null);
  const isWorkoutRunning = isMonitorActive || isRecording;
  const machineType = useStore(connection, state => state.machineType);
  const [isMachineAccepted, setIsMachineAccepted] = useState(expectedMachineType === undefined);
  const isOtherMachine =
    !isMachineAccepted && machineType !== null && machineType !== expectedMachineType;

  const { mutate, reset, status, error } = useMutation({
    mutationFn: async () => {
      setProgress(0);
      if (live.getState().workoutId !== null) {
        await live.endWorkout();
      }
      await connection.programExercise(exercise, setProgress);
      live.armExercise(exercise);
    },
  });

  const openConnect = useCallback(
    () => navigation.navigate('Connect', { next: 'back' }),
    [navigation],
  );

  useEffect(() => {
    if (connection.getState().status !== 'connected') {
      openConnect();
    }
  }, [connection, openConnect]);

  const isReady =
    isFocused && isConnected && !isAwaitingStatus && !isOtherMachine && !isWorkoutRunning;
  useEffect(() => {
    if (isReady && status === 'idle') {
      mutate();
    }
  }, [isReady, status, mutate]);

  useEffect(() => {
    if (isFocused && status === 'success') {
      navigation.replace('Live');
    }
  }, [isFocused, status, navigation]);

  function getStage(): StartStage {
    if (status === 'error') {
      return error instanceof MonitorCommandError ? error.reason : 'rejected';
    }
    if (status !== 'idle') {
      return 'sending';
    }
    if (!isConnected) {
      return 'notConnected';
    }
    if (isOtherMachine && !isAwaitingStatus) {
      return 'otherMachine';
    }
    return isWorkoutRunning ? 'workoutRunning' : 'sending';
  }

  return {
    stage: getStage(),
    progress,
    openConnect,
    acceptMachine: () => setIsMachineAccepted(true),
    confirmStart: () => mutate(),
    retry: reset,
  };
}
