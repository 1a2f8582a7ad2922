import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePlayerState } from '@/activeWorkout/useActiveWorkout';
import { findCurrentSegment, isInRepSet } from '@/domain/player/timeline';
import { DeferredMount } from '@/ui/DeferredMount';
import { createThemedStyles, useColors } from '@/ui/theme';
import { maxContentWidth, screenMargin, spacing } from '@/ui/tokens';

import { NextCard } from './NextCard';
import { PlayerHeader } from './PlayerHeader';
import { DoneButton, TransportControls } from './TransportControls';
import { usePlayerMetrics } from './usePlayerMetrics';
import { WorkoutProgress } from './WorkoutProgress';
import { getPhaseColor } from '../phaseColor';
import { ExercisePanel } from '../segments/ExercisePanel';
import { SegmentDetails } from '../segments/SegmentDetails';
import { TimerRing } from '../segments/TimerRing';
import { TimerRow } from '../segments/TimerRow';
import { TouchBlocker } from '../TouchBlocker';

const landscapePanelWidthFraction = 0.45;

/**
 * Both orientations render the same tree, so that rotation keeps an open sheet. In landscape the
 * ring or demo leaves the column and takes the space of its left padding.
 */
export function PlayerLayout({ onEnd }: { onEnd: () => void }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const state = usePlayerState();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { isLandscape, isCompact, isSplitScreen } = usePlayerMetrics();
  const segment = findCurrentSegment(state);
  const Timer = isSplitScreen ? TimerRow : TimerRing;
  const hasRoomForNext = !(isSplitScreen && isInRepSet(state));

  const padding = {
    paddingTop: Math.max(insets.top + spacing.xs, spacing.md),
    paddingBottom: Math.max(insets.bottom, spacing.sm),
    paddingLeft: Math.max(insets.left, screenMargin),
    paddingRight: Math.max(insets.right, screenMargin),
  };
  const panelWidth =
    (width - padding.paddingLeft - padding.paddingRight) * landscapePanelWidthFraction;
  const columnStyle = isLandscape
    ? [styles.landscapeColumn, { paddingLeft: panelWidth + (isCompact ? spacing.lg : spacing.xxl) }]
    : [styles.portraitColumn, { gap: isCompact ? 6 : spacing.md }];

  return (
    <View style={[styles.screen, padding]}>
      <LinearGradient
        colors={[colors[getPhaseColor(state)], colors.background]}
        style={styles.tint}
      />
      <View style={columnStyle}>
        <PlayerHeader onEnd={onEnd} />
        <DeferredMount>
          {!isSplitScreen && <WorkoutProgress />}
          <View
            style={
              isLandscape ? [styles.landscapePanel, { width: panelWidth }] : styles.portraitPanel
            }
          >
            {segment?.exerciseId ? (
              <ExercisePanel segment={segment} exerciseId={segment.exerciseId} />
            ) : (
              <Timer />
            )}
            {isLandscape && <DoneButton />}
          </View>
          {/* The key closes a sheet that would otherwise adjust the following segment. */}
          <SegmentDetails key={state.segmentIndex} segment={segment} />
          {hasRoomForNext && <NextCard />}
          {!isLandscape && <DoneButton />}
          {state.isLocked && <TouchBlocker />}
          <TransportControls />
        </DeferredMount>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
  tint: { position: 'absolute', top: 0, left: 0, right: 0, height: '60%', opacity: 0.3 },
  portraitColumn: { flex: 1, width: '100%', maxWidth: maxContentWidth, alignSelf: 'center' },
  portraitPanel: { flex: 1 },
  landscapeColumn: { flex: 1, maxHeight: 480, justifyContent: 'space-between' },
  landscapePanel: { position: 'absolute', top: 0, bottom: 0, left: 0, gap: spacing.sm },
}));
