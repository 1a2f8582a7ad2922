import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProgramId } from '@/domain/program/enrollment';
import { listProgramWorkouts } from '@/domain/program/program';
import { isProgramActive, type ActiveProgramProgress } from '@/domain/program/programProgress';
import { programsById } from '@/domain/program/programsById';
import { useLanguage } from '@/i18n/useLanguage';
import { useProgramProgress } from '@/queries/programs';
import { TouchableCard } from '@/ui/Card';
import { Column, Row } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

import { TemplateTypeTile } from './TemplateTypeTile';
import { useProgramPositionText } from './useProgramPositionText';

interface ProgramProgressCardsProps {
  onPress: (programId: ProgramId) => void;
}

function ProgramProgressCard({
  progress: { enrollment, nextEntry, doneCount },
  onPress,
}: ProgramProgressCardsProps & { progress: ActiveProgramProgress }): ReactElement {
  const { t } = useTranslation();
  const program = programsById[enrollment.programId];
  const name = program.name[useLanguage()];
  const positionText = useProgramPositionText(program, nextEntry.programWorkoutIndex);
  const workoutCount = listProgramWorkouts(program).length;
  return (
    <TouchableCard
      label={name}
      accessibilityHint={positionText}
      onPress={() => onPress(program.id)}
    >
      <Row gap="md">
        <TemplateTypeTile type={program.type} />
        <Column flex={1}>
          <Text variant="rowTitle">{name}</Text>
          <Text variant="secondary" color="textMuted">
            {positionText}
          </Text>
        </Column>
        <Icon icon={ChevronRight} color="textMuted" />
      </Row>
      <ProgressBar
        label={t('programs.doneCount', { doneCount, workoutCount })}
        fraction={doneCount / workoutCount}
      />
    </TouchableCard>
  );
}

/** One card per active program, without a container, so that the parent's gap applies. */
export function ProgramProgressCards({ onPress }: ProgramProgressCardsProps): ReactElement[] {
  const { data: progressList = [] } = useProgramProgress();
  return progressList
    .filter(isProgramActive)
    .map((progress) => (
      <ProgramProgressCard key={progress.enrollment.id} progress={progress} onPress={onPress} />
    ));
}
