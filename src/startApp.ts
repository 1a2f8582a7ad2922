import type { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';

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
}

async function createRuntime(services: Services, i18n: I18n): Promise<AppRuntime> {
  const database = await openDatabase(services.sqlite);
  const queryClient = createQueryClient(() =>
    showToast(i18n.t('common.writeFailed'), { tone: 'error' }),
  );
  const settings = await fetchSettings(queryClient, database, services);
  await i18n.changeLanguage(settings.appLanguage);
  return { database, queryClient };
}

export async function startApp(services: Services, i18n: I18n): Promise<AppRuntime> {
  const runtimePromise = createRuntime(services, i18n);
  // The error screen needs the fonts too, and a font that fails to load must not block the app.
  await Promise.allSettled([runtimePromise, loadFonts()]);
  return runtimePromise;
}
