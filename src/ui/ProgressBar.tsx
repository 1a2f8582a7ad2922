import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from './theme';
import { radii } from './tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 8, borderRadius: radii.full, backgroundColor: colors.control },
  fill: { height: '100%', borderRadius: radii.full, backgroundColor: colors.accent },
}));
