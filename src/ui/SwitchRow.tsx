import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow } from './ListRow';
import { createThemedStyles } from './theme';
import { motionDurationMs, radii } from './tokens';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const thumbTravel = 20;

/** The whole row is the switch, which makes it a large touch target. */
export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? thumbTravel : 0, { duration: motionDurationMs }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      label={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={title}
        titleVariant="body"
        subtitle={subtitle}
        trailing={
          <View style={[styles.track, value && styles.checkedTrack]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 52, padding: 2, borderRadius: radii.full, backgroundColor: colors.inactive },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: { width: 28, height: 28, borderRadius: radii.full, backgroundColor: colors.switchThumb },
}));
