import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { workoutsPerWeek, type Program } from '@/domain/program/program';
import { isWorkoutDone, type ProgramProgress } from '@/domain/program/programProgress';
import { getWorkSec } from '@/domain/program/programSummary';
import { Column, Row } from '@/ui/Flex';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';

import { tintsByType } from './HeroCard';

interface ProgramChartProps {
  program: Program;
  height: number;
  /** Highlights the next workout and dims the others that are not done. */
  progress?: ProgramProgress;
}

/** One bar per workout, grouped by week. Its height is the training load. */
export function ProgramChart({ program, height, progress }: ProgramChartProps): ReactElement {
  const colors = useColors();
  const workSecByWeek = program.weeks.map((week) => week.workouts.map(getWorkSec));
  const maxWorkSec = Math.max(...workSecByWeek.flat());

  function getBarAppearance(workoutIndex: number): ViewStyle {
    if (workoutIndex === progress?.nextEntry?.programWorkoutIndex) {
      return { backgroundColor: colors.text };
    }
    const isDimmed = progress !== undefined && !isWorkoutDone(progress, workoutIndex);
    return { backgroundColor: colors[tintsByType[program.type]], opacity: isDimmed ? 0.3 : 1 };
  }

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
                  { height: Math.round((height * workSec) / maxWorkSec) },
                  getBarAppearance(weekIndex * workoutsPerWeek + dayIndex),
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
});
