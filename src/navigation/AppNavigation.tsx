import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { use, useMemo, type ReactElement } from 'react';

import { SheetHost } from '@/ui/SheetHost';
import { ColorSchemeContext } from '@/ui/theme';
import { ToastHost } from '@/ui/toast';
import { colorsByScheme, type ColorScheme } from '@/ui/tokens';

import { RootNavigator } from './RootNavigator';

function createNavigationTheme(scheme: ColorScheme): Theme {
  const colors = colorsByScheme[scheme];
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accentText,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.accent,
    },
  };
}

export function AppNavigation(): ReactElement {
  const scheme = use(ColorSchemeContext);
  const theme = useMemo(() => createNavigationTheme(scheme), [scheme]);
  return (
    <NavigationContainer theme={theme}>
      <SheetHost>
        <RootNavigator />
      </SheetHost>
      <ToastHost />
    </NavigationContainer>
  );
}
