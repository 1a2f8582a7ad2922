import type { ReactElement } from 'react';

import { doubleTapWindowMs } from '@/domain/player/reducePlayer';
import { useHasDelayElapsed } from '@/services/useHasDelayElapsed';

import { TouchBlocker } from '../TouchBlocker';

/** The effort picker and Save appear where Done and Skip were, and would receive a second tap. */
export function DoubleTapGuard(): ReactElement | null {
  return useHasDelayElapsed(doubleTapWindowMs) ? null : <TouchBlocker />;
}
