import type { ReactElement, ReactNode } from 'react';

import { ExerciseThumbnail } from '@/components/ExerciseDemo';
import { getExercise } from '@/domain/exercise/catalog';
import type { ExerciseId } from '@/domain/exercise/exercise';
import type {
  StrengthDefinition,
  TabataDefinition,
  TemplateDefinition,
} from '@/domain/template/template';
import { formatDuration } from '@/domain/units/duration';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Dot } from '@/ui/Dot';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { StageStructure } from './StageStructure';
import { RepeatGroup, StructureRow } from './StructureRow';

interface StructureProps<Definition> {
  definition: Definition;
  onExercisePress: (exerciseId: ExerciseId) => void;
}

interface ExerciseRowProps {
  exerciseId: ExerciseId;
  subtitle: string;
  figure: string;
  onPress: (exerciseId: ExerciseId) => void;
}

function ExerciseRow({ exerciseId, subtitle, figure, onPress }: ExerciseRowProps): ReactElement {
  const name = getExercise(exerciseId).name[useTranslation().language];
  return (
    <Touchable
      label={name}
      accessibilityHint={joinDetails(figure, subtitle)}
      onPress={() => onPress(exerciseId)}
    >
      <StructureRow
        leading={<ExerciseThumbnail exerciseId={exerciseId} />}
        title={name}
        subtitle={subtitle}
        figure={figure}
      />
    </Touchable>
  );
}

function StrengthStructure({
  definition,
  onExercisePress,
}: StructureProps<StrengthDefinition>): ReactNode {
  const { t } = useTranslation();
  const { items, isCircuit } = definition;
  const rows = items.map((item, itemIndex) => (
    <ExerciseRow
      key={itemIndex}
      exerciseId={item.exerciseId}
      subtitle={joinDetails(
        isCircuit ? null : t('templates.setCount', { count: item.setCount }),
        t('library.structure.rest', { count: item.restSec }),
      )}
      figure={item.mode === 'reps' ? `× ${item.repCount}` : formatDuration(item.durationSec)}
      onPress={onExercisePress}
    />
  ));
  const roundCount = isCircuit ? Math.max(...items.map((item) => item.setCount)) : 1;
  if (roundCount === 1) return rows;
  return (
    <RepeatGroup title={t('library.structure.roundCount', { count: roundCount })}>
      {rows}
    </RepeatGroup>
  );
}

function TabataStructure({
  definition,
  onExercisePress,
}: StructureProps<TabataDefinition>): ReactElement {
  const { t } = useTranslation();
  const { workSec, restSec, roundCount, setCount, setRestSec, exerciseIds } = definition;
  const title = joinDetails(
    t('library.structure.roundCount', { count: roundCount }),
    setCount > 1 ? t('templates.setCount', { count: setCount }) : null,
  );
  const restDot = <Dot color="intensityRest" />;
  return (
    <>
      <RepeatGroup title={title}>
        {exerciseIds.length === 0 && (
          <>
            <StructureRow
              leading={<Dot color="intensitySprint" />}
              title={t('workout.segmentKinds.work')}
              figure={formatDuration(workSec)}
            />
            <StructureRow
              leading={restDot}
              title={t('workout.segmentKinds.rest')}
              figure={formatDuration(restSec)}
            />
          </>
        )}
        {exerciseIds.length > 1 && (
          <Text variant="secondary" color="textMuted">
            {t('library.structure.rotation')}
          </Text>
        )}
        {exerciseIds.map((exerciseId, itemIndex) => (
          <ExerciseRow
            key={itemIndex}
            exerciseId={exerciseId}
            subtitle={t('library.structure.rest', { count: restSec })}
            figure={formatDuration(workSec)}
            onPress={onExercisePress}
          />
        ))}
      </RepeatGroup>
      {setCount > 1 && (
        <StructureRow
          leading={restDot}
          title={t('library.structure.setRest')}
          figure={formatDuration(setRestSec)}
        />
      )}
    </>
  );
}

/** The rows of a workout, without a container, so that the gap of a card or a sheet applies. */
export function WorkoutStructure({
  definition,
  onExercisePress,
}: StructureProps<TemplateDefinition>): ReactElement {
  switch (definition.type) {
    case 'strength':
      return <StrengthStructure definition={definition} onExercisePress={onExercisePress} />;
    case 'tabata':
      return <TabataStructure definition={definition} onExercisePress={onExercisePress} />;
    case 'running':
    case 'cycling':
      return <StageStructure definition={definition} />;
  }
}
