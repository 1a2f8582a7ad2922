import { getSetMaxima, setMeasures, type SetMeasure, type SetValues } from './exerciseProgress';
import type { Session } from './session';
import { getExercise } from '../exercise/catalog';
import type { ExerciseId } from '../exercise/exercise';
import { roundToDigits } from '../units/numbers';

export type RecordMeasure = SetMeasure | 'distanceKm';

export interface PersonalRecord {
  measure: RecordMeasure;
  /** Null for the longest run. */
  exerciseId: ExerciseId | null;
  value: number;
  previousValue: number;
}

/** The maxima over all sessions that started before a given session. */
export interface PreviousMaxima {
  exercises: (SetValues & { exerciseId: ExerciseId })[];
  runDistanceKm: number | null;
}

/** A smaller difference comes from unit conversion or timer jitter, not from the user. */
const fractionDigitCounts: Record<RecordMeasure, number> = {
  weightKg: 1,
  repCount: 0,
  durationSec: 0,
  distanceKm: 2,
};

function findRecord(
  subject: Pick<PersonalRecord, 'measure' | 'exerciseId'>,
  value: number | null,
  previousValue: number | null,
): PersonalRecord | null {
  if (value === null || previousValue === null) return null;
  const digitCount = fractionDigitCounts[subject.measure];
  const isRecord = roundToDigits(value, digitCount) > roundToDigits(previousValue, digitCount);
  return isRecord ? { ...subject, value, previousValue } : null;
}

/** The results of `session` that exceed an earlier result. A first attempt is never a record. */
export function findPersonalRecords(session: Session, previous: PreviousMaxima): PersonalRecord[] {
  const exerciseRecords = previous.exercises.flatMap(({ exerciseId, ...previousValues }) => {
    const values = getSetMaxima(session.segments.filter((set) => set.exerciseId === exerciseId));
    return setMeasures
      .filter((measure) => measure !== 'durationSec' || getExercise(exerciseId).isHold)
      .map((measure) =>
        findRecord({ measure, exerciseId }, values[measure], previousValues[measure]),
      );
  });
  const runRecord = findRecord(
    { measure: 'distanceKm', exerciseId: null },
    session.type === 'running' ? session.distanceKm : null,
    previous.runDistanceKm,
  );
  return [...exerciseRecords, runRecord].filter((record) => record !== null);
}
