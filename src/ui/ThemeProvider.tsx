import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { ColorSchemeContext } from './theme';
import type { ColorScheme } from './tokens';

interface ThemeProviderProps extends PropsWithChildren {
  theme: ColorScheme | 'system';
}

/** Providers nest, so that the player can be dark in either theme. */
export function ThemeProvider({ theme, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
