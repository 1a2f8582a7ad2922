import type { FormikErrors } from 'formik';
import type { TFunction } from 'i18next';

import type { LocalDate } from '@/domain/plan/localDate';
import type { PastWorkout } from '@/domain/session/createManualSession';
import { hasDistance } from '@/domain/session/sessionDistance';
import { compileTimeline } from '@/domain/template/compileTimeline';
import { templateLimits } from '@/domain/template/limits';
import { getTimelineTotals } from '@/domain/template/segment';
import type { Template, TemplateType } from '@/domain/template/template';
import { isValidTemplateName } from '@/domain/template/templateName';
import type { DistanceUnit } from '@/domain/units/distance';

import {
  createResultValues,
  parseResultValues,
  validateResultValues,
  type ResultContext,
  type ResultValues,
} from './resultValues';

export interface PastWorkoutValues extends ResultValues {
  template: Template | null;
  /** Applies only without a template. If blank, the workout is named after its type. */
  name: string;
  type: TemplateType;
  localDate: LocalDate;
}

const totalsWithoutTemplate = { durationSec: 30 * 60, distanceKm: null };

function createResultContext(template: Template | null, distanceUnit: DistanceUnit): ResultContext {
  const { durationSec: activeSec, distanceKm } =
    template === null
      ? totalsWithoutTemplate
      : getTimelineTotals(compileTimeline(template.definition));
  return {
    originalFields: { activeSec, distanceKm, perceivedEffort: null, note: null },
    distanceUnit,
  };
}

/** The values that choosing `template` prefills. */
export function createTemplateValues(
  template: Template | null,
  distanceUnit: DistanceUnit,
): Pick<PastWorkoutValues, 'template' | 'type' | 'minutes' | 'seconds' | 'distance'> {
  const context = createResultContext(template, distanceUnit);
  const { minutes, seconds, distance } = createResultValues(context);
  return { template, type: template?.definition.type ?? 'strength', minutes, seconds, distance };
}

function getWorkoutName({ template, name, type }: PastWorkoutValues, t: TFunction): string {
  if (template !== null) return template.definition.name;
  return name.trim() === '' ? t(`workout.types.${type}`) : name.trim();
}

/** A distance that was typed before the type changed stays in the form but is not used. */
function clearHiddenDistance(values: PastWorkoutValues): ResultValues {
  return hasDistance(values.type) ? values : { ...values, distance: '' };
}

export function validatePastWorkoutValues(
  values: PastWorkoutValues,
  distanceUnit: DistanceUnit,
  t: TFunction,
): FormikErrors<PastWorkoutValues> {
  const context = createResultContext(values.template, distanceUnit);
  const errors = validateResultValues(clearHiddenDistance(values), context, t);
  if (isValidTemplateName(getWorkoutName(values, t))) return errors;
  return { ...errors, name: t('history.form.lengthError', { max: templateLimits.nameLength.max }) };
}

/** `values` must have passed `validatePastWorkoutValues`. */
export function parsePastWorkoutValues(
  values: PastWorkoutValues,
  distanceUnit: DistanceUnit,
  t: TFunction,
): Omit<PastWorkout, 'id' | 'slot'> {
  const { template, type, localDate } = values;
  const context = createResultContext(template, distanceUnit);
  const result = parseResultValues(clearHiddenDistance(values), context);
  return { ...result, template, type, localDate, name: getWorkoutName(values, t) };
}
