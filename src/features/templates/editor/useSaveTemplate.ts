import type { TemplateDefinition } from '@/domain/template/template';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useCreateTemplate, useUpdateTemplate } from '@/queries/templates';
import { showToast } from '@/ui/toast';

interface TemplateSaving {
  saveTemplate: (definition: TemplateDefinition, onError: () => void) => void;
  isSaved: boolean;
  hasFailed: boolean;
}

/** Updates the template, or creates one if `templateId` is null. The caller shows a failure. */
export function useSaveTemplate(templateId: string | null): TemplateSaving {
  const { t } = useTranslation();
  const creation = useCreateTemplate({ showsOwnError: true });
  const update = useUpdateTemplate({ showsOwnError: true });
  const { isSuccess, isError } = templateId === null ? creation : update;

  function saveTemplate(definition: TemplateDefinition, onError: () => void): void {
    const callbacks = {
      onSuccess: () => showToast(t('templates.saved', { name: definition.name.trim() })),
      onError,
    };
    if (templateId === null) creation.mutate(definition, callbacks);
    else update.mutate({ id: templateId, definition }, callbacks);
  }

  return { saveTemplate, isSaved: isSuccess, hasFailed: isError };
}
