import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ExerciseDetailScreen } from '@/features/exercises/ExerciseDetailScreen';
import { AddPastWorkoutScreen } from '@/features/history/AddPastWorkoutScreen';
import { EditSessionScreen } from '@/features/history/EditSessionScreen';
import { SessionDetailScreen } from '@/features/history/SessionDetailScreen';
import { DayDetailScreen } from '@/features/plan/DayDetailScreen';
import { PlayerScreen } from '@/features/player/PlayerScreen';
import { ExportDataScreen } from '@/features/settings/data/ExportDataScreen';
import { RestoreBackupScreen } from '@/features/settings/data/RestoreBackupScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { TemplateEditorScreen } from '@/features/templates/TemplateEditorScreen';
import { LibraryWorkoutDetailScreen } from '@/features/workoutLibrary/LibraryWorkoutDetailScreen';
import { ProgramDetailScreen } from '@/features/workoutLibrary/ProgramDetailScreen';
import { ProgramSetupScreen } from '@/features/workoutLibrary/ProgramSetupScreen';
import { WorkoutLibraryScreen } from '@/features/workoutLibrary/WorkoutLibraryScreen';
import type { RootStackParamList } from '@/routes';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

// Forms are pushed screens, because a native modal would cover the sheets and toasts.
const formOptions: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 300,
};

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, orientation: 'portrait_up' }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="DayDetail" component={DayDetailScreen} />
      <Stack.Screen
        name="TemplateEditor"
        component={TemplateEditorScreen}
        options={formOptions}
        // An open editor would otherwise receive the new templateId and save its form over it.
        getId={({ params }) => params.templateId ?? 'new'}
      />
      <Stack.Screen name="ExerciseDetail" component={ExerciseDetailScreen} />
      <Stack.Screen name="WorkoutLibrary" component={WorkoutLibraryScreen} />
      <Stack.Screen name="LibraryWorkoutDetail" component={LibraryWorkoutDetailScreen} />
      <Stack.Screen name="ProgramDetail" component={ProgramDetailScreen} />
      <Stack.Screen name="ProgramSetup" component={ProgramSetupScreen} />
      <Stack.Screen
        name="Player"
        component={PlayerScreen}
        options={{ ...formOptions, orientation: 'default' }}
      />
      <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
      <Stack.Screen name="EditSession" component={EditSessionScreen} options={formOptions} />
      <Stack.Screen name="AddPastWorkout" component={AddPastWorkoutScreen} options={formOptions} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="ExportData" component={ExportDataScreen} />
      <Stack.Screen name="RestoreBackup" component={RestoreBackupScreen} />
    </Stack.Navigator>
  );
}
