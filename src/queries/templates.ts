import type { UseQueryResult } from '@tanstack/react-query';

import {
  countUpcomingEntries,
  createTemplate,
  deleteTemplates,
  findTemplate,
  listTemplates,
  updateTemplate,
} from '@/database/templateRepository';
import type { LocalDate } from '@/domain/plan/localDate';
import type { Template, TemplateDefinition } from '@/domain/template/template';

import {
  useDatabaseMutation,
  type DatabaseMutation,
  type DatabaseMutationOptions,
} from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useTemplates(): UseQueryResult<Template[]> {
  return useDatabaseQuery(['templates'], listTemplates);
}

/** The result is null if `templateId` is null or the template is deleted. */
export function useTemplate(templateId: string | null): UseQueryResult<Template | null> {
  return useDatabaseQuery(['template', templateId], async (executor) =>
    templateId === null ? null : findTemplate(executor, templateId),
  );
}

export function useUpcomingEntryCount(
  templateIds: readonly string[],
  today: LocalDate,
): UseQueryResult<number> {
  return useDatabaseQuery(['upcomingEntryCount', templateIds, today], (executor) =>
    countUpcomingEntries(executor, templateIds, today),
  );
}

export function useCreateTemplate(
  options?: DatabaseMutationOptions,
): DatabaseMutation<TemplateDefinition, Template> {
  return useDatabaseMutation(createTemplate, options);
}

export function useUpdateTemplate(
  options?: DatabaseMutationOptions,
): DatabaseMutation<Pick<Template, 'id' | 'definition'>> {
  return useDatabaseMutation(updateTemplate, options);
}

export function useDeleteTemplates(): DatabaseMutation<readonly string[]> {
  return useDatabaseMutation(deleteTemplates);
}
