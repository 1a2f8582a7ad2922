import type { ReactElement } from 'react';

import type { Level } from '@/domain/library/workoutContent';
import type { WorkoutRequirements } from '@/domain/library/workoutRequirements';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Row } from '@/ui/Flex';
import { Tag } from '@/ui/Tag';
import type { ColorName } from '@/ui/tokens';

const colorsByLevel: Record<Level, ColorName> = {
  beginner: 'intensityEasy',
  intermediate: 'intensityModerate',
  advanced: 'intensitySprint',
};

interface RequirementTagsProps {
  level?: Level;
  requirements: WorkoutRequirements;
}

export function RequirementTags({ level, requirements }: RequirementTagsProps): ReactElement {
  const { t } = useTranslation();
  const { exerciseIds, equipment, involvesJumping } = requirements;
  return (
    <Row gap="sm" wraps>
      {level && <Tag title={t(`library.levels.${level}`)} dotColor={colorsByLevel[level]} />}
      {equipment.length === 0 && <Tag title={t('workout.equipment.none')} />}
      {equipment.map((item) => (
        <Tag key={item} title={t(`workout.equipment.${item}`)} />
      ))}
      {exerciseIds.length > 0 && !involvesJumping && <Tag title={t('workout.noJumping')} />}
    </Row>
  );
}
