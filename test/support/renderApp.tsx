import { act, renderAsync, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import type { Services } from '@/services/services';

import { createTestDatabase, type TestDatabaseOptions } from './testDatabase';
import { waitUntilIdle } from './userActions';

const phoneMetrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

export async function renderAppWithServices(services: Services) {
  await renderAsync(
    <SafeAreaProvider initialMetrics={phoneMetrics}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await waitUntilIdle();
}

/** Launches the whole app on real SQLite with fake services. */
export async function renderApp(options: TestDatabaseOptions = {}) {
  const { services, database } = await createTestDatabase(options);
  await renderAppWithServices(services);

  return {
    services,
    database,

    async advanceClock(durationSec: number) {
      await act(() => services.clock.advanceBy(durationSec * 1000));
      await waitUntilIdle();
    },

    /** Locks the phone, which suspends timers, and unlocks it `durationSec` later. */
    async lockPhone(durationSec: number) {
      await act(async () => services.appState.setForeground(false));
      services.clock.shiftWallClockBy(durationSec * 1000);
      await act(async () => services.appState.setForeground(true));
      await waitUntilIdle();
    },

    /** Terminates the process and launches again on the same database. Returns the new app. */
    async restartApp(downtimeSec = 0) {
      await screen.unmountAsync();
      const { language, firstWeekday } = options;
      const nowMs = services.clock.getNowMs() + downtimeSec * 1000;
      return renderApp({ language, firstWeekday, nowMs, sqlite: services.sqlite });
    },
  };
}
