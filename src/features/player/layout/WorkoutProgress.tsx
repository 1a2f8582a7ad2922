import type { ReactElement } from 'react';

import { usePlayerState, useSnapshotValue } from '@/activeWorkout/useActiveWorkout';
import { WorkoutProfile } from '@/components/WorkoutProfile';
import { getTimeline } from '@/domain/player/timeline';
import { formatDuration, roundToMinutes } from '@/domain/units/duration';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Column, Row } from '@/ui/Flex';

import { PlayerText } from '../PlayerText';
import { usePlayerMetrics } from './usePlayerMetrics';

function WorkoutTimes(): ReactElement {
  const { t } = useTranslation();
  const activeSec = useSnapshotValue((snapshot) => snapshot.activeSec);
  const remainingSec = useSnapshotValue((snapshot) => snapshot.workoutRemainingSec);
  const isApproximate = useSnapshotValue((snapshot) => snapshot.isRemainingApproximate);
  const remainingText = isApproximate
    ? t('workout.aboutMinutes', { count: roundToMinutes(remainingSec) })
    : formatDuration(remainingSec);
  return (
    <>
      <PlayerText variant="label">
        {t('player.elapsed', { duration: formatDuration(activeSec) })}
      </PlayerText>
      <PlayerText variant="label">{t('player.remaining', { duration: remainingText })}</PlayerText>
    </>
  );
}

export function WorkoutProgress(): ReactElement {
  const state = usePlayerState();
  const { isCompact } = usePlayerMetrics();
  const { segmentIndex } = state;
  return (
    <Column gap="xs">
      <WorkoutProfile
        segments={getTimeline(state).segments}
        height={isCompact ? 14 : 24}
        isSegmentDimmed={(index) => index > segmentIndex}
      />
      <Row justify="space-between">
        <WorkoutTimes />
      </Row>
    </Column>
  );
}
