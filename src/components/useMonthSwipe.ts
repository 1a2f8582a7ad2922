import { useLayoutEffect, useRef } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { addMonthsToDate, type LocalDate } from '@/domain/plan/localDate';
import { motionDurationMs } from '@/ui/tokens';

/** A drag that first moves this far vertically belongs to the surrounding scroll view. */
const activationDistance = 16;
const minSwipeDistance = 48;
const dragResistance = 0.4;
const slideInDistance = 64;

interface MonthSwipe {
  swipeGesture: PanGesture;
  /** Follows the drag, and slides a new month in from its side however it was selected. */
  slideStyle: AnimatedStyle<ViewStyle>;
  /** True from the start of a drag until the grid has settled or changed its month. */
  isSwiping: SharedValue<boolean>;
}

export function useMonthSwipe(
  monthStart: LocalDate,
  onMonthChange: (monthStart: LocalDate) => void,
): MonthSwipe {
  const offset = useSharedValue(0);
  const isSwiping = useSharedValue(false);
  const previousMonthStartRef = useRef(monthStart);

  useLayoutEffect(() => {
    if (monthStart === previousMonthStartRef.current) return;
    const direction = monthStart > previousMonthStartRef.current ? 1 : -1;
    previousMonthStartRef.current = monthStart;
    offset.set(
      withSequence(
        withTiming(direction * slideInDistance, { duration: 0 }),
        withTiming(0, { duration: motionDurationMs }),
      ),
    );
  }, [monthStart, offset]);

  function changeMonthBy(monthCount: number): void {
    onMonthChange(addMonthsToDate(monthStart, monthCount));
  }

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-activationDistance, activationDistance])
    .failOffsetY([-activationDistance, activationDistance])
    .onStart(() => isSwiping.set(true))
    .onChange(({ translationX }) => offset.set(translationX * dragResistance))
    .onEnd(({ translationX }, isSuccessful) => {
      offset.set(withTiming(0, { duration: motionDurationMs }, () => isSwiping.set(false)));
      if (isSuccessful && Math.abs(translationX) >= minSwipeDistance) {
        scheduleOnRN(changeMonthBy, -Math.sign(translationX));
      }
    });
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return { swipeGesture, slideStyle, isSwiping };
}
