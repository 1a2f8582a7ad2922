import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CoachHomeScreen } from '@/features/coach/CoachHomeScreen';
import { HistoryScreen } from '@/features/history/HistoryScreen';
import { CalendarScreen } from '@/features/plan/CalendarScreen';
import { useTranslation } from '@/i18n/TranslationProvider';
import type { CoachStackParamList, TabParamList } from '@/routes';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { typography, type ColorName } from '@/ui/tokens';

import { useModulePreloading } from './useModulePreloading';
import { WorkoutTab } from './WorkoutTab';

const Tab = createBottomTabNavigator<TabParamList>();
const CoachStack = createNativeStackNavigator<CoachStackParamList>();

const tabBarHeightWithoutLabel = 40;
const maxLabelScale = 1.5;

function getTabColor(isFocused: boolean): ColorName {
  return isFocused ? 'accentText' : 'textMuted';
}

function renderLabel({ focused, children }: { focused: boolean; children: string }): ReactElement {
  return (
    <Text variant="caption" color={getTabColor(focused)} maxFontSizeMultiplier={maxLabelScale}>
      {children}
    </Text>
  );
}

function createTabOptions(title: string, icon: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    // The default iOS label appends an English "tab, 1 of 3" in every language.
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <Icon icon={icon} size={24} color={getTabColor(focused)} />,
  };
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
  useModulePreloading();
  return (
    <Tab.Navigator
      initialRouteName="Coach"
      backBehavior="initialRoute"
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabel: renderLabel,
        tabBarStyle: { height: tabBarHeight + bottom },
      }}
    >
      <Tab.Screen
        name="Plan"
        component={CalendarScreen}
        options={createTabOptions(t('common.tabs.Plan'), CalendarDays)}
      />
      <Tab.Screen
        name="Coach"
        component={CoachTab}
        options={createTabOptions(t('common.tabs.Coach'), Timer)}
      />
      <Tab.Screen
        name="Workout"
        component={WorkoutTab}
        options={createTabOptions(t('common.tabs.Workout'), Dumbbell)}
      />
    </Tab.Navigator>
  );
}
