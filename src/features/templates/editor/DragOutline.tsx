import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useItemContext } from 'react-native-sortables';

import { createThemedStyles } from '@/ui/theme';
import { radii } from '@/ui/tokens';

/** Fades in around a sortable card while it is being dragged. */
export function DragOutline(): ReactElement {
  const { activationAnimationProgress } = useItemContext();
  const opacityStyle = useAnimatedStyle(() => ({ opacity: activationAnimationProgress.get() }));
  return <Animated.View style={[useStyles().outline, opacityStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  outline: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
}));
