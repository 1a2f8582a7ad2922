import type { ReactElement } from 'react';

import { WorkoutProfile } from '@/components/WorkoutProfile';
import type { SessionSegment } from '@/domain/session/session';
import type { ProfileSegment } from '@/domain/template/profileBars';
import { Card } from '@/ui/Card';

function createProfileSegment(segment: SessionSegment): ProfileSegment {
  const { intensity } = segment;
  return segment.isCompleted
    ? { intensity, durationSec: Math.max(1, segment.actualSec), speedKmh: segment.actualSpeedKmh }
    : { intensity, durationSec: segment.plannedSec, speedKmh: segment.plannedSpeedKmh };
}

/** Draws completed segments as they were done, and the others dimmed as they were planned. */
export function SessionProfileCard({ segments }: { segments: SessionSegment[] }): ReactElement {
  const profileSegments = segments.map(createProfileSegment);
  return (
    <Card>
      <WorkoutProfile
        segments={profileSegments}
        height={64}
        isSegmentDimmed={(segmentIndex) => segments[segmentIndex]?.isCompleted === false}
      />
    </Card>
  );
}
