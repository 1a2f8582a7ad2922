import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TemplateTypeTile } from '@/components/TemplateTypeTile';
import type { LocalDate } from '@/domain/plan/localDate';
import type { PlannedWorkout } from '@/domain/plan/planEntry';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Flex';
import { IconHeading } from '@/ui/IconHeading';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { useEntryScheduleText } from './useEntryScheduleText';

const choices = ['markAsDone', 'reschedule', 'skip'] as const;
export type MissedWorkoutChoice = (typeof choices)[number];

interface MissedWorkoutCardProps {
  workout: PlannedWorkout;
  today: LocalDate;
  /** The missed workouts that follow once this one is resolved. */
  otherCount: number;
  onChoose: (choice: MissedWorkoutChoice) => void;
}

export function MissedWorkoutCard(props: MissedWorkoutCardProps): ReactElement {
  const { workout, today, otherCount, onChoose } = props;
  const { name, type } = workout.template.definition;
  const { t } = useTranslation();
  const scheduleText = useEntryScheduleText(workout.entry, today);
  return (
    <Card style={styles.card}>
      <Row justify="space-between" wraps>
        <IconHeading icon={CalendarClock} title={t('coach.missed.title')} />
        {otherCount > 0 && (
          <Text variant="secondary" color="textMuted">
            {t('coach.missed.otherCount', { count: otherCount })}
          </Text>
        )}
      </Row>
      <ListRow title={name} subtitle={scheduleText} leading={<TemplateTypeTile type={type} />} />
      <Row gap="sm" wraps>
        {choices.map((choice) => (
          <Button
            key={choice}
            title={t(`coach.missed.${choice}`)}
            variant="secondary"
            size="small"
            onPress={() => onChoose(choice)}
            style={styles.choice}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The row brings its own vertical padding.
  card: { gap: 0 },
  choice: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
