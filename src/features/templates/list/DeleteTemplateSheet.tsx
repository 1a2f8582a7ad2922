import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Template } from '@/domain/template/template';
import { useUpcomingEntryCount } from '@/queries/templates';
import { useToday } from '@/services/useToday';
import { ConfirmationSheet } from '@/ui/ConfirmationSheet';
import { QueryContent } from '@/ui/QueryContent';
import { Sheet } from '@/ui/Sheet';

interface DeleteTemplateSheetProps {
  template: Template;
  onConfirm: () => void;
  onClose: () => void;
}

/** Offers the deletion only once it can state how many plan entries go with the template. */
export function DeleteTemplateSheet({
  template,
  onConfirm,
  onClose,
}: DeleteTemplateSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const entryCountQuery = useUpcomingEntryCount(template.id, useToday());
  const title = t('templates.deletion.title', { name: template.definition.name });

  if (entryCountQuery.isPending) return null;
  if (entryCountQuery.isError) {
    return (
      <Sheet title={title} onClose={onClose}>
        <QueryContent query={entryCountQuery}>{() => null}</QueryContent>
      </Sheet>
    );
  }
  return (
    <ConfirmationSheet
      title={title}
      message={
        entryCountQuery.data === 0
          ? t('templates.deletion.message')
          : t('templates.deletion.messageWithEntries', { count: entryCountQuery.data })
      }
      confirmTitle={t('templates.deletion.confirm')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
