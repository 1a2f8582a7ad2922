import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ProfileSegment } from '@/domain/template/profileBars';
import { Card } from '@/ui/Card';
import { spacing } from '@/ui/tokens';

import { WorkoutProfile } from './WorkoutProfile';

const easySegment: ProfileSegment = { intensity: 'easy', durationSec: 240, speedKmh: null };

const rampSegments: ProfileSegment[] = [
  { intensity: 'moderate', durationSec: 180, speedKmh: null },
  { intensity: 'hard', durationSec: 140, speedKmh: null },
  { intensity: 'sprint', durationSec: 40, speedKmh: null },
];

const segments = [easySegment, ...rampSegments, easySegment, ...rampSegments, easySegment];

/** The decorative picture of an empty state. */
export function ProfileIllustration(): ReactElement {
  return (
    <Card style={styles.card}>
      <WorkoutProfile segments={segments} height={76} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { width: 220, padding: spacing.xl } });
