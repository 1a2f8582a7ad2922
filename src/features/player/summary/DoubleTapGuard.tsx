import { useEffect, useState, type ReactElement } from 'react';

import { doubleTapWindowMs } from '@/domain/player/reducePlayer';
import { useServices } from '@/services/ServicesContext';

import { TouchBlocker } from '../TouchBlocker';

/** The effort picker and Save appear where Done and Skip were, and would receive a second tap. */
export function DoubleTapGuard(): ReactElement | null {
  const { clock } = useServices();
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => clock.scheduleTimeout(() => setIsBlocking(false), doubleTapWindowMs), [clock]);
  return isBlocking ? <TouchBlocker /> : null;
}
