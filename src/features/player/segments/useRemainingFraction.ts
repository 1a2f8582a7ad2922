import { useLayoutEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { usePlayerState, useWorkoutRunner } from '@/activeWorkout/useActiveWorkout';
import { getPlayerSnapshot } from '@/domain/player/playerSnapshot';
import { getSegmentDurationMs } from '@/domain/player/segmentTiming';

/** Falls from 1 to 0 over the current segment, as one animation on the UI thread. */
export function useRemainingFraction(): SharedValue<number> {
  const state = usePlayerState();
  const { getNowMs } = useWorkoutRunner();
  const fraction = useSharedValue(1);

  useLayoutEffect(() => {
    const durationMs = getSegmentDurationMs(state);
    const { segmentRemainingMs } = getPlayerSnapshot(state, getNowMs());
    if (durationMs === null || segmentRemainingMs === null) return;
    fraction.set(segmentRemainingMs / durationMs);
    if (state.status !== 'running') return;
    // This animation is information. With reduced motion it would jump to its end.
    const config = {
      duration: segmentRemainingMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    fraction.set(withTiming(0, config));
  }, [fraction, getNowMs, state]);

  return fraction;
}
