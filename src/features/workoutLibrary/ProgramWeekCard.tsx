import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { groupBy } from '@/domain/groupBy';
import type { BundledWorkout } from '@/domain/library/workoutContent';
import { workoutsPerWeek, type ProgramWeek } from '@/domain/program/program';
import { isWorkoutDone, type ProgramProgress } from '@/domain/program/programProgress';
import { useTranslation } from '@/i18n/TranslationProvider';
import { ListCard } from '@/ui/Card';
import { Row } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { spacing } from '@/ui/tokens';

import { ProgramWorkoutRow } from './ProgramWorkoutRow';

function WeekTicks({
  progress,
  weekIndex,
}: {
  progress: ProgramProgress;
  weekIndex: number;
}): ReactElement {
  const { t } = useTranslation();
  const doneFlags = Array.from({ length: workoutsPerWeek }, (_, dayIndex) =>
    isWorkoutDone(progress, weekIndex * workoutsPerWeek + dayIndex),
  );
  const doneCount = doneFlags.filter(Boolean).length;
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={t('programs.doneCount', { doneCount, workoutCount: workoutsPerWeek })}
    >
      {doneFlags.map((isDone, dayIndex) => (
        <Icon
          key={dayIndex}
          icon={isDone ? CircleCheck : Circle}
          color={isDone ? 'success' : 'inactive'}
        />
      ))}
    </Row>
  );
}

interface ProgramWeekCardProps {
  week: ProgramWeek;
  weekIndex: number;
  progress: ProgramProgress | undefined;
  onWorkoutPress: (workout: BundledWorkout) => void;
}

export const ProgramWeekCard = memo(function ProgramWeekCard({
  week,
  weekIndex,
  progress,
  onWorkoutPress,
}: ProgramWeekCardProps): ReactElement {
  const { t, language } = useTranslation();
  const occurrencesByWorkout = groupBy(week.workouts, (workout) => workout);
  return (
    <View style={styles.week}>
      <ListCard>
        <ListRow
          title={t('programs.week', { weekNumber: weekIndex + 1 })}
          subtitle={week.summary[language]}
          trailing={progress && <WeekTicks progress={progress} weekIndex={weekIndex} />}
        />
        {[...occurrencesByWorkout].map(([workout, occurrences]) => (
          <ProgramWorkoutRow
            key={workout.name.en}
            workout={workout}
            occurrenceCount={occurrences.length}
            onPress={onWorkoutPress}
          />
        ))}
      </ListCard>
    </View>
  );
});

const styles = StyleSheet.create({ week: { paddingTop: spacing.md } });
