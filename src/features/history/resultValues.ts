import type { FormikErrors } from 'formik';
import type { TFunction } from 'i18next';

import {
  isValidNote,
  normalizeNote,
  sessionDistanceRanges,
  sessionLimits,
} from '@/domain/session/limits';
import type { EditableSessionFields } from '@/domain/session/session';
import { formatSessionDistance, parseSessionDistanceKm } from '@/domain/session/sessionDistance';
import type { DistanceUnit } from '@/domain/units/distance';
import {
  formatDurationText,
  formatMinutesAndSeconds,
  parseDurationSec,
  type DurationText,
} from '@/domain/units/duration';

/** The form values of `EditableSessionFields`. The duration's error is reported on `minutes`. */
export interface ResultValues extends DurationText {
  distance: string;
  perceivedEffort: number | null;
  note: string;
}

export interface ResultContext {
  /** A field whose text was not edited keeps this value, without rounding or validation. */
  originalFields: EditableSessionFields;
  distanceUnit: DistanceUnit;
}

export function createResultValues({ originalFields, distanceUnit }: ResultContext): ResultValues {
  const { activeSec, distanceKm, perceivedEffort, note } = originalFields;
  return {
    ...formatDurationText(activeSec),
    distance: distanceKm === null ? '' : formatSessionDistance(distanceKm, distanceUnit),
    perceivedEffort,
    note: note ?? '',
  };
}

function parseActiveSec(values: ResultValues, context: ResultContext): number | null {
  const { minutes, seconds } = createResultValues(context);
  return values.minutes === minutes && values.seconds === seconds
    ? context.originalFields.activeSec
    : parseDurationSec(values, sessionLimits.activeSec);
}

function parseDistanceKm({ distance }: ResultValues, context: ResultContext): number | null {
  return distance === createResultValues(context).distance
    ? context.originalFields.distanceKm
    : parseSessionDistanceKm(distance, context.distanceUnit);
}

export function validateResultValues(
  values: ResultValues,
  context: ResultContext,
  t: TFunction,
): FormikErrors<ResultValues> {
  const errors: FormikErrors<ResultValues> = {};
  if (parseActiveSec(values, context) === null) {
    errors.minutes = t('history.form.durationError', {
      min: formatMinutesAndSeconds(sessionLimits.activeSec.min),
      max: formatMinutesAndSeconds(sessionLimits.activeSec.max),
    });
  }
  if (values.distance.trim() !== '' && parseDistanceKm(values, context) === null) {
    const unit = context.distanceUnit;
    errors.distance = t('history.form.distanceError', { ...sessionDistanceRanges[unit], unit });
  }
  if (!isValidNote(values.note)) {
    errors.note = t('history.form.lengthError', { max: sessionLimits.noteLength.max });
  }
  return errors;
}

/** `values` must have passed `validateResultValues`. */
export function parseResultValues(
  values: ResultValues,
  context: ResultContext,
): EditableSessionFields {
  const activeSec = parseActiveSec(values, context);
  if (activeSec === null) throw new Error(`invalid duration ${values.minutes}:${values.seconds}`);
  return {
    activeSec,
    distanceKm: parseDistanceKm(values, context),
    perceivedEffort: values.perceivedEffort,
    note: normalizeNote(values.note),
  };
}
