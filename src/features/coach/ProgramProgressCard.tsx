import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { TemplateTypeTile } from '@/components/TemplateTypeTile';
import { useProgramPositionText } from '@/components/useProgramPositionText';
import { listProgramWorkouts } from '@/domain/program/program';
import type { ActiveProgramProgress } from '@/domain/program/programProgress';
import { programsById } from '@/domain/program/programsById';
import { useTranslation } from '@/i18n/TranslationProvider';
import { TouchableCard } from '@/ui/Card';
import { Column, Row } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

export function ProgramProgressCard({
  progress,
}: {
  progress: ActiveProgramProgress;
}): ReactElement {
  const { enrollment, nextEntry, doneCount } = progress;
  const navigation = useNavigation();
  const { t, language } = useTranslation();
  const program = programsById[enrollment.programId];
  const name = program.name[language];
  const positionText = useProgramPositionText(program, nextEntry.programWorkoutIndex);
  const workoutCount = listProgramWorkouts(program).length;
  return (
    <TouchableCard
      label={name}
      accessibilityHint={positionText}
      onPress={() => navigation.navigate('ProgramDetail', { programId: program.id })}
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
