import { useEffect, useState } from 'react';

import { useServices } from './ServicesContext';

/** False until `delayMs` after the component has mounted. */
export function useHasDelayElapsed(delayMs: number): boolean {
  const { clock } = useServices();
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => clock.scheduleTimeout(() => setHasElapsed(true), delayMs), [clock, delayMs]);
  return hasElapsed;
}
