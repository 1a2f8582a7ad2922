import { intensityColors } from '@/components/intensityColors';
import type { PlayerState } from '@/domain/player/playerState';
import { findCurrentSegment } from '@/domain/player/timeline';
import type { ColorName } from '@/ui/tokens';

/** The colour of the ring and the background tint. */
export function getPhaseColor(state: PlayerState): ColorName {
  if (state.status === 'paused') return 'textMuted';
  return intensityColors[findCurrentSegment(state)?.intensity ?? 'rest'];
}
