import { templateLimits } from '@/domain/template/limits';
import type { CycleInterval, CyclingDefinition, Effort } from '@/domain/template/template';
import { isInRange } from '@/domain/units/numbers';

import { createStages } from './createStages';
import { catchZwoError, ZwoError, type ZwoResult } from './zwoError';
import type { ZwoPhase, ZwoStep, ZwoWorkout } from './zwoWorkout';

function getEffort(power: number): Effort {
  // Rounded, because single-precision exporters write 90 % as 0.89999998.
  const ftpPct = Math.round(power * 100);
  if (ftpPct <= 75) return 'easy';
  if (ftpPct <= 89) return 'moderate';
  return ftpPct <= 118 ? 'hard' : 'sprint';
}

function mapPhase(phase: ZwoPhase, { stepNumber }: ZwoStep): CycleInterval {
  const cadenceRpm = phase.cadenceRpm === null ? null : Math.round(phase.cadenceRpm);
  if (cadenceRpm !== null && !isInRange(cadenceRpm, templateLimits.cadenceRpm)) {
    throw new ZwoError({ code: 'cadenceOutOfRange', stepNumber, value: cadenceRpm });
  }
  return { role: 'steady', durationSec: phase.length, effort: getEffort(phase.power), cadenceRpm };
}

/** Only easy riding is a recovery: the lower half of an over-under is still work. */
function getLoad({ effort }: CycleInterval): number {
  return effort === 'easy' ? 0 : 1;
}

export function createCyclingDefinition(workout: ZwoWorkout): ZwoResult<CyclingDefinition> {
  return catchZwoError(() => {
    // A ride has no speed from which a duration could be derived.
    if (workout.lengthUnit === 'metres') throw new ZwoError({ code: 'distanceBasedRide' });
    const stages = createStages(workout.steps, mapPhase, getLoad);
    return { type: 'cycling', name: workout.name, stages };
  });
}
