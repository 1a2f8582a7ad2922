import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  usePlayerState,
  useSnapshotValue,
  useWorkoutRunner,
} from '@/activeWorkout/useActiveWorkout';
import { advanceTime } from '@/domain/player/advanceTime';
import { isWithinDoneDoubleTap } from '@/domain/player/reducePlayer';
import { findCurrentSegment, findNextSegment } from '@/domain/player/timeline';
import { joinDetails } from '@/i18n/joinDetails';
import { Touchable } from '@/ui/Touchable';

import { NextExercise, NextLine, NextRow } from './NextCardContent';
import { usePlayerMetrics } from './usePlayerMetrics';
import { OverviewSheet } from '../sheets/OverviewSheet';
import { useSegmentFormatters } from '../useSegmentFormatters';

/** A treadmill needs this long to reach a new speed. */
const prominentTargetsLeadTimeMs = 10_000;

/** Shows the next segment, and opens the overview of all remaining ones. */
export function NextCard(): ReactElement {
  const { t } = useTranslation();
  const state = usePlayerState();
  const { getNowMs } = useWorkoutRunner();
  const { isLandscape } = usePlayerMetrics();
  const { formatName, formatTargets } = useSegmentFormatters();
  const [isOverviewOpen, setIsOverviewOpen] = useState(false);
  const next = findNextSegment(state);
  const hasTreadmillTargets = next !== null && next.speedKmh !== null;
  const isProminent = useSnapshotValue(
    ({ segmentRemainingMs }) =>
      hasTreadmillTargets && (segmentRemainingMs ?? Infinity) <= prominentTargetsLeadTimeMs,
  );

  function handlePress(): void {
    // In a rest, this card takes the position that Done had.
    if (!isWithinDoneDoubleTap(advanceTime(state, getNowMs()))) setIsOverviewOpen(true);
  }

  function renderContent(): ReactElement {
    if (next?.exerciseId && !findCurrentSegment(state)?.exerciseId) {
      return <NextExercise segment={next} exerciseId={next.exerciseId} />;
    }
    const Content = isLandscape ? NextLine : NextRow;
    return <Content segment={next} isProminent={isProminent} />;
  }

  if (next === null) return renderContent();
  return (
    <>
      <Touchable
        label={`${t('player.next')}: ${joinDetails(formatName(next), formatTargets(next))}`}
        accessibilityHint={t('player.overview.open')}
        onPress={handlePress}
      >
        {renderContent()}
      </Touchable>
      {isOverviewOpen && <OverviewSheet onClose={() => setIsOverviewOpen(false)} />}
    </>
  );
}
