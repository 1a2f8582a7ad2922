import isEqual from 'fast-deep-equal';

import type { Template, TemplateDefinition } from '@/domain/template/template';

import type { SqlExecutor } from './database';
import { selectTemplates } from './selectTemplates';
import { createTemplate } from './templateRepository';
import type { WriteContext } from './writeContext';

/** An added library workout keeps no reference to the library, so it is found by its content. */
export async function findIdenticalTemplate(
  executor: SqlExecutor,
  definition: TemplateDefinition,
): Promise<Template | null> {
  const candidates = await selectTemplates(executor, 'WHERE name = ? AND is_deleted = 0', [
    definition.name,
  ]);
  return candidates.find((template) => isEqual(template.definition, definition)) ?? null;
}

/** Idempotent: it writes nothing while the user has an unedited copy. */
export async function addLibraryTemplate(
  context: WriteContext,
  definition: TemplateDefinition,
): Promise<void> {
  const existingTemplate = await findIdenticalTemplate(context.transaction, definition);
  if (existingTemplate === null) await createTemplate(context, definition);
}
