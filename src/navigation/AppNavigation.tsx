import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import { use, useState, type ReactElement } from 'react';

import { usePlayerController } from '@/activeWorkout/PlayerControllerProvider';
import { SheetHost } from '@/ui/SheetHost';
import { ColorSchemeContext } from '@/ui/theme';
import { ToastHost } from '@/ui/toast';
import { colorsByScheme, type ColorScheme } from '@/ui/tokens';

import { RootNavigator } from './RootNavigator';

const recoveredWorkoutState: InitialState = { routes: [{ name: 'Tabs' }, { name: 'Player' }] };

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
  const theme = createNavigationTheme(scheme);
  const [hasRecoveredWorkout] = useState(usePlayerController().hasActiveWorkout);
  return (
    <NavigationContainer
      theme={theme}
      initialState={hasRecoveredWorkout ? recoveredWorkoutState : undefined}
    >
      <SheetHost>
        <RootNavigator />
      </SheetHost>
      <ToastHost />
    </NavigationContainer>
  );
}
