import type { CompositeNavigationProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { CoachStackParamList, RootStackParamList } from '@/routes';

/** Reaches History, which is in the Coach tab's own stack, as well as the root screens. */
export type CoachNavigation = CompositeNavigationProp<
  NativeStackNavigationProp<CoachStackParamList>,
  NativeStackNavigationProp<RootStackParamList>
>;
