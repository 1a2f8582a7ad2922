import {
  useMutation,
  useQueryClient,
  useSuspenseQuery,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';

import type { Database } from '@/database/database';
import { getStoredSettings, updateSettings } from '@/database/settingsRepository';
import { runWrite } from '@/database/writeContext';
import { getDefaultSettings, type Settings } from '@/domain/settings/settings';
import type { Services } from '@/services/services';
import { useServices } from '@/services/ServicesContext';

import { useDatabase } from './DatabaseContext';

const settingsQueryKey: QueryKey = ['settings'];

async function loadSettings(database: Database, { locale }: Services): Promise<Settings> {
  return { ...getDefaultSettings(locale.getLanguage()), ...(await getStoredSettings(database)) };
}

/** Start-up awaits this, so that the first screen has the stored theme and language. */
export function fetchSettings(
  queryClient: QueryClient,
  database: Database,
  services: Services,
): Promise<Settings> {
  return queryClient.fetchQuery({
    queryKey: settingsQueryKey,
    queryFn: () => loadSettings(database, services),
  });
}

const SettingsContext = createContext<Settings | null>(null);

/** Shares one query observer, because most list rows read a unit or the language. */
export function SettingsProvider({ children }: PropsWithChildren): ReactElement {
  const database = useDatabase();
  const services = useServices();
  const { data: settings } = useSuspenseQuery({
    queryKey: settingsQueryKey,
    queryFn: () => loadSettings(database, services),
  });
  return <SettingsContext value={settings}>{children}</SettingsContext>;
}

export function useSettings(): Settings {
  const settings = use(SettingsContext);
  if (settings === null) throw new Error('useSettings requires a SettingsProvider');
  return settings;
}

/** No other query depends on a setting, so only the settings are refetched. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const database = useDatabase();
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: Partial<Settings>) =>
      runWrite(database, services, (context) => updateSettings(context, changes)),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: settingsQueryKey }),
  }).mutate;
}
