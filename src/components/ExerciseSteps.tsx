import type { ReactElement } from 'react';

import type { ExerciseId } from '@/domain/exercise/exercise';
import { exerciseInstructions } from '@/domain/exercise/exerciseInstructions';
import { useLanguage } from '@/i18n/useLanguage';
import { NumberedList } from '@/ui/NumberedList';

export function ExerciseSteps({ exerciseId }: { exerciseId: ExerciseId }): ReactElement {
  const language = useLanguage();
  const { steps } = exerciseInstructions[exerciseId];
  return <NumberedList items={steps.map((step) => step[language])} />;
}
