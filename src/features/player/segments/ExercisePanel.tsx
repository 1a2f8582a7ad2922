import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import {
  usePlayerState,
  useSnapshotValue,
  useWorkoutRunner,
} from '@/activeWorkout/useActiveWorkout';
import { ExerciseDemo } from '@/components/ExerciseDemo';
import { useUnitFormatters } from '@/components/useUnitFormatters';
import type { ExerciseId } from '@/domain/exercise/exercise';
import { canAdjustTarget } from '@/domain/player/adjustments';
import { getSideSwitchOffsetMs } from '@/domain/player/segmentTiming';
import type { Segment } from '@/domain/template/segment';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Column } from '@/ui/Flex';
import { createThemedStyles, useColors } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { useRemainingFraction } from './useRemainingFraction';
import { getPhaseColor } from '../phaseColor';
import { PillButton } from '../PillButton';
import { PlayerText } from '../PlayerText';
import { SetCorrectionSheet } from '../sheets/SetCorrectionSheet';
import { StepsSheet } from '../sheets/StepsSheet';
import { useSegmentFormatters } from '../useSegmentFormatters';

function RemainingTimeBar(): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors()[getPhaseColor(usePlayerState())];
  const remainingFraction = useRemainingFraction();
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: remainingFraction.get() }] }));
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.trackFill, { backgroundColor }, fillStyle]} />
    </View>
  );
}

function WeightButton({ weightKg }: Pick<Segment, 'weightKg'>): ReactElement {
  const { t } = useTranslation();
  const { formatWeight } = useUnitFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <PillButton
        title={weightKg === null ? t('workout.measures.weight') : formatWeight(weightKg)}
        label={t('player.controls.changeWeight')}
        icon={Dumbbell}
        onPress={() => setIsSheetOpen(true)}
        style={useStyles().weightButton}
      />
      {isSheetOpen && <SetCorrectionSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** The demo of the current exercise. Tapping it pauses and shows the steps. */
export function ExercisePanel({
  segment,
  exerciseId,
}: {
  segment: Segment;
  exerciseId: ExerciseId;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const state = usePlayerState();
  const { dispatch } = useWorkoutRunner();
  const name = useSegmentFormatters().formatName(segment);
  const isSecondSide = useSnapshotValue((snapshot) => snapshot.isSecondSide);
  const [areStepsOpen, setAreStepsOpen] = useState(false);
  const isPaused = state.status === 'paused';
  const sideName = t(isSecondSide ? 'player.sides.second' : 'player.sides.first');

  function showSteps(): void {
    dispatch({ type: 'pause' });
    setAreStepsOpen(true);
  }

  return (
    <Column flex={1} gap="sm">
      <Touchable
        label={t('player.controls.showSteps', { name })}
        onPress={showSteps}
        style={styles.demo}
      >
        <ExerciseDemo
          exerciseId={exerciseId}
          variant={isPaused ? 'still' : 'large'}
          isMirrored={isSecondSide}
          style={styles.demo}
        />
        {(isPaused || getSideSwitchOffsetMs(state) !== null) && (
          <View style={styles.badge}>
            <PlayerText variant="secondaryStrong">
              {isPaused ? t('player.paused') : sideName}
            </PlayerText>
          </View>
        )}
      </Touchable>
      {canAdjustTarget(segment, 'weightKg') && (
        <WeightButton key={state.segmentIndex} weightKg={segment.weightKg} />
      )}
      {segment.repCount === null && <RemainingTimeBar />}
      {areStepsOpen && (
        <StepsSheet title={name} exerciseId={exerciseId} onClose={() => setAreStepsOpen(false)} />
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  demo: { flex: 1 },
  badge: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.full,
    backgroundColor: colors.control,
  },
  weightButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.controlOnTint,
  },
  trackFill: { flex: 1, transformOrigin: 'left' },
}));
