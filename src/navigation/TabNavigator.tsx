import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CoachHomeScreen } from '@/features/coach/CoachHomeScreen';
import { HistoryScreen } from '@/features/history/HistoryScreen';
import { CalendarScreen } from '@/features/plan/CalendarScreen';
import type { CoachStackParamList, TabParamList } from '@/routes';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { typography, type ColorName } from '@/ui/tokens';

import { WorkoutTab } from './WorkoutTab';

const Tab = createBottomTabNavigator<TabParamList>();
const CoachStack = createNativeStackNavigator<CoachStackParamList>();

const tabBarHeightWithoutLabel = 40;
const maxLabelScale = 1.5;

const iconsByTab: Record<keyof TabParamList, LucideIcon> = {
  Plan: CalendarDays,
  Coach: Timer,
  Workout: Dumbbell,
};

function getTabColor(isFocused: boolean): ColorName {
  return isFocused ? 'accentText' : 'textMuted';
}

function CoachTab(): ReactElement {
  return (
    <CoachStack.Navigator screenOptions={{ headerShown: false }}>
      <CoachStack.Screen name="CoachHome" component={CoachHomeScreen} />
      <CoachStack.Screen name="History" component={HistoryScreen} />
    </CoachStack.Navigator>
  );
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const labelScale = Math.min(useWindowDimensions().fontScale, maxLabelScale);
  const tabBarHeight = tabBarHeightWithoutLabel + typography.caption.lineHeight * labelScale;
  return (
    <Tab.Navigator
      initialRouteName="Coach"
      backBehavior="initialRoute"
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        // The default iOS label appends an English "tab, 1 of 3" in every language.
        tabBarAccessibilityLabel: t(`common.tabs.${route.name}`),
        tabBarLabelPosition: 'below-icon',
        tabBarLabel: ({ focused, children }) => (
          <Text
            variant="caption"
            color={getTabColor(focused)}
            maxFontSizeMultiplier={maxLabelScale}
          >
            {children}
          </Text>
        ),
        tabBarStyle: { height: tabBarHeight + bottom },
        tabBarIcon: ({ focused }) => (
          <Icon icon={iconsByTab[route.name]} size={24} color={getTabColor(focused)} />
        ),
      })}
    >
      <Tab.Screen name="Plan" component={CalendarScreen} />
      <Tab.Screen name="Coach" component={CoachTab} />
      <Tab.Screen name="Workout" component={WorkoutTab} />
    </Tab.Navigator>
  );
}
