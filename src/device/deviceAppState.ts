import { AppState } from 'react-native';

import type { AppStateService } from '@/services/services';

function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

export const deviceAppState: AppStateService = {
  isForeground,
  subscribe(listener) {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener('change', () => {
      // iOS also reports changes between `active` and `inactive`, which are both foreground.
      if (isForeground() === wasForeground) return;
      wasForeground = isForeground();
      listener(wasForeground);
    });
    return () => subscription.remove();
  },
};
