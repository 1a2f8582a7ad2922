import { useState, type ReactElement } from 'react';

import {
  usePlayerState,
  useSnapshotValue,
  useWorkoutRunner,
} from '@/activeWorkout/useActiveWorkout';
import { advanceTime } from '@/domain/player/advanceTime';
import { isWithinDoneDoubleTap } from '@/domain/player/reducePlayer';
import { findCurrentSegment, findNextSegment } from '@/domain/player/timeline';
import type { Segment } from '@/domain/template/segment';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Touchable } from '@/ui/Touchable';

import { NextExercise, NextLine, NextRow } from './NextCardContent';
import { usePlayerMetrics } from './usePlayerMetrics';
import { OverviewSheet } from '../sheets/OverviewSheet';
import { useSegmentFormatters } from '../useSegmentFormatters';

/** A treadmill needs this long to reach a new speed. */
const prominentTargetsLeadTimeMs = 10_000;

function NextContent({ next }: { next: Segment | null }): ReactElement {
  const state = usePlayerState();
  const { isLandscape } = usePlayerMetrics();
  const hasTreadmillTargets = next !== null && next.speedKmh !== null;
  const isProminent = useSnapshotValue(
    ({ segmentRemainingMs }) =>
      hasTreadmillTargets && (segmentRemainingMs ?? Infinity) <= prominentTargetsLeadTimeMs,
  );
  if (next?.exerciseId && !findCurrentSegment(state)?.exerciseId) {
    return <NextExercise segment={next} exerciseId={next.exerciseId} />;
  }
  const Content = isLandscape ? NextLine : NextRow;
  return <Content segment={next} isProminent={isProminent} />;
}

function OverviewButton({ next }: { next: Segment }): ReactElement {
  const { t } = useTranslation();
  const { getState, getNowMs } = useWorkoutRunner();
  const { formatName, formatTargets } = useSegmentFormatters();
  const [isOverviewOpen, setIsOverviewOpen] = useState(false);

  function handlePress(): void {
    // In a rest, this card takes the position that Done had.
    if (!isWithinDoneDoubleTap(advanceTime(getState(), getNowMs()))) setIsOverviewOpen(true);
  }

  return (
    <>
      <Touchable
        label={`${t('player.next')}: ${joinDetails(formatName(next), formatTargets(next))}`}
        accessibilityHint={t('player.overview.open')}
        onPress={handlePress}
      >
        <NextContent next={next} />
      </Touchable>
      {isOverviewOpen && <OverviewSheet onClose={() => setIsOverviewOpen(false)} />}
    </>
  );
}

/** Shows the next segment, and opens the overview of all remaining ones. */
export function NextCard(): ReactElement {
  const next = findNextSegment(usePlayerState());
  return next === null ? <NextContent next={null} /> : <OverviewButton next={next} />;
}
