import { templateLimits } from '@/domain/template/limits';
import type { RunInterval, RunningDefinition } from '@/domain/template/template';
import { convertFromKm, convertToKm, type DistanceUnit } from '@/domain/units/distance';
import { isInRange, roundToDigits } from '@/domain/units/numbers';
import { speedRanges } from '@/domain/units/speed';

import { createStages } from './createStages';
import { catchZwoError, ZwoError, type ZwoResult } from './zwoError';
import type { LengthUnit, Race, ZwoPhase, ZwoStep, ZwoWorkout } from './zwoWorkout';

interface RunningOptions {
  /** The speed at power 1, in the race that `getReferenceRace` returns. */
  referenceSpeedKmh: number;
  /** Speeds are rounded to 0.1 in this unit, so that a treadmill can be set to them. */
  distanceUnit: DistanceUnit;
  /** Applies if the file declares no unit; such files exist with both. */
  assumedLengthUnit: LengthUnit;
}

const raceDistancesKm: Record<Race, number> = {
  mile: convertToKm(1, 'mi'),
  fiveKm: 5,
  tenKm: 10,
  halfMarathon: 21.0975,
  marathon: 42.195,
};

/** Riegel's formula: race time grows with distance^1.06, so speed falls with distance^0.06. */
const riegelSpeedExponent = 0.06;
/** As a fraction this would be a 50 % incline, so a file that reaches it uses percentages. */
const minPercentageIncline = 0.5;
/** The approximate extra energy cost of running per percent of incline. */
const loadPerInclinePct = 0.045;

/** The race whose speed the user is asked for. */
export function getReferenceRace({ steps }: ZwoWorkout): Race | null {
  return steps.find((step) => step.race !== null)?.race ?? null;
}

function getRaceSpeedRatio(race: Race | null, referenceRace: Race | null): number {
  if (race === null || referenceRace === null) return 1;
  return (raceDistancesKm[referenceRace] / raceDistancesKm[race]) ** riegelSpeedExponent;
}

function fitSpeedKmh(speedKmh: number, unit: DistanceUnit, { stepNumber }: ZwoStep): number {
  const value = roundToDigits(convertFromKm(speedKmh, unit), 1);
  if (isInRange(value, speedRanges[unit])) return convertToKm(value, unit);
  throw new ZwoError({ code: 'speedOutOfRange', stepNumber, value });
}

function fitInclinePct(inclinePct: number, { stepNumber }: ZwoStep): number {
  const value = roundToDigits(inclinePct, 1);
  if (isInRange(value, templateLimits.inclinePct)) return value;
  throw new ZwoError({ code: 'inclineOutOfRange', stepNumber, value });
}

function hasPercentageInclines({ steps }: ZwoWorkout): boolean {
  return steps
    .flatMap((step) => step.phases)
    .some((phase) => Math.abs(phase.incline) >= minPercentageIncline);
}

function getLoad({ speedKmh, inclinePct }: RunInterval): number {
  return speedKmh * (1 + loadPerInclinePct * inclinePct);
}

export function createRunningDefinition(
  workout: ZwoWorkout,
  { referenceSpeedKmh, distanceUnit, assumedLengthUnit }: RunningOptions,
): ZwoResult<RunningDefinition> {
  const referenceRace = getReferenceRace(workout);
  const inclineScale = hasPercentageInclines(workout) ? 1 : 100;
  const isDistanceBased = (workout.lengthUnit ?? assumedLengthUnit) === 'metres';

  function mapPhase({ length, power, incline }: ZwoPhase, step: ZwoStep): RunInterval {
    const raceSpeedKmh = referenceSpeedKmh * getRaceSpeedRatio(step.race, referenceRace);
    const speedKmh = fitSpeedKmh(raceSpeedKmh * power, distanceUnit, step);
    return {
      role: 'steady',
      durationSec: isDistanceBased ? (length / 1000 / speedKmh) * 3600 : length,
      speedKmh,
      inclinePct: fitInclinePct(incline * inclineScale, step),
    };
  }

  return catchZwoError(() => ({
    type: 'running',
    name: workout.name,
    stages: createStages(workout.steps, mapPhase, getLoad),
  }));
}
