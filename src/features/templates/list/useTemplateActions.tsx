import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { useStartWorkout } from '@/activeWorkout/useStartWorkout';
import type { Template } from '@/domain/template/template';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useCreateTemplate, useDeleteTemplates } from '@/queries/templates';
import { ActionSheet, type SheetAction } from '@/ui/ActionSheet';
import { showToast } from '@/ui/toast';

import { createUniqueName } from './createUniqueName';
import { DeleteTemplatesSheet, type DeletionTarget } from './DeleteTemplatesSheet';

interface TemplateActions {
  editTemplate: (template: Template) => void;
  startTemplate: (template: Template) => void;
  openMenu: (template: Template) => void;
  requestDeletion: (target: DeletionTarget) => void;
  /** The open menu or confirmation. */
  sheet: ReactElement | null;
}

export function useTemplateActions(templates: readonly Template[]): TemplateActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startWorkout = useStartWorkout();
  const creation = useCreateTemplate();
  const deletion = useDeleteTemplates();
  const [menuTemplate, setMenuTemplate] = useState<Template | null>(null);
  const [deletionTarget, setDeletionTarget] = useState<DeletionTarget | null>(null);

  function editTemplate({ id, definition }: Template): void {
    navigation.navigate('TemplateEditor', { templateId: id, initialDefinition: definition });
  }

  function startTemplate({ id, definition }: Template): void {
    startWorkout({ definition, templateId: id });
  }

  function duplicateTemplate({ definition }: Template): void {
    const name = createUniqueName(templates, definition.name, ` ${t('templates.copySuffix')}`);
    creation.mutate(
      { ...definition, name },
      { onSuccess: () => showToast(t('templates.duplicated', { name })) },
    );
  }

  function deleteTemplates({ name, templateIds }: DeletionTarget): void {
    deletion.mutate(templateIds, { onSuccess: () => showToast(t('templates.deleted', { name })) });
  }

  function getMenuActions(template: Template): SheetAction[] {
    return [
      { title: t('common.start'), icon: Play, onPress: () => startTemplate(template) },
      { title: t('common.edit'), icon: Pencil, onPress: () => editTemplate(template) },
      { title: t('templates.duplicate'), icon: Copy, onPress: () => duplicateTemplate(template) },
      {
        title: t('common.delete'),
        icon: Trash,
        isDestructive: true,
        onPress: () =>
          setDeletionTarget({ name: template.definition.name, templateIds: [template.id] }),
      },
    ];
  }

  function renderSheet(): ReactElement | null {
    if (menuTemplate !== null) {
      return (
        <ActionSheet
          title={menuTemplate.definition.name}
          actions={getMenuActions(menuTemplate)}
          onClose={() => setMenuTemplate(null)}
        />
      );
    }
    if (deletionTarget === null) return null;
    return (
      <DeleteTemplatesSheet
        target={deletionTarget}
        onConfirm={() => deleteTemplates(deletionTarget)}
        onClose={() => setDeletionTarget(null)}
      />
    );
  }

  return {
    editTemplate,
    startTemplate,
    openMenu: setMenuTemplate,
    requestDeletion: setDeletionTarget,
    sheet: renderSheet(),
  };
}
