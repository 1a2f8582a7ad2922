import type { UseQueryResult } from '@tanstack/react-query';

import {
  findExerciseHistory,
  getPreviousMaxima,
  listPreviousExerciseSets,
} from '@/database/progressRepository';
import type { ExerciseId } from '@/domain/exercise/exercise';
import type { ExerciseHistory } from '@/domain/session/exerciseProgress';
import type { PreviousMaxima } from '@/domain/session/personalRecords';
import type { Session, SessionSegment } from '@/domain/session/session';

import { useDatabaseQuery } from './useDatabaseQuery';

export function usePreviousMaxima(session: Session): UseQueryResult<PreviousMaxima> {
  return useDatabaseQuery(['previousMaxima', session.id], (executor) =>
    getPreviousMaxima(executor, session),
  );
}

export function useExerciseHistory(
  exerciseId: ExerciseId,
  sessionCount: number,
): UseQueryResult<ExerciseHistory | null> {
  return useDatabaseQuery(['exerciseHistory', exerciseId, sessionCount], (executor) =>
    findExerciseHistory(executor, exerciseId, sessionCount),
  );
}

/** The completed sets of the exercise in the latest session that has any. */
export function usePreviousExerciseSets(exerciseId: ExerciseId): UseQueryResult<SessionSegment[]> {
  return useDatabaseQuery(['previousExerciseSets', exerciseId], (executor) =>
    listPreviousExerciseSets(executor, exerciseId),
  );
}
