import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { workoutsPerWeek, type Program } from '@/domain/program/program';
import { getWorkSec } from '@/domain/program/programSummary';
import { Column, Row } from '@/ui/Flex';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';

import { tintsByType } from './HeroCard';

interface ProgramChartProps {
  program: Program;
  height: number;
  isWorkoutDimmed?: (workoutIndex: number) => boolean;
}

/** One bar per workout, grouped by week. Its height is the training load. */
export function ProgramChart({
  program,
  height,
  isWorkoutDimmed,
}: ProgramChartProps): ReactElement {
  const backgroundColor = useColors()[tintsByType[program.type]];
  const workSecByWeek = useMemo(
    () => program.weeks.map((week) => week.workouts.map(getWorkSec)),
    [program],
  );
  const maxWorkSec = Math.max(...workSecByWeek.flat());
  return (
    <Row aria-hidden gap="sm">
      {workSecByWeek.map((week, weekIndex) => (
        <Column key={weekIndex} flex={1} gap="xs">
          <Row align="flex-end" style={[styles.week, { height }]}>
            {week.map((workSec, dayIndex) => (
              <View
                key={dayIndex}
                style={[
                  styles.bar,
                  { height: Math.round((height * workSec) / maxWorkSec), backgroundColor },
                  isWorkoutDimmed?.(weekIndex * workoutsPerWeek + dayIndex) && styles.dimmedBar,
                ]}
              />
            ))}
          </Row>
          <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
            {weekIndex + 1}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  week: { gap: 2 },
  bar: { flex: 1, borderRadius: 3 },
  dimmedBar: { opacity: 0.3 },
});
