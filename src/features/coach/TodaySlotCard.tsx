import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Play from 'lucide-react-native/icons/play';
import { Fragment, type ReactElement } from 'react';

import { useStartWorkout } from '@/activeWorkout/useStartWorkout';
import { EntryHeading } from '@/components/EntryHeading';
import { EntryResult } from '@/components/EntryResult';
import { SlotLabel } from '@/components/SlotLabel';
import { useTemplateSummary } from '@/components/useTemplateSummary';
import type { LocalDate } from '@/domain/plan/localDate';
import type { PlannedWorkout, Slot } from '@/domain/plan/planEntry';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Card, Divider, TouchableCard } from '@/ui/Card';
import { Row } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';

import { WorkoutHero } from './WorkoutHero';

interface TodayWorkoutProps {
  workout: PlannedWorkout;
  isPrimary: boolean;
}

function TodayWorkout({ workout, isPrimary }: TodayWorkoutProps): ReactElement {
  const { entry, template, session } = workout;
  const { definition } = template;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startWorkout = useStartWorkout();
  const { durationText } = useTemplateSummary(definition);

  function startEntry(): void {
    startWorkout({ definition, templateId: template.id, planEntryId: entry.id });
  }

  if (session !== null) {
    return (
      <EntryResult
        template={template}
        session={session}
        onOpenSession={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
        onTryAgain={startEntry}
      />
    );
  }
  if (template.isDeleted) {
    return <EntryHeading template={template} detail={t('plan.day.templateDeleted')} />;
  }
  if (isPrimary) return <WorkoutHero definition={definition} onStart={startEntry} />;
  return (
    <EntryHeading
      template={template}
      detail={durationText}
      trailing={
        <IconButton
          icon={Play}
          isIconFilled
          label={t('common.startWorkout', { name: definition.name })}
          onPress={startEntry}
        />
      }
    />
  );
}

function EmptySlotCard({ slot, today }: { slot: Slot; today: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TouchableCard
      label={`${t(`workout.slots.${slot}`)}, ${t('coach.emptySlot')}`}
      onPress={() => navigation.navigate('DayDetail', { date: today })}
    >
      <Row gap="sm" justify="space-between" wraps>
        <SlotLabel slot={slot} />
        <Row gap="xs">
          <Text variant="secondary" color="textMuted">
            {t('coach.emptySlot')}
          </Text>
          <Icon icon={ChevronRight} color="textMuted" />
        </Row>
      </Row>
    </TouchableCard>
  );
}

interface TodaySlotCardProps {
  slot: Slot;
  today: LocalDate;
  /** The workouts of both slots, because only the first open one of the day is emphasized. */
  todayWorkouts: readonly PlannedWorkout[];
}

export function TodaySlotCard({ slot, today, todayWorkouts }: TodaySlotCardProps): ReactElement {
  const slotWorkouts = todayWorkouts.filter(({ entry }) => entry.slot === slot);
  if (slotWorkouts.length === 0) return <EmptySlotCard slot={slot} today={today} />;
  const primaryWorkout = todayWorkouts.find(
    ({ session, template }) => session === null && !template.isDeleted,
  );
  return (
    <Card>
      <SlotLabel slot={slot} />
      {slotWorkouts.map((workout, index) => (
        <Fragment key={workout.entry.id}>
          {index > 0 && <Divider />}
          <TodayWorkout workout={workout} isPrimary={workout === primaryWorkout} />
        </Fragment>
      ))}
    </Card>
  );
}
