import { useSyncExternalStore } from 'react';

import {
  addDaysToDate,
  getLocalDate,
  parseLocalDate,
  type LocalDate,
} from '@/domain/plan/localDate';

import type { Services, Unsubscribe } from './services';
import { useServices } from './ServicesContext';

function subscribeToDateChange({ clock, appState }: Services, listener: () => void): Unsubscribe {
  function scheduleMidnightTimeout(): () => void {
    const nowMs = clock.getNowMs();
    const midnightMs = parseLocalDate(addDaysToDate(getLocalDate(nowMs), 1)).getTime();
    return clock.scheduleTimeout(handlePossibleChange, midnightMs - nowMs);
  }

  function handlePossibleChange(): void {
    cancelTimeout();
    cancelTimeout = scheduleMidnightTimeout();
    listener();
  }

  let cancelTimeout = scheduleMidnightTimeout();
  // Timers do not run in the background, so the midnight timeout alone is not sufficient.
  const unsubscribeFromAppState = appState.subscribe(handlePossibleChange);
  return () => {
    cancelTimeout();
    unsubscribeFromAppState();
  };
}

/** The current local date, updated at midnight and on return to the foreground. */
export function useToday(): LocalDate {
  const services = useServices();
  return useSyncExternalStore(
    (listener) => subscribeToDateChange(services, listener),
    () => getLocalDate(services.clock.getNowMs()),
  );
}
