import type { TFunction } from 'i18next';

import { templateLimits as limits } from '@/domain/template/limits';
import type { TemplateType } from '@/domain/template/template';
import { formatMinutesAndSeconds } from '@/domain/units/duration';
import { weightRanges } from '@/domain/units/weight';
import { formatSpeedRangeError } from '@/i18n/formatSpeedRangeError';

import type { DisplayedUnits } from './parseFormValues';

/** The numeric fields of all template types, in the order in which the editors show them. */
export const fieldNames = [
  'repeatCount',
  'repCount',
  'durationSec',
  'workSec',
  'setCount',
  'restSec',
  'roundCount',
  'setRestSec',
  'weightKg',
  'speedKmh',
  'inclinePct',
  'cadenceRpm',
] as const;
export type FieldName = (typeof fieldNames)[number];

const titleKeys = {
  repeatCount: 'templates.stages.repeats',
  repCount: 'workout.measures.reps',
  durationSec: 'workout.measures.duration',
  workSec: 'workout.segmentKinds.work',
  setCount: 'workout.measures.sets',
  restSec: 'workout.segmentKinds.rest',
  roundCount: 'workout.measures.rounds',
  setRestSec: 'templates.tabata.setRest',
  weightKg: 'workout.measures.weight',
  speedKmh: 'workout.measures.speed',
  inclinePct: 'workout.measures.incline',
  cadenceRpm: 'workout.measures.cadence',
} as const;

export function getFieldTitle(t: TFunction, type: TemplateType, name: FieldName): string {
  const isSetDuration = type === 'strength' && name === 'durationSec';
  return t(isSetDuration ? 'templates.strength.modes.time' : titleKeys[name]);
}

/** States the valid range in the unit and notation in which the field is entered. */
export function getRangeMessage(
  t: TFunction,
  type: TemplateType,
  name: FieldName,
  { distanceUnit, weightUnit }: DisplayedUnits,
): string {
  switch (name) {
    case 'repeatCount':
      return t('templates.rangeErrors.repeats', limits.repeatCount);
    case 'repCount':
      return t('templates.rangeErrors.reps', limits.repCount);
    case 'durationSec':
    case 'workSec':
      return type === 'strength' || type === 'tabata'
        ? t('templates.rangeErrors.seconds', limits.durationSec)
        : t('templates.rangeErrors.duration', {
            min: formatMinutesAndSeconds(limits.durationSec.min),
            max: formatMinutesAndSeconds(limits.durationSec.max),
          });
    case 'setCount':
      return t('templates.rangeErrors.sets', limits.setCount);
    case 'restSec':
    case 'setRestSec':
      return t('templates.rangeErrors.rest', limits.restSec);
    case 'roundCount':
      return t('templates.rangeErrors.rounds', limits.roundCount);
    case 'weightKg':
      return t('templates.rangeErrors.weight', { ...weightRanges[weightUnit], unit: weightUnit });
    case 'speedKmh':
      return formatSpeedRangeError(distanceUnit, t);
    case 'inclinePct':
      return t('templates.rangeErrors.incline', limits.inclinePct);
    case 'cadenceRpm':
      return t('templates.rangeErrors.cadence', limits.cadenceRpm);
  }
}
