import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { exerciseIds, type ExerciseId } from '@/domain/exercise/exercise';
import { templateLimits } from '@/domain/template/limits';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { ExerciseOptionList } from './ExerciseOptionList';

interface ExercisePickerProps {
  maxCount: number;
  onConfirm: (exerciseIds: ExerciseId[]) => void;
  onClose: () => void;
}

function ExercisePicker({ maxCount, onConfirm, onClose }: ExercisePickerProps): ReactElement {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<ExerciseId[]>([]);
  const selectedCount = selectedIds.length;

  function toggleExercise(exerciseId: ExerciseId): void {
    setSelectedIds((ids) => {
      if (ids.includes(exerciseId)) return ids.filter((id) => id !== exerciseId);
      return ids.length < maxCount ? [...ids, exerciseId] : ids;
    });
  }

  function getLimitText(): string | undefined {
    if (maxCount >= exerciseIds.length) return undefined;
    if (selectedCount === maxCount) return t('templates.exerciseLimit', templateLimits.itemCount);
    return t('templates.remainingExerciseCount', { count: maxCount - selectedCount });
  }

  return (
    <Sheet
      title={t('templates.addExercises')}
      subtitle={getLimitText()}
      isFullHeight
      onClose={onClose}
      footer={
        <Button
          title={
            selectedCount === 0
              ? t('templates.selectExercises')
              : t('templates.addExerciseCount', { count: selectedCount })
          }
          isDisabled={selectedCount === 0}
          onPress={() => {
            onClose();
            onConfirm(selectedIds);
          }}
        />
      }
    >
      <ExerciseOptionList selectedIds={selectedIds} onPress={toggleExercise} />
    </Sheet>
  );
}

interface AddExercisesButtonProps {
  /** The number of exercises that the template already has. */
  exerciseCount: number;
  /** Receives the exercises in the order of selection. */
  onAdd: (exerciseIds: ExerciseId[]) => void;
}

export function AddExercisesButton({
  exerciseCount,
  onAdd,
}: AddExercisesButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const remainingCount = templateLimits.itemCount.max - exerciseCount;
  return (
    <>
      <Button
        title={t('templates.addExercises')}
        icon={Plus}
        variant="secondary"
        isDisabled={remainingCount <= 0}
        onPress={() => setIsPickerOpen(true)}
      />
      {remainingCount <= 0 && (
        <Text variant="secondary" color="textMuted" align="center">
          {t('templates.exerciseLimit', templateLimits.itemCount)}
        </Text>
      )}
      {isPickerOpen && (
        <ExercisePicker
          maxCount={remainingCount}
          onConfirm={onAdd}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
