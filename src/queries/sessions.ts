import type { UseQueryResult } from '@tanstack/react-query';

import {
  correctSession,
  deleteSession,
  findSession,
  saveSession,
  type SessionCorrection,
  type SessionToSave,
} from '@/database/sessionRepository';
import type { Session } from '@/domain/session/session';

import { useDatabaseMutation, type DatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

/** The result is null if the session was deleted. */
export function useSession(sessionId: string): UseQueryResult<Session | null> {
  return useDatabaseQuery(['session', sessionId], (executor) => findSession(executor, sessionId));
}

export function useSaveSession(): DatabaseMutation<SessionToSave> {
  return useDatabaseMutation(saveSession, { showsOwnError: true });
}

export function useCorrectSession(): DatabaseMutation<SessionCorrection> {
  return useDatabaseMutation(correctSession, { showsOwnError: true });
}

export function useDeleteSession(): DatabaseMutation<string> {
  return useDatabaseMutation(deleteSession);
}
