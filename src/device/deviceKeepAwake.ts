import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwakeService } from '@/services/services';

const tag = 'player';

// Both calls reject on Android when the Activity is gone, and then there is no screen to keep on.
export const deviceKeepAwake: KeepAwakeService = {
  keepScreenAwake() {
    activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void deactivateKeepAwake(tag).catch(() => undefined);
  },
};
