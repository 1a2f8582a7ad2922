import type { ReactElement } from 'react';

import { PersonalSpeedsRow } from '@/components/PersonalSpeedsRow';
import type { Program } from '@/domain/program/program';
import { isProgramActive, type ProgramProgress } from '@/domain/program/programProgress';
import { getProgramRequirements } from '@/domain/program/programSummary';
import { useTranslation } from '@/i18n/TranslationProvider';
import { ListCard } from '@/ui/Card';
import { Column } from '@/ui/Flex';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';

import { ProgramHero } from './ProgramHero';
import { ActiveProgramCard, FinishedProgramCard } from './ProgramStatusCard';
import { RequirementTags } from './RequirementTags';

interface ProgramOverviewProps {
  program: Program;
  progress: ProgramProgress | undefined;
}

/** Everything above the list of weeks. */
export function ProgramOverview({ program, progress }: ProgramOverviewProps): ReactElement {
  const { t, language } = useTranslation();
  const requirements = getProgramRequirements(program);
  return (
    <Column gap="md">
      <ProgramHero program={program} progress={progress} />
      {progress &&
        (isProgramActive(progress) ? (
          <ActiveProgramCard program={program} progress={progress} />
        ) : (
          <FinishedProgramCard />
        ))}
      <RequirementTags requirements={requirements} />
      <Text>{program.description[language]}</Text>
      {requirements.usesPersonalSpeeds && (
        <ListCard>
          <PersonalSpeedsRow />
        </ListCard>
      )}
      <SectionHeader title={t('programs.weekByWeek')} />
    </Column>
  );
}
