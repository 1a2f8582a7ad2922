import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { TemplatePicker } from '@/components/TemplatePicker';
import type { Exercise } from '@/domain/exercise/exercise';
import { acceptsExercises, appendExercise } from '@/domain/template/appendExercise';
import { createDefaultStrengthItem } from '@/domain/template/defaults';
import { templateLimits } from '@/domain/template/limits';
import type { Template } from '@/domain/template/template';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useTemplates, useUpdateTemplate } from '@/queries/templates';
import { Button } from '@/ui/Button';
import { showToast } from '@/ui/toast';

function isEligibleTemplate(template: Template): boolean {
  return acceptsExercises(template.definition);
}

export function AddToTemplateButton({ exercise }: { exercise: Exercise }): ReactElement {
  const { t, language } = useTranslation();
  const navigation = useNavigation();
  const { data: templates } = useTemplates();
  const updateTemplate = useUpdateTemplate();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasNoEligibleTemplate = templates !== undefined && !templates.some(isEligibleTemplate);

  function addToNewTemplate(): void {
    setIsPickerOpen(false);
    navigation.navigate('TemplateEditor', {
      templateId: null,
      initialDefinition: {
        type: 'strength',
        name: exercise.name[language],
        isCircuit: false,
        items: [createDefaultStrengthItem(exercise.id)],
      },
    });
  }

  function addToTemplate({ id, definition: storedDefinition }: Template): void {
    const { name } = storedDefinition;
    const definition = appendExercise(storedDefinition, exercise.id);
    if (definition === null) {
      const count = templateLimits.itemCount.max;
      showToast(t('exercises.templateFull', { name, count }), { tone: 'error' });
      return;
    }
    const action = {
      title: t('common.edit'),
      onPress: (): void =>
        navigation.navigate('TemplateEditor', { templateId: id, initialDefinition: definition }),
    };
    updateTemplate.mutate(
      { id, definition },
      { onSuccess: () => showToast(t('exercises.added', { name }), { action }) },
    );
  }

  return (
    <>
      <Button
        title={t('exercises.addToTemplate')}
        icon={Plus}
        onPress={hasNoEligibleTemplate ? addToNewTemplate : () => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TemplatePicker
          title={t('exercises.addToTemplate')}
          filter={isEligibleTemplate}
          onSelect={addToTemplate}
          onClose={() => setIsPickerOpen(false)}
          footer={
            <Button
              title={t('exercises.newTemplate')}
              icon={Plus}
              variant="secondary"
              onPress={addToNewTemplate}
            />
          }
        />
      )}
    </>
  );
}
