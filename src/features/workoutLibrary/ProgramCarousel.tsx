import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { ExerciseDemo } from '@/components/ExerciseDemo';
import { workoutsPerWeek, type Program } from '@/domain/program/program';
import { isProgramActive } from '@/domain/program/programProgress';
import { programsById } from '@/domain/program/programsById';
import { getProgramRequirements } from '@/domain/program/programSummary';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useProgramProgress } from '@/queries/programs';
import { Column, Row } from '@/ui/Flex';
import { Text } from '@/ui/Text';
import { radii, screenMargin, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { HeroCard } from './HeroCard';
import { ProgramChart } from './ProgramChart';

const maxCardWidth = 340;
/** Less than the screen, so that the edge of the next card shows that the row scrolls. */
const cardWidthFraction = 0.8;
const artworkExerciseCount = 3;

function ProgramArtwork({ program }: { program: Program }): ReactElement {
  const { exerciseIds } = getProgramRequirements(program);
  if (exerciseIds.length === 0) return <ProgramChart program={program} height={72} />;
  return (
    <Row gap="sm" aria-hidden>
      {exerciseIds.slice(0, artworkExerciseCount).map((exerciseId) => (
        <ExerciseDemo
          key={exerciseId}
          exerciseId={exerciseId}
          variant="thumbnail"
          style={styles.still}
        />
      ))}
    </Row>
  );
}

interface ProgramCardProps {
  program: Program;
  isActive: boolean;
  width: number;
}

function ProgramCard({ program, isActive, width }: ProgramCardProps): ReactElement {
  const { t, language } = useTranslation();
  const navigation = useNavigation();
  const overline = joinDetails(
    t(`workout.types.${program.type}`),
    isActive
      ? t('programs.inProgress')
      : t('programs.length', { weekCount: program.weeks.length, workoutsPerWeek }),
  );
  return (
    <Touchable
      label={program.name[language]}
      accessibilityHint={joinDetails(overline, program.goal[language])}
      onPress={() => navigation.navigate('ProgramDetail', { programId: program.id })}
      style={{ width }}
    >
      <HeroCard type={program.type} style={styles.card}>
        <Column gap="xs">
          <Text variant="label">{overline}</Text>
          <Text variant="largeHeading">{program.name[language]}</Text>
          <Text variant="secondary">{program.goal[language]}</Text>
        </Column>
        <ProgramArtwork program={program} />
      </HeroCard>
    </Touchable>
  );
}

/** Scrolls to the screen edges. Its parent must have the screen margin as horizontal padding. */
export function ProgramCarousel(): ReactElement {
  const { data: progressList = [] } = useProgramProgress();
  const activeIds = progressList
    .filter(isProgramActive)
    .map(({ enrollment }) => enrollment.programId);
  const cardWidth = Math.min(
    maxCardWidth,
    Math.round(useWindowDimensions().width * cardWidthFraction),
  );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + spacing.md}
      decelerationRate="fast"
      style={styles.carousel}
      contentContainerStyle={styles.carouselContent}
    >
      {Object.values(programsById).map((program) => (
        <ProgramCard
          key={program.id}
          program={program}
          isActive={activeIds.includes(program.id)}
          width={cardWidth}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -screenMargin },
  carouselContent: { gap: spacing.md, paddingHorizontal: screenMargin },
  card: { flexGrow: 1, justifyContent: 'space-between' },
  still: { flex: 1, aspectRatio: 1, borderRadius: radii.field },
});
