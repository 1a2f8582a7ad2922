import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ExerciseId } from '@/domain/exercise/exercise';
import type { LocalDate } from '@/domain/plan/localDate';
import type { ProgramId } from '@/domain/program/enrollment';
import type { TemplateDefinition } from '@/domain/template/template';

export type WorkoutSection = 'templates' | 'exercises' | 'pace';

export type CoachStackParamList = {
  CoachHome: undefined;
  History: undefined;
};

export type TabParamList = {
  Plan: undefined;
  Coach: NavigatorScreenParams<CoachStackParamList> | undefined;
  Workout: { section: WorkoutSection; isCreatingTemplate?: boolean } | undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  DayDetail: { date: LocalDate };
  TemplateEditor: {
    /** Null creates a template on Save. */
    templateId: string | null;
    initialDefinition: TemplateDefinition;
    /** True if leaving would lose content even without an edit, as after an import. */
    hasUnsavedContent?: boolean;
  };
  ExerciseDetail: { exerciseId: ExerciseId };
  WorkoutLibrary: undefined;
  LibraryWorkoutDetail: { workoutId: string };
  ProgramDetail: { programId: ProgramId };
  ProgramSetup: { programId: ProgramId };
  /** Shows the active workout, and its summary once it has finished. */
  Player: undefined;
  SessionDetail: { sessionId: string };
  EditSession: { sessionId: string };
  /** Records a workout that was done without the phone, optionally for a plan entry. */
  AddPastWorkout: { planEntryId: string } | undefined;
  Settings: undefined;
  ExportData: undefined;
  RestoreBackup: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
