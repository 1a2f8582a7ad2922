import { memo, type ReactElement } from 'react';

import { ExerciseThumbnail } from '@/components/ExerciseDemo';
import { getExercise } from '@/domain/exercise/catalog';
import type { ExerciseId } from '@/domain/exercise/exercise';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Column, Row } from '@/ui/Flex';
import { Text } from '@/ui/Text';

import { ItemControls } from './ItemControls';

interface ExerciseHeaderProps {
  itemKey: string;
  exerciseId: ExerciseId;
  onOpenMenu: (itemKey: string) => void;
}

export const ExerciseHeader = memo(function ExerciseHeader({
  itemKey,
  exerciseId,
  onOpenMenu,
}: ExerciseHeaderProps): ReactElement {
  const name = getExercise(exerciseId).name[useTranslation().language];
  return (
    <Row>
      <Row gap="md" flex={1}>
        <ExerciseThumbnail exerciseId={exerciseId} size={52} />
        <Column flex={1}>
          <Text variant="rowTitle" role="heading">
            {name}
          </Text>
        </Column>
      </Row>
      <ItemControls itemKey={itemKey} name={name} onOpenMenu={onOpenMenu} />
    </Row>
  );
});
