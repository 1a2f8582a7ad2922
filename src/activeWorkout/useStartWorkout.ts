import { useNavigation } from '@react-navigation/native';

import type { TemplateDefinition } from '@/domain/template/template';

import { usePlayerController } from './PlayerControllerProvider';

interface StartWorkoutRequest {
  definition: TemplateDefinition;
  templateId: string | null;
  /** If omitted, the session is linked to the template's open entry of the day, if any. */
  planEntryId?: string;
}

/** Starts a workout and opens the player. A workout that is already active is reopened instead. */
export function useStartWorkout(): (request: StartWorkoutRequest) => void {
  const controller = usePlayerController();
  const navigation = useNavigation();
  return ({ definition, templateId, planEntryId }) => {
    controller.startWorkout({ definition, templateId, planEntryId: planEntryId ?? null });
    // Rendering the player within the press event would delay the start cue.
    requestAnimationFrame(() => navigation.navigate('Player'));
  };
}
