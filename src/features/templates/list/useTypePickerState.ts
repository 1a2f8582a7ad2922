import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';

import type { TabParamList } from '@/routes';

type WorkoutTabProps = BottomTabScreenProps<TabParamList, 'Workout'>;

interface TypePickerState {
  isOpen: boolean;
  openPicker: () => void;
  closePicker: () => void;
}

/** The state is a route parameter, so that other tabs can open the type picker. */
export function useTypePickerState(): TypePickerState {
  const navigation = useNavigation<WorkoutTabProps['navigation']>();
  const { params } = useRoute<WorkoutTabProps['route']>();
  return {
    isOpen: params?.isCreatingTemplate === true,
    openPicker: () => navigation.setParams({ isCreatingTemplate: true }),
    closePicker: () => navigation.setParams({ isCreatingTemplate: false }),
  };
}
