export type EffortLevel = 'veryEasy' | 'easy' | 'moderate' | 'hard' | 'allOut';

/** The verbal anchor of a perceived effort from 1 to 10. */
export function getEffortLevel(perceivedEffort: number): EffortLevel {
  if (perceivedEffort <= 2) return 'veryEasy';
  if (perceivedEffort <= 4) return 'easy';
  if (perceivedEffort <= 6) return 'moderate';
  return perceivedEffort <= 8 ? 'hard' : 'allOut';
}
