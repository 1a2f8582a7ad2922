import type { UseQueryResult } from '@tanstack/react-query';

import { addLibraryTemplate, findIdenticalTemplate } from '@/database/libraryRepository';
import type { Template, TemplateDefinition } from '@/domain/template/template';

import { useDatabaseMutation, type DatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useIdenticalTemplate(
  definition: TemplateDefinition,
): UseQueryResult<Template | null> {
  return useDatabaseQuery(['identicalTemplate', definition], (executor) =>
    findIdenticalTemplate(executor, definition),
  );
}

export function useAddLibraryTemplate(): DatabaseMutation<TemplateDefinition> {
  return useDatabaseMutation(addLibraryTemplate);
}
