import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { useWorkoutRunner } from '@/activeWorkout/useActiveWorkout';
import { ExerciseSteps } from '@/components/ExerciseSteps';
import type { ExerciseId } from '@/domain/exercise/exercise';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';

interface StepsSheetProps {
  title: string;
  exerciseId: ExerciseId;
  onClose: () => void;
}

export function StepsSheet({ title, exerciseId, onClose }: StepsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { dispatch } = useWorkoutRunner();

  function resumeWorkout(): void {
    onClose();
    dispatch({ type: 'resume' });
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          title={t('player.controls.resume')}
          icon={Play}
          isIconFilled
          onPress={resumeWorkout}
        />
      }
    >
      <ExerciseSteps exerciseId={exerciseId} />
    </Sheet>
  );
}
