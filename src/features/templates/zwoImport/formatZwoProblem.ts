import type { TFunction } from 'i18next';

import { maxStagesDurationSec, templateLimits } from '@/domain/template/limits';
import type { DistanceUnit } from '@/domain/units/distance';
import type { NumberRange } from '@/domain/units/numbers';
import { speedRanges, speedUnitSymbols } from '@/domain/units/speed';
import { maxZwoMegabyteCount } from '@/serialization/zwo/parseZwo';
import type { ZwoProblem } from '@/serialization/zwo/zwoError';

/** The message that names the cause of `problem`, or the limit that it exceeds. */
export function formatZwoProblem(problem: ZwoProblem, unit: DistanceUnit, t: TFunction): string {
  const limitsByCode: Partial<Record<ZwoProblem['code'], Partial<NumberRange>>> = {
    fileTooLarge: { max: maxZwoMegabyteCount },
    stepTooShort: templateLimits.durationSec,
    cadenceOutOfRange: templateLimits.cadenceRpm,
    inclineOutOfRange: templateLimits.inclinePct,
    speedOutOfRange: speedRanges[unit],
    workoutTooLong: { max: maxStagesDurationSec / 3600 },
    tooManyStages: templateLimits.itemCount,
  };
  return t(`zwo.problems.${problem.code}`, {
    ...problem,
    ...limitsByCode[problem.code],
    unit: speedUnitSymbols[unit],
  });
}
