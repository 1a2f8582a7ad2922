import type { ReactElement } from 'react';

import { listProgramWorkouts, workoutsPerWeek, type Program } from '@/domain/program/program';
import type { ProgramProgress } from '@/domain/program/programProgress';
import { getWorkoutMinutesRange } from '@/domain/program/programSummary';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Column, Row } from '@/ui/Flex';
import { Statistic } from '@/ui/Statistic';
import { Text } from '@/ui/Text';

import { HeroCard } from './HeroCard';
import { ProgramChart } from './ProgramChart';

interface ProgramHeroProps {
  program: Program;
  progress: ProgramProgress | undefined;
}

export function ProgramHero({ program, progress }: ProgramHeroProps): ReactElement {
  const { t, language } = useTranslation();
  const minutes = getWorkoutMinutesRange(program);
  const workoutCount = listProgramWorkouts(program).length;
  const overline = joinDetails(
    t(`workout.types.${program.type}`),
    progress ? t('programs.doneCount', { doneCount: progress.doneCount, workoutCount }) : null,
  );
  return (
    <HeroCard type={program.type}>
      <Column gap="xs">
        <Text variant="label">{overline}</Text>
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.3}>
          {program.name[language]}
        </Text>
        <Text>{program.goal[language]}</Text>
      </Column>
      <ProgramChart program={program} height={80} progress={progress} />
      <Row gap="md" wraps>
        <Statistic size="figure" value={String(program.weeks.length)} label={t('programs.weeks')} />
        <Statistic
          size="figure"
          value={String(workoutsPerWeek)}
          label={t('programs.daysPerWeek')}
        />
        <Statistic
          size="figure"
          value={`${minutes.min}–${minutes.max}`}
          label={t('programs.minutesEach')}
        />
      </Row>
    </HeroCard>
  );
}
