import { useSyncExternalStore } from 'react';

import type { PlayerSnapshot } from '@/domain/player/playerSnapshot';
import type { PlayerState } from '@/domain/player/playerState';

import { usePlayerController } from './PlayerControllerProvider';
import type { WorkoutRunner } from './workoutRunner';

function useRunnerValue<Value>(selectValue: (runner: WorkoutRunner) => Value): Value {
  const controller = usePlayerController();
  return useSyncExternalStore(controller.subscribe, () => {
    const runner = controller.getRunner();
    if (runner === null) throw new Error('the player was rendered before startWorkout');
    return selectValue(runner);
  });
}

export function useWorkoutRunner(): WorkoutRunner {
  return useRunnerValue((runner) => runner);
}

/** Re-renders on commands and transitions, but not on ticks. */
export function usePlayerState(): PlayerState {
  return useRunnerValue((runner) => runner.getState());
}

/** Re-renders on the ticks that change the selected value. */
export function useSnapshotValue<Value extends number | boolean | null>(
  selectValue: (snapshot: PlayerSnapshot) => Value,
): Value {
  return useRunnerValue((runner) => selectValue(runner.getSnapshot()));
}

export function useIsVoiceUnavailable(): boolean {
  return useRunnerValue((runner) => runner.isVoiceUnavailable());
}
