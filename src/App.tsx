import { QueryClientProvider } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { PlayerControllerProvider } from '@/activeWorkout/PlayerControllerProvider';
import { ErrorScreen } from '@/features/launch/ErrorScreen';
import { createI18n } from '@/i18n/createI18n';
import { TranslationProvider } from '@/i18n/TranslationProvider';
import { AppNavigation } from '@/navigation/AppNavigation';
import { DatabaseContext } from '@/queries/DatabaseContext';
import { SettingsProvider, useSettings } from '@/queries/settings';
import type { Services } from '@/services/services';
import { ServicesContext, useServices } from '@/services/ServicesContext';
import { ThemeProvider } from '@/ui/ThemeProvider';

import { startApp, type AppRuntime } from './startApp';

/** Applies the stored language and theme. */
function ConfiguredApp({ i18n }: { i18n: I18n }): ReactElement {
  const { appLanguage, theme } = useSettings();
  useEffect(() => {
    if (i18n.language !== appLanguage) void i18n.changeLanguage(appLanguage);
  }, [appLanguage, i18n]);
  return (
    <ThemeProvider theme={theme}>
      <AppNavigation />
    </ThemeProvider>
  );
}

/** Renders nothing, behind the splash screen, until start-up has finished. */
function AppLoader({ i18n }: { i18n: I18n }): ReactElement | null {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);

  useEffect(() => {
    const runtimePromise = startApp(services, i18n);
    void runtimePromise.then(setRuntime, showBoundary);
    return () => {
      void runtimePromise.then(
        ({ playerController }) => playerController.dispose(),
        () => undefined,
      );
    };
  }, [i18n, services, showBoundary]);

  // Hiding the splash screen any earlier would show an empty window while the first screen renders.
  useEffect(() => {
    if (runtime !== null) services.hideSplashScreen();
  }, [runtime, services]);

  if (runtime === null) return null;
  return (
    <DatabaseContext value={runtime.database}>
      <QueryClientProvider client={runtime.queryClient}>
        <SettingsProvider>
          <PlayerControllerProvider controller={runtime.playerController}>
            <ConfiguredApp i18n={i18n} />
          </PlayerControllerProvider>
        </SettingsProvider>
      </QueryClientProvider>
    </DatabaseContext>
  );
}

/** The entry point supplies `services` and a safe-area provider. */
export function App({ services }: { services: Services }): ReactElement {
  const [i18n] = useState(() => createI18n(services.locale.getLanguage()));
  return (
    <ServicesContext value={services}>
      <TranslationProvider i18n={i18n}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <ErrorBoundary
              FallbackComponent={ErrorScreen}
              onError={() => services.hideSplashScreen()}
            >
              <AppLoader i18n={i18n} />
            </ErrorBoundary>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </TranslationProvider>
    </ServicesContext>
  );
}
