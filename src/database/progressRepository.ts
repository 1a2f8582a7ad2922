import { getExercise } from '@/domain/exercise/catalog';
import type { ExerciseId } from '@/domain/exercise/exercise';
import type { DatedSetValues, ExerciseHistory, SetValues } from '@/domain/session/exerciseProgress';
import type { PreviousMaxima } from '@/domain/session/personalRecords';
import type { Session, SessionSegment } from '@/domain/session/session';

import type { SqlExecutor } from './database';
import { selectSessions } from './sessionRows';
import { newestSessionFirstClause } from './sessionTables';

// These select the same sets and values as `getSetMaxima` does for an unsaved session.
const exerciseSetCondition = 'exercise_id = ? AND is_completed = 1 AND actual_rep_count IS NOT 0';
const exerciseSetsClauses = `
  FROM session_segments JOIN sessions ON sessions.id = session_id WHERE ${exerciseSetCondition}`;
const timedSetDurationExpression = 'iif(planned_rep_count IS NULL, longest_attempt_sec, NULL)';
const setMaximaColumns = `max(actual_weight_kg) AS weightKg, max(actual_rep_count) AS repCount,
  max(${timedSetDurationExpression}) AS durationSec`;

/** Reads sessions newest first and stops at the limit, instead of sorting every set. */
const latestSessionIdsQuery = `
  SELECT id FROM sessions
  WHERE EXISTS (SELECT 1 FROM session_segments WHERE session_id = sessions.id AND ${exerciseSetCondition})
  ${newestSessionFirstClause} LIMIT ?`;

async function getLongestRunKm(executor: SqlExecutor, beforeMs: number): Promise<number | null> {
  const [row] = await executor.execute<{ distanceKm: number | null }>(
    `SELECT max(distance_km) AS distanceKm FROM sessions WHERE type = 'running' AND started_at < ?`,
    [beforeMs],
  );
  return row?.distanceKm ?? null;
}

/** The results that `session` must exceed to set a record. `session` need not be saved. */
export async function getPreviousMaxima(
  executor: SqlExecutor,
  { type, startedAt, segments }: Session,
): Promise<PreviousMaxima> {
  const exercises: PreviousMaxima['exercises'] = [];
  for (const exerciseId of new Set(segments.flatMap((segment) => segment.exerciseId ?? []))) {
    const [maxima] = await executor.execute<SetValues>(
      `SELECT ${setMaximaColumns} ${exerciseSetsClauses} AND started_at < ?`,
      [exerciseId, startedAt],
    );
    if (maxima !== undefined) exercises.push({ exerciseId, ...maxima });
  }
  const runDistanceKm = type === 'running' ? await getLongestRunKm(executor, startedAt) : null;
  return { exercises, runDistanceKm };
}

/**
 * Returns null if no set of the exercise was completed. The best set is the longest for a hold,
 * and otherwise the heaviest with the most repetitions; of equal sets it is the earliest.
 */
export async function findExerciseHistory(
  executor: SqlExecutor,
  exerciseId: ExerciseId,
  sessionCount: number,
): Promise<ExerciseHistory | null> {
  const bestSetOrder = getExercise(exerciseId).isHold
    ? 'durationSec DESC, weightKg DESC, repCount DESC'
    : 'weightKg DESC, repCount DESC, durationSec DESC';
  const [bestSet] = await executor.execute<DatedSetValues>(
    `SELECT local_date AS localDate, actual_weight_kg AS weightKg, actual_rep_count AS repCount,
       ${timedSetDurationExpression} AS durationSec
     ${exerciseSetsClauses} ORDER BY ${bestSetOrder}, started_at LIMIT 1`,
    [exerciseId],
  );
  if (bestSet === undefined) return null;
  const sessionMaxima = await executor.execute<DatedSetValues>(
    `SELECT local_date AS localDate, ${setMaximaColumns}
     ${exerciseSetsClauses} AND session_id IN (${latestSessionIdsQuery})
     GROUP BY session_id ORDER BY local_date, started_at`,
    [exerciseId, exerciseId, sessionCount],
  );
  return { bestSet, sessionMaxima };
}

/** The completed sets of the exercise in the latest session that has any. */
export async function listPreviousExerciseSets(
  executor: SqlExecutor,
  exerciseId: ExerciseId,
): Promise<SessionSegment[]> {
  const [session] = await selectSessions(executor, `WHERE id = (${latestSessionIdsQuery})`, [
    exerciseId,
    1,
  ]);
  return session?.segments.filter((set) => set.exerciseId === exerciseId && set.isCompleted) ?? [];
}
