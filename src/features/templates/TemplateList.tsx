import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TemplateTypeFilter } from '@/components/TemplateTypeFilter';
import type { Template, TemplateType } from '@/domain/template/template';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useTemplates } from '@/queries/templates';
import { QueryContent } from '@/ui/QueryContent';
import { screenMargin, spacing } from '@/ui/tokens';

import { EmptyTemplateList } from './list/EmptyTemplateList';
import { TemplateRows } from './list/TemplateRows';
import { useTemplateActions } from './list/useTemplateActions';

function LoadedTemplateList({ templates }: { templates: Template[] }): ReactElement {
  const { t } = useTranslation();
  const { editTemplate, startTemplate, openMenu, requestDeletion, sheet } =
    useTemplateActions(templates);
  const [typeFilter, setTypeFilter] = useState<TemplateType | null>(null);
  const matchingTemplates = templates.filter(
    ({ definition }) => typeFilter === null || definition.type === typeFilter,
  );

  // A new template is the first one. It must not be hidden by the filter or the scroll position.
  const [previousCount, setPreviousCount] = useState(templates.length);
  const [creationCount, setCreationCount] = useState(0);
  if (templates.length !== previousCount) setPreviousCount(templates.length);
  if (templates.length > previousCount) {
    setCreationCount(creationCount + 1);
    if (templates[0]?.definition.type !== typeFilter) setTypeFilter(null);
  }

  if (templates.length === 0) {
    return (
      <EmptyTemplateList
        title={t('templates.empty.title')}
        message={t('templates.empty.message')}
      />
    );
  }
  return (
    <>
      <View style={styles.filter}>
        <TemplateTypeFilter value={typeFilter} onChange={setTypeFilter} />
      </View>
      {typeFilter !== null && matchingTemplates.length === 0 ? (
        <EmptyTemplateList
          title={t(`templates.noMatch.titles.${typeFilter}`)}
          message={t('templates.noMatch.message')}
        />
      ) : (
        <TemplateRows
          key={`${typeFilter}-${creationCount}`}
          templates={matchingTemplates}
          onPress={editTemplate}
          onStart={startTemplate}
          onOpenMenu={openMenu}
          onDeleteGroup={requestDeletion}
        />
      )}
      {sheet}
    </>
  );
}

export function TemplateList(): ReactElement {
  return (
    <QueryContent query={useTemplates()}>
      {(templates) => <LoadedTemplateList templates={templates} />}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: screenMargin, paddingBottom: spacing.sm },
});
