import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { useStartWorkout } from '@/activeWorkout/useStartWorkout';
import type { PlanEntry } from '@/domain/plan/planEntry';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useTemplates } from '@/queries/templates';
import { useToday } from '@/services/useToday';
import { Button } from '@/ui/Button';

export function StartNextWorkoutButton({ entry }: { entry: PlanEntry }): ReactElement {
  const { t } = useTranslation();
  const isEarly = entry.date > useToday();
  // A query by ID would disable the button for a moment whenever `entry` changes.
  const template = useTemplates().data?.find(({ id }) => id === entry.templateId);
  const startWorkout = useStartWorkout();

  function handlePress(): void {
    if (!template) return;
    startWorkout({
      definition: template.definition,
      templateId: template.id,
      planEntryId: entry.id,
    });
  }

  return (
    <Button
      title={isEarly ? t('programs.startEarly') : t('programs.startNext')}
      variant={isEarly ? 'secondary' : 'primary'}
      icon={Play}
      isIconFilled
      isDisabled={!template}
      onPress={handlePress}
    />
  );
}
