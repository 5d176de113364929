import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { EffortLengthId, EffortResult } from '../domain/efforts';
import type { Exercise } from '../domain/exercise';
import type { PlanContent } from '../domain/plan';
import type { MachineType } from '../domain/workout';

export type RootStackParams = {
  Home: undefined;
  /** `next` is what happens once connected; without it, the screen manages the monitor. */
  Connect: { next: 'live' | 'back' } | undefined;
  Live: undefined;
  Summary: { workoutId: string };
  Strokes: { workoutId: string };
  History: undefined;
  Exercises: undefined;
  IntervalEditor:
    { planId?: string; programmeSessionId?: string; template?: PlanContent } | undefined;
  GhostEditor: { planId?: string; template?: PlanContent } | undefined;
  PlanImport: undefined;
  StartExercise: { exercise: Exercise } | { ghostWorkoutId: string; stretch?: EffortResult };
  Programme: undefined;
  Progress: undefined;
  Efforts: { machineType: MachineType; isDemo: boolean; lengthId: EffortLengthId };
  Import: undefined;
  Data: undefined;
  Settings: undefined;
  HeartRateSettings: undefined;
  Language: undefined;
  Logbook: undefined;
  About: undefined;
  Help: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
