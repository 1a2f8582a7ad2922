import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStartWorkout } from '@/activeWorkout/useStartWorkout';
import type { Template } from '@/domain/template/template';
import { useCreateTemplate, useDeleteTemplate } from '@/queries/templates';
import { ActionSheet, type SheetAction } from '@/ui/ActionSheet';
import { showToast } from '@/ui/toast';

import { createUniqueName } from './createUniqueName';
import { DeleteTemplateSheet } from './DeleteTemplateSheet';

interface TemplateActions {
  editTemplate: (template: Template) => void;
  startTemplate: (template: Template) => void;
  openMenu: (template: Template) => void;
  /** The open menu or confirmation. */
  sheet: ReactElement | null;
}

export function useTemplateActions(templates: readonly Template[]): TemplateActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startWorkout = useStartWorkout();
  const creation = useCreateTemplate();
  const deletion = useDeleteTemplate();
  const [menuTemplate, setMenuTemplate] = useState<Template | null>(null);
  const [templateToDelete, setTemplateToDelete] = useState<Template | null>(null);

  const editTemplate = useCallback(
    ({ id, definition }: Template) =>
      navigation.navigate('TemplateEditor', { templateId: id, initialDefinition: definition }),
    [navigation],
  );

  const startTemplate = useCallback(
    ({ id, definition }: Template) => startWorkout({ definition, templateId: id }),
    [startWorkout],
  );

  function duplicateTemplate({ definition }: Template): void {
    const name = createUniqueName(templates, definition.name, ` ${t('templates.copySuffix')}`);
    creation.mutate(
      { ...definition, name },
      { onSuccess: () => showToast(t('templates.duplicated', { name })) },
    );
  }

  function deleteTemplate({ id, definition: { name } }: Template): void {
    deletion.mutate(id, { onSuccess: () => showToast(t('templates.deleted', { name })) });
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
        onPress: () => setTemplateToDelete(template),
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
    if (templateToDelete === null) return null;
    return (
      <DeleteTemplateSheet
        template={templateToDelete}
        onConfirm={() => deleteTemplate(templateToDelete)}
        onClose={() => setTemplateToDelete(null)}
      />
    );
  }

  return { editTemplate, startTemplate, openMenu: setMenuTemplate, sheet: renderSheet() };
}
