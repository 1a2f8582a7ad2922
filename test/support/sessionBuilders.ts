import type { ExerciseId } from '@/domain/exercise/exercise';
import type { LocalDate } from '@/domain/plan/localDate';
import type { Session, SessionSegment } from '@/domain/session/session';
import { createSessionItems } from '@/domain/session/sessionResults';
import { createDefaultStrengthItem } from '@/domain/template/defaults';
import { buildSession, buildTemplate } from '@dev/scenarios/scenarioData';

/** The result of a segment that was skipped at once or never reached. */
export const skippedResult = { isCompleted: false, actualSec: 0, longestAttemptSec: 0 };

/** Overrides the results of the segments at the given indexes. */
export function overrideSegmentResults(
  session: Session,
  resultsByIndex: Record<number, Partial<SessionSegment>>,
): Session {
  const segments = session.segments.map((segment, index) => ({
    ...segment,
    ...resultsByIndex[index],
  }));
  return { ...session, segments, items: createSessionItems(segments) };
}

/** A session without a template that has one set of the exercise for each of `results`. */
export function buildExerciseSession(
  exerciseId: ExerciseId,
  date: LocalDate,
  ...results: Partial<SessionSegment>[]
): Session {
  const template = buildTemplate(exerciseId, {
    type: 'strength',
    name: 'Single exercise',
    isCircuit: false,
    items: [{ ...createDefaultStrengthItem(exerciseId), setCount: results.length, restSec: 0 }],
  });
  return overrideSegmentResults({ ...buildSession(template, date), templateId: null }, results);
}
