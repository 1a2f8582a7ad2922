import { trigger, triggerPattern, type HapticEvent } from 'react-native-haptic-feedback';

import type { HapticPattern, HapticsService } from '@/services/services';

const options = { enableVibrateFallback: true, ignoreAndroidSystemSettings: true };
const pulseGapMs = 150;

function createPulses(pulseCount: number, durationMs: number): HapticEvent[] {
  return Array.from({ length: pulseCount }, (_, pulseIndex) => ({
    type: 'continuous',
    time: pulseIndex * (durationMs + pulseGapMs),
    duration: durationMs,
    intensity: 1,
  }));
}

// The library's named types last at most 60 ms, which is easy to miss during exercise.
const pulsesByPattern: Record<Exclude<HapticPattern, 'countdown'>, HapticEvent[]> = {
  rest: createPulses(1, 500),
  work: createPulses(2, 300),
  switchSides: createPulses(3, 150),
  finish: createPulses(3, 500),
};

export const deviceHaptics: HapticsService = {
  playPattern(pattern) {
    if (pattern === 'countdown') trigger('impactHeavy', options);
    else triggerPattern(pulsesByPattern[pattern], options);
  },
};
