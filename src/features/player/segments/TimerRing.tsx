import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { usePlayerState } from '@/activeWorkout/useActiveWorkout';
import { findCurrentSegment } from '@/domain/player/timeline';
import { formatMinutesAndSeconds } from '@/domain/units/duration';
import { Text, type TextProps } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import type { ColorName } from '@/ui/tokens';

import { SegmentTimer } from './SegmentTimer';
import { useRemainingFraction } from './useRemainingFraction';
import { getPhaseColor } from '../phaseColor';
import { useSegmentFormatters } from '../useSegmentFormatters';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** In a view box of 100 × 100. */
const circleProps = { cx: 50, cy: 50, r: 47.5, strokeWidth: 4.5, fill: 'none' };
const circumference = 2 * Math.PI * circleProps.r;
const diameterBeforeLayout = 300;

function Ring({ diameter, color }: { diameter: number; color: ColorName }): ReactElement {
  const colors = useColors();
  const remainingFraction = useRemainingFraction();
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - remainingFraction.get()),
  }));
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width={diameter} height={diameter} viewBox="0 0 100 100">
        <Circle {...circleProps} stroke={colors.controlOnTint} />
        <AnimatedCircle
          {...circleProps}
          stroke={colors[color]}
          strokeLinecap="round"
          strokeDasharray={circumference}
          transform="rotate(-90 50 50)"
          animatedProps={arcProps}
        />
      </Svg>
    </View>
  );
}

function RingText({ size, ...textProps }: TextProps & { size: number }): ReactElement {
  const style = { fontSize: Math.round(size), lineHeight: Math.round(size * 1.4) };
  return <Text allowFontScaling={false} style={style} {...textProps} />;
}

/** The largest ring that fits its parent, with the phase, the timer and the position inside. */
export function TimerRing(): ReactElement {
  const { t } = useTranslation();
  const state = usePlayerState();
  const { formatName, formatPosition } = useSegmentFormatters();
  const [measuredDiameter, setMeasuredDiameter] = useState<number | null>(null);
  const diameter = measuredDiameter ?? diameterBeforeLayout;
  const segment = findCurrentSegment(state);
  const isPaused = state.status === 'paused';
  const color = getPhaseColor(state);
  const name = segment === null ? t('player.getReady') : formatName(segment);

  function getCaption(): string {
    if (isPaused) return name;
    // The empty line keeps the timer centred.
    if (segment === null) return ' ';
    const total = formatMinutesAndSeconds(segment.durationSec + state.restExtensionMs / 1000);
    // A Tabata round has its position in the tiles below.
    return (
      (segment.set === null ? formatPosition(segment) : null) ?? t('player.ofTotal', { total })
    );
  }

  return (
    <View
      style={[styles.container, measuredDiameter === null && styles.unmeasured]}
      onLayout={({ nativeEvent: { layout } }) =>
        setMeasuredDiameter(Math.min(layout.width, layout.height))
      }
    >
      <Ring diameter={diameter} color={color} />
      <View style={styles.layer}>
        <RingText
          variant="title"
          size={Math.max(16, diameter * 0.1)}
          color={isPaused ? 'text' : color}
        >
          {isPaused ? t('player.paused') : name}
        </RingText>
        <SegmentTimer size={Math.max(32, diameter * 0.4)} />
        <RingText variant="rowTitle" size={Math.max(13, diameter * 0.054)} color="textMuted">
          {getCaption()}
        </RingText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  unmeasured: { opacity: 0 },
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
