import type { ReactElement } from 'react';

import { useSnapshotValue, useWorkoutRunner } from '@/activeWorkout/useActiveWorkout';
import type { ExerciseId } from '@/domain/exercise/exercise';
import { templateLimits } from '@/domain/template/limits';
import type { Segment } from '@/domain/template/segment';
import { useTranslation } from '@/i18n/TranslationProvider';
import { usePreviousExerciseSets } from '@/queries/progress';
import { Column, Row } from '@/ui/Flex';
import { Stepper } from '@/ui/Stepper';

import { SegmentTimer } from './SegmentTimer';
import { usePlayerMetrics } from '../layout/usePlayerMetrics';
import { Figure, PlayerText } from '../PlayerText';
import { useSegmentFormatters } from '../useSegmentFormatters';

interface SetDetailsProps {
  segment: Segment;
  exerciseId: ExerciseId;
}

/** The same set of the latest session with this exercise, or its last set if it had fewer. */
function PreviousResult({ segment, exerciseId }: SetDetailsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatTargets } = useSegmentFormatters();
  const { data: previousSets = [] } = usePreviousExerciseSets(exerciseId);
  const previousSet = previousSets[segment.set?.index ?? 0] ?? previousSets.at(-1);
  if (previousSet === undefined) return null;
  const result = formatTargets({
    ...segment,
    repCount: previousSet.actualRepCount,
    durationSec: previousSet.longestAttemptSec,
    weightKg: previousSet.actualWeightKg,
  });
  return (
    <PlayerText variant="caption" color="textMuted">
      {t('player.lastTime', { result })}
    </PlayerText>
  );
}

function RepStepper({ repCount }: { repCount: number }): ReactElement {
  const { t } = useTranslation();
  const { dispatch } = useWorkoutRunner();
  const figureSize = usePlayerMetrics().isCompact ? 48 : 76;
  const countedRepCount = useSnapshotValue((snapshot) => snapshot.countedRepCount);
  return (
    <Stepper
      label={t('workout.measures.reps')}
      value={repCount}
      range={templateLimits.repCount}
      onChange={(value) => dispatch({ type: 'adjust', target: 'repCount', value })}
    >
      <Column align="center" style={{ minWidth: figureSize }}>
        <Figure size={figureSize}>{countedRepCount ?? repCount}</Figure>
        <PlayerText variant="label" color="textMuted">
          {t(countedRepCount === null ? 'player.repsUnit' : 'player.countedReps', {
            count: repCount,
          })}
        </PlayerText>
      </Column>
    </Stepper>
  );
}

/** A longer name would need three lines at the larger size. */
const maxShortNameLength = 14;

function ExerciseName({ name }: { name: string }): ReactElement {
  const { isCompact, isLandscape, isSplitScreen } = usePlayerMetrics();
  const hasRoom = !isLandscape && !isSplitScreen && name.length <= maxShortNameLength;
  const largeVariant = isCompact ? 'heading' : 'title';
  const smallVariant = isCompact ? 'rowTitle' : 'largeHeading';
  return (
    <PlayerText
      variant={hasRoom ? largeVariant : smallVariant}
      numberOfLines={2}
      adjustsFontSizeToFit
    >
      {name}
    </PlayerText>
  );
}

export function SetDetails({ segment, exerciseId }: SetDetailsProps): ReactElement {
  const { isCompact } = usePlayerMetrics();
  const { formatName, listPositions } = useSegmentFormatters();
  const { repCount, round } = segment;
  return (
    <Row gap="sm">
      <Column flex={1}>
        <ExerciseName name={formatName(segment)} />
        {listPositions(segment).map((position) => (
          <PlayerText key={position} variant={isCompact ? 'label' : 'rowTitle'} color="textMuted">
            {position}
          </PlayerText>
        ))}
        {repCount !== null && <SegmentTimer size={isCompact ? 32 : 48} />}
      </Column>
      <Column align="center" gap={isCompact ? undefined : 'xs'}>
        {repCount === null ? (
          <SegmentTimer size={isCompact ? 76 : 108} />
        ) : (
          <RepStepper repCount={repCount} />
        )}
        {round === null && <PreviousResult segment={segment} exerciseId={exerciseId} />}
      </Column>
    </Row>
  );
}
