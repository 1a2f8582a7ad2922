import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { useWorkoutRunner } from '@/activeWorkout/useActiveWorkout';
import { useServices } from '@/services/ServicesContext';
import { ThemeProvider } from '@/ui/ThemeProvider';

import { PlayerLayout } from './layout/PlayerLayout';
import { EndConfirmationSheet } from './sheets/EndConfirmationSheet';

/** The running or paused workout. It keeps the screen awake and can be left only through End. */
export function WorkoutView(): ReactElement {
  const { keepAwake } = useServices();
  const { getState } = useWorkoutRunner();
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);

  function confirmEnd(): void {
    setIsConfirmingEnd(!getState().isLocked);
  }

  useEffect(() => keepAwake.keepScreenAwake(), [keepAwake]);
  usePreventRemove(true, confirmEnd);

  return (
    <ThemeProvider theme="dark">
      <PlayerLayout onEnd={confirmEnd} />
      {isConfirmingEnd && <EndConfirmationSheet onClose={() => setIsConfirmingEnd(false)} />}
    </ThemeProvider>
  );
}
