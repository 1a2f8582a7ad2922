import type { UseQueryResult } from '@tanstack/react-query';

import {
  enrollInProgram,
  leaveProgram,
  listEnrollments,
  listProgramProgress,
  rescheduleProgram,
  savePersonalSpeeds,
  type EnrollmentRequest,
} from '@/database/programRepository';
import type { PersonalSpeeds } from '@/domain/library/personalSpeeds';
import type { PlanEntry } from '@/domain/plan/planEntry';
import type { Enrollment } from '@/domain/program/enrollment';
import type { ProgramProgress } from '@/domain/program/programProgress';
import { useToday } from '@/services/useToday';

import {
  useDatabaseMutation,
  type DatabaseMutation,
  type DatabaseMutationOptions,
} from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useEnrollments(): UseQueryResult<Enrollment[]> {
  return useDatabaseQuery(['enrollments'], listEnrollments);
}

export function useProgramProgress(): UseQueryResult<ProgramProgress[]> {
  const today = useToday();
  return useDatabaseQuery(
    ['programProgress', today],
    (executor) => listProgramProgress(executor, today),
    { keepsPreviousData: true },
  );
}

export function useEnrollInProgram(
  options?: DatabaseMutationOptions,
): DatabaseMutation<EnrollmentRequest> {
  return useDatabaseMutation(enrollInProgram, options);
}

/** The input is the missed entry. */
export function useRescheduleProgram(): DatabaseMutation<PlanEntry> {
  return useDatabaseMutation(rescheduleProgram);
}

/** The input is the enrollment ID. */
export function useLeaveProgram(): DatabaseMutation<string> {
  return useDatabaseMutation(leaveProgram);
}

export function useSavePersonalSpeeds(): DatabaseMutation<PersonalSpeeds> {
  return useDatabaseMutation(savePersonalSpeeds);
}
