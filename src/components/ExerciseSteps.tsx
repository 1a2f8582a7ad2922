import type { ReactElement } from 'react';

import type { ExerciseId } from '@/domain/exercise/exercise';
import { exerciseInstructions } from '@/domain/exercise/exerciseInstructions';
import { useTranslation } from '@/i18n/TranslationProvider';
import { NumberedList } from '@/ui/NumberedList';

export function ExerciseSteps({ exerciseId }: { exerciseId: ExerciseId }): ReactElement {
  const { language } = useTranslation();
  const { steps } = exerciseInstructions[exerciseId];
  return <NumberedList items={steps.map((step) => step[language])} />;
}
