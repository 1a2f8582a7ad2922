import type { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';

import { createPlayerController, type PlayerController } from '@/activeWorkout/playerController';
import { findActiveWorkout } from '@/database/activeWorkoutRepository';
import type { Database } from '@/database/database';
import { openDatabase } from '@/database/openDatabase';
import { getLocalDate } from '@/domain/plan/localDate';
import { prefetchCoachOverview } from '@/queries/coach';
import { createQueryClient } from '@/queries/createQueryClient';
import { fetchSettings } from '@/queries/settings';
import type { Services } from '@/services/services';
import { showToast } from '@/ui/toast';

/** The objects that exist once the app has started. */
export interface AppRuntime {
  database: Database;
  queryClient: QueryClient;
  playerController: PlayerController;
}

export async function startApp(services: Services, i18n: I18n): Promise<AppRuntime> {
  const database = await openDatabase(services.sqlite);
  const queryClient = createQueryClient(() =>
    showToast(i18n.t('common.writeFailed'), { tone: 'error' }),
  );
  const settings = await fetchSettings(queryClient, database, services);
  await i18n.changeLanguage(settings.appLanguage);
  // Starts the speech engine, which on Android can take longer than the first cue may be late.
  if (settings.isVoiceEnabled) void services.speech.getVoiceAvailability(settings.voiceLanguage);
  await prefetchCoachOverview(queryClient, database, getLocalDate(services.clock.getNowMs()));
  const playerController = createPlayerController({
    services,
    database,
    settings,
    recoveredState: await findActiveWorkout(database),
    onWarning: (warning) => showToast(i18n.t(`player.warnings.${warning}`), { tone: 'info' }),
  });
  return { database, queryClient, playerController };
}
