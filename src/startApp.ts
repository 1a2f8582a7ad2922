import type { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';

import { createPlayerController, type PlayerController } from '@/activeWorkout/playerController';
import { findActiveWorkout } from '@/database/activeWorkoutRepository';
import type { Database } from '@/database/database';
import { openDatabase } from '@/database/openDatabase';
import { createQueryClient } from '@/queries/createQueryClient';
import { fetchSettings } from '@/queries/settings';
import type { Services } from '@/services/services';
import { loadFonts } from '@/ui/loadFonts';
import { showToast } from '@/ui/toast';

/** The objects that exist once the app has started. */
export interface AppRuntime {
  database: Database;
  queryClient: QueryClient;
  playerController: PlayerController;
}

async function createRuntime(services: Services, i18n: I18n): Promise<AppRuntime> {
  const database = await openDatabase(services.sqlite);
  const queryClient = createQueryClient(() =>
    showToast(i18n.t('common.writeFailed'), { tone: 'error' }),
  );
  const settings = await fetchSettings(queryClient, database, services);
  await i18n.changeLanguage(settings.appLanguage);
  // Starts the speech engine, which on Android can take longer than the first cue may be late.
  if (settings.isVoiceEnabled) void services.speech.getVoiceAvailability(settings.voiceLanguage);
  const playerController = createPlayerController({
    services,
    database,
    settings,
    recoveredState: await findActiveWorkout(database),
    onWarning: (warning) => showToast(i18n.t(`player.warnings.${warning}`), { tone: 'info' }),
  });
  return { database, queryClient, playerController };
}

export async function startApp(services: Services, i18n: I18n): Promise<AppRuntime> {
  const runtimePromise = createRuntime(services, i18n);
  // The error screen needs the fonts too, and a font that fails to load must not block the app.
  await Promise.allSettled([runtimePromise, loadFonts()]);
  return runtimePromise;
}
