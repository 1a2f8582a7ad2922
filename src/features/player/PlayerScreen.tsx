import type { ReactElement } from 'react';

import { usePlayerState } from '@/activeWorkout/useActiveWorkout';
import { isInProgress } from '@/domain/player/playerState';

import { SummaryView } from './summary/SummaryView';
import { WorkoutView } from './WorkoutView';

export function PlayerScreen(): ReactElement {
  return isInProgress(usePlayerState()) ? <WorkoutView /> : <SummaryView />;
}
