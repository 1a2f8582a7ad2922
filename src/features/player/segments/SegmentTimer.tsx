import type { ReactElement } from 'react';

import { useSnapshotValue } from '@/activeWorkout/useActiveWorkout';
import { formatMinutesAndSeconds } from '@/domain/units/duration';

import { Figure } from '../PlayerText';

const twoDigitMinutesScale = 0.8;

export function SegmentTimer({ size }: { size: number }): ReactElement {
  const timerSec = useSnapshotValue((snapshot) => snapshot.timerSec);
  return (
    <Figure role="timer" size={Math.round(timerSec < 600 ? size : size * twoDigitMinutesScale)}>
      {formatMinutesAndSeconds(timerSec)}
    </Figure>
  );
}
