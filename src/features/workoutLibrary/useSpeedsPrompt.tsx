import { useState, type ReactElement } from 'react';

import { PersonalSpeedsSheet } from '@/components/PersonalSpeedsSheet';
import { hasPersonalSpeeds } from '@/domain/library/personalSpeeds';
import type { WorkoutSettings } from '@/domain/library/workoutContent';
import type { WorkoutRequirements } from '@/domain/library/workoutRequirements';
import { useSettings } from '@/queries/settings';

type Action = (settings: WorkoutSettings) => void;

interface SpeedsPrompt {
  /** Runs `action` at once or, if speeds are required and unknown, after the user has saved them. */
  runWithSpeeds: (action: Action) => void;
  speedsSheet: ReactElement | null;
}

export function useSpeedsPrompt({ usesPersonalSpeeds }: WorkoutRequirements): SpeedsPrompt {
  const settings = useSettings();
  const [pending, setPending] = useState<{ action: Action } | null>(null);
  return {
    runWithSpeeds: (action) => {
      if (usesPersonalSpeeds && !hasPersonalSpeeds(settings)) setPending({ action });
      else action(settings);
    },
    speedsSheet: pending && (
      <PersonalSpeedsSheet
        onClose={() => setPending(null)}
        onSaved={(speeds) => pending.action({ ...settings, ...speeds })}
      />
    ),
  };
}
