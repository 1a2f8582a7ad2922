import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { slotAppearances } from '@/components/SlotLabel';
import { TemplatePicker } from '@/components/TemplatePicker';
import type { LocalDate } from '@/domain/plan/localDate';
import { slots, type Slot } from '@/domain/plan/planEntry';
import type { Template } from '@/domain/template/template';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useDateFormatters } from '@/i18n/useDateFormatters';
import { useAddPlanEntry } from '@/queries/plan';
import { ActionSheet } from '@/ui/ActionSheet';
import { Button } from '@/ui/Button';

function TemplateSourceButtons({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Button
        title={t('workout.createTemplate')}
        icon={Plus}
        onPress={() => {
          onClose();
          navigation.navigate(
            'Tabs',
            { screen: 'Workout', params: { section: 'templates', isCreatingTemplate: true } },
            { pop: true },
          );
        }}
      />
      <Button
        title={t('workout.browseLibrary')}
        variant="secondary"
        onPress={() => {
          onClose();
          navigation.navigate('WorkoutLibrary');
        }}
      />
    </>
  );
}

type AddEntryStep = { name: 'template'; slot: Slot | null } | { name: 'slot'; template: Template };

interface AddEntryFlow {
  /** Asks for a template and then, if `slot` is null, for a slot. */
  startAdding: (slot: Slot | null) => void;
  sheet: ReactElement | null;
}

export function useAddEntryFlow(date: LocalDate): AddEntryFlow {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const { mutate: addEntry } = useAddPlanEntry();
  const [step, setStep] = useState<AddEntryStep | null>(null);

  function closeSheet(): void {
    setStep(null);
  }

  function renderTemplatePicker(slot: Slot | null): ReactElement {
    return (
      <TemplatePicker
        title={t('plan.templatePicker.title')}
        subtitle={joinDetails(
          formatDate(date, 'weekdayMonthDay'),
          slot && t(`workout.slots.${slot}`),
        )}
        emptyFooter={<TemplateSourceButtons onClose={closeSheet} />}
        onSelect={(template) => {
          if (slot === null) setStep({ name: 'slot', template });
          else addEntry({ date, slot, templateId: template.id });
        }}
        onClose={closeSheet}
      />
    );
  }

  function renderSlotPicker(template: Template): ReactElement {
    return (
      <ActionSheet
        title={t('plan.day.slotPickerTitle')}
        subtitle={template.definition.name}
        actions={slots.map((slot) => ({
          title: t(`workout.slots.${slot}`),
          icon: slotAppearances[slot].icon,
          iconColor: slotAppearances[slot].color,
          onPress: () => addEntry({ date, slot, templateId: template.id }),
        }))}
        onClose={closeSheet}
      />
    );
  }

  function renderSheet(): ReactElement | null {
    if (step === null) return null;
    if (step.name === 'template') return renderTemplatePicker(step.slot);
    return renderSlotPicker(step.template);
  }

  return { startAdding: (slot) => setStep({ name: 'template', slot }), sheet: renderSheet() };
}
