import type { Template } from '@/domain/template/template';
import { fitTemplateName } from '@/domain/template/templateName';

/** `name` with `suffix`, shortened to the length limit and numbered if `templates` has it already. */
export function createUniqueName(
  templates: readonly Template[],
  name: string,
  suffix: string = '',
): string {
  const existingNames = new Set(templates.map((template) => template.definition.name));
  let uniqueName = fitTemplateName(name, suffix);
  for (let number = 2; existingNames.has(uniqueName); number += 1) {
    uniqueName = fitTemplateName(name, `${suffix} ${number}`);
  }
  return uniqueName;
}
