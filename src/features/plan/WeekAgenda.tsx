import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { groupBy } from '@/domain/groupBy';
import { addDaysToDate, getWeekStart, type LocalDate } from '@/domain/plan/localDate';
import type { PlannedWorkout } from '@/domain/plan/planEntry';
import { useTranslation } from '@/i18n/TranslationProvider';
import { usePlannedWorkouts } from '@/queries/plan';
import { useFirstWeekday } from '@/services/useFirstWeekday';
import { Button } from '@/ui/Button';
import { Card, ListCard } from '@/ui/Card';
import { Column } from '@/ui/Flex';
import { QueryContent } from '@/ui/QueryContent';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';

import { AgendaDayRow } from './AgendaDayRow';

function EmptyAgenda({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Column gap="xs">
        <Text variant="rowTitle" align="center">
          {title}
        </Text>
        <Text variant="secondary" color="textMuted" align="center">
          {t('plan.agenda.emptyMessage')}
        </Text>
      </Column>
      <Button
        title={t('workout.browseLibrary')}
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('WorkoutLibrary')}
      />
    </Card>
  );
}

interface AgendaContentProps {
  weekWorkouts: readonly PlannedWorkout[];
  today: LocalDate;
}

function AgendaContent({ weekWorkouts, today }: AgendaContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const totalCount = weekWorkouts.length;
  const doneCount = weekWorkouts.filter(({ session }) => session !== null).length;
  const remainingWorkouts = weekWorkouts.filter(({ entry }) => entry.date >= today);
  const days = [...groupBy(remainingWorkouts, ({ entry }) => entry.date)];
  return (
    <>
      <SectionHeader
        title={t('plan.agenda.title')}
        detail={totalCount > 0 ? t('plan.agenda.doneCount', { doneCount, totalCount }) : undefined}
      />
      {days.length === 0 ? (
        <EmptyAgenda title={t(`plan.agenda.${totalCount > 0 ? 'finishedTitle' : 'emptyTitle'}`)} />
      ) : (
        <ListCard>
          {days.map(([date, workouts]) => (
            <AgendaDayRow
              key={date}
              date={date}
              workouts={workouts}
              onPress={() => navigation.navigate('DayDetail', { date })}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}

/** Counts the whole week, and lists its days from today on. */
export function WeekAgenda({ today }: { today: LocalDate }): ReactElement {
  const weekStart = getWeekStart(today, useFirstWeekday());
  const weekQuery = usePlannedWorkouts(weekStart, addDaysToDate(weekStart, 6));
  return (
    <QueryContent query={weekQuery}>
      {(weekWorkouts) => <AgendaContent weekWorkouts={weekWorkouts} today={today} />}
    </QueryContent>
  );
}
