import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getProfileBars, type ProfileSegment } from '@/domain/template/profileBars';
import { useColors } from '@/ui/theme';

import { intensityColors } from './intensityColors';

interface WorkoutProfileProps {
  segments: readonly ProfileSegment[];
  height: number;
  /** Allow about 4 pt of width per bar. */
  maxBarCount?: number;
  /** Dims a segment that is still to come in the player, or was not completed in a session. */
  isSegmentDimmed?: (segmentIndex: number) => boolean;
}

/** Bar width is time; height and colour are intensity. For running, height is speed. */
export function WorkoutProfile({
  segments,
  height,
  maxBarCount = 60,
  isSegmentDimmed,
}: WorkoutProfileProps): ReactElement {
  const colors = useColors();
  const bars = getProfileBars(segments, maxBarCount);
  const gap = bars.length > maxBarCount / 2 ? 1 : 2;
  return (
    <View aria-hidden style={[styles.profile, { height, gap }]}>
      {bars.map((bar) => (
        <View
          key={bar.segmentIndex}
          style={[
            styles.bar,
            {
              flexGrow: bar.durationSec,
              height: Math.round(height * bar.heightFraction),
              backgroundColor: colors[intensityColors[bar.intensity]],
            },
            isSegmentDimmed?.(bar.segmentIndex) && styles.dimmedBar,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'flex-end' },
  bar: { flexBasis: 0, minWidth: 2, borderRadius: 3 },
  dimmedBar: { opacity: 0.3 },
});
