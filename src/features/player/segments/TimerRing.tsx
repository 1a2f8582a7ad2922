import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { usePlayerState } from '@/activeWorkout/useActiveWorkout';
import { Text, type TextProps } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import type { ColorName } from '@/ui/tokens';

import { SegmentTimer } from './SegmentTimer';
import { useRemainingFraction } from './useRemainingFraction';
import { useTimerLabels } from './useTimerLabels';
import { getPhaseColor } from '../phaseColor';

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
  const color = getPhaseColor(usePlayerState());
  const { title, titleColor, caption } = useTimerLabels();
  const [measuredDiameter, setMeasuredDiameter] = useState<number | null>(null);
  const diameter = measuredDiameter ?? diameterBeforeLayout;

  return (
    <View
      style={[styles.container, measuredDiameter === null && styles.unmeasured]}
      onLayout={({ nativeEvent: { layout } }) =>
        setMeasuredDiameter(Math.min(layout.width, layout.height))
      }
    >
      <Ring diameter={diameter} color={color} />
      <View style={styles.layer}>
        <RingText variant="title" size={Math.max(16, diameter * 0.1)} color={titleColor}>
          {title}
        </RingText>
        <SegmentTimer size={Math.max(32, diameter * 0.4)} />
        <RingText variant="rowTitle" size={Math.max(13, diameter * 0.054)} color="textMuted">
          {/* A blank line keeps the timer centred. */}
          {caption ?? ' '}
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
