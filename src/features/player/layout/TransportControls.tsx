import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';

import { usePlayerState, useWorkoutRunner } from '@/activeWorkout/useActiveWorkout';
import { readyCountdownIndex } from '@/domain/player/playerState';
import { isInRepSet } from '@/domain/player/timeline';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Column, Row } from '@/ui/Flex';
import { IconButton } from '@/ui/IconButton';

import { usePlayerMetrics } from './usePlayerMetrics';
import { transportControlSize, WideButton } from './WideButton';

const largePauseButtonSize = 84;
const unlockDelayMs = 800;

export function DoneButton(): ReactElement | null {
  const { t } = useTranslation();
  const state = usePlayerState();
  const { dispatch } = useWorkoutRunner();
  if (!isInRepSet(state)) return null;
  return (
    <WideButton
      label={t('common.done')}
      icon={Check}
      variant="primary"
      disabled={state.isLocked}
      onPress={() => dispatch({ type: 'done' })}
    />
  );
}

function UnlockButton(): ReactElement {
  const { t } = useTranslation();
  const { dispatch } = useWorkoutRunner();

  function unlockScreen(): void {
    dispatch({ type: 'setLocked', isLocked: false });
  }

  return (
    <WideButton
      label={t('player.controls.unlock')}
      icon={Lock}
      variant="inverse"
      delayLongPress={unlockDelayMs}
      onLongPress={unlockScreen}
      // A screen reader's activation gesture is already deliberate.
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={unlockScreen}
      onAccessibilityTap={unlockScreen}
    />
  );
}

export function TransportControls(): ReactElement {
  const { t } = useTranslation();
  const state = usePlayerState();
  const { dispatch } = useWorkoutRunner();
  const { isCompact, isLandscape } = usePlayerMetrics();
  const isPaused = state.status === 'paused';
  const hasDoneButton = isInRepSet(state);
  const pauseButtonSize =
    isCompact || isLandscape || hasDoneButton ? transportControlSize : largePauseButtonSize;

  if (state.isLocked) {
    return (
      <Column justify="center" style={{ height: pauseButtonSize }}>
        <UnlockButton />
      </Column>
    );
  }
  return (
    <Row gap="xl" justify="center">
      <IconButton
        icon={SkipBack}
        label={t('player.controls.previous')}
        size={transportControlSize}
        isIconFilled
        isDisabled={state.segmentIndex === readyCountdownIndex}
        onPress={() => dispatch({ type: 'previous' })}
      />
      <IconButton
        icon={isPaused ? Play : Pause}
        label={t(isPaused ? 'player.controls.resume' : 'player.controls.pause')}
        variant={hasDoneButton && !isPaused ? 'secondary' : 'inverse'}
        size={pauseButtonSize}
        isIconFilled
        onPress={() => dispatch({ type: isPaused ? 'resume' : 'pause' })}
      />
      <IconButton
        icon={SkipForward}
        label={t('player.controls.skip')}
        size={transportControlSize}
        isIconFilled
        onPress={() => dispatch({ type: 'skip' })}
      />
    </Row>
  );
}
