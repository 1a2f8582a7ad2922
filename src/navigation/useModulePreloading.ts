import { useFocusEffect } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { Image } from 'expo-image';
import { useFormik } from 'formik';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { BarChart } from 'react-native-gifted-charts';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, useAnimatedStyle } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { formatCue } from '@/domain/cues/formatCue';
import { templateDefinitionSchema } from '@/domain/template/templateSchema';

/** With inline requires, the first reference to an import runs its module. */
const moduleLoaders: readonly (() => unknown)[] = [
  () => formatCue,
  () => [Animated, FadeIn, useAnimatedStyle],
  () => [Gesture, GestureDetector],
  () => Image,
  () => FlashList,
  () => BarChart,
  () => useFormik,
  () => KeyboardAwareScrollView,
  () => templateDefinitionSchema,
  () => Sortable,
];

/** Lets the screen finish its transition and mount its deferred content. */
const startDelayMs = 500;

/** Runs one loader per idle period, so that a tap waits for at most one. Returns a cancel function. */
function startPreloading(): () => void {
  let callbackId: number | null = null;

  function scheduleLoader(loaderIndex: number): void {
    const loadModule = moduleLoaders[loaderIndex];
    if (loadModule === undefined) return;
    callbackId = requestIdleCallback(() => {
      loadModule();
      scheduleLoader(loaderIndex + 1);
    });
  }

  const timeoutId = setTimeout(() => scheduleLoader(0), startDelayMs);
  return () => {
    clearTimeout(timeoutId);
    if (callbackId !== null) cancelIdleCallback(callbackId);
  };
}

/**
 * Runs the large modules after launch, instead of within the first tap that needs them. It stops
 * while another screen is focused, because a module could delay a cue of the player.
 */
export function useModulePreloading(): void {
  useFocusEffect(startPreloading);
}
