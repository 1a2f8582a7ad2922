import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n/TranslationProvider';
import { useUpcomingEntryCount } from '@/queries/templates';
import { useToday } from '@/services/useToday';
import { ConfirmationSheet } from '@/ui/ConfirmationSheet';
import { QueryContent } from '@/ui/QueryContent';
import { Sheet } from '@/ui/Sheet';

/** One template, or all templates of a program. */
export interface DeletionTarget {
  name: string;
  templateIds: string[];
}

interface DeleteTemplatesSheetProps {
  target: DeletionTarget;
  onConfirm: () => void;
  onClose: () => void;
}

/** Offers the deletion only once it can state how many plan entries it removes. */
export function DeleteTemplatesSheet({
  target: { name, templateIds },
  onConfirm,
  onClose,
}: DeleteTemplatesSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const entryCountQuery = useUpcomingEntryCount(templateIds, useToday());
  const count = templateIds.length;
  const isSingle = count === 1;
  const title = t(isSingle ? 'templates.deletion.title' : 'templates.deletion.programTitle', {
    name,
  });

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
      confirmTitle={
        isSingle
          ? t('templates.deletion.confirm')
          : t('templates.deletion.programConfirm', { count })
      }
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
