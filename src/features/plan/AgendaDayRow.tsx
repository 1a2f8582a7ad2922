import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SessionStatusIcon } from '@/components/SessionStatusIcon';
import { slotAppearances } from '@/components/SlotLabel';
import type { LocalDate } from '@/domain/plan/localDate';
import type { PlannedWorkout } from '@/domain/plan/planEntry';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useDateFormatters } from '@/i18n/useDateFormatters';
import { Column, Row } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

interface AgendaDayRowProps {
  date: LocalDate;
  workouts: readonly PlannedWorkout[];
  onPress: () => void;
}

export function AgendaDayRow({ date, workouts, onPress }: AgendaDayRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const workoutLabels = workouts.flatMap(({ entry, template, session }) => [
    t(`workout.slots.${entry.slot}`),
    template.definition.name,
    t(`plan.statuses.${session?.status ?? 'planned'}`),
  ]);
  return (
    <Touchable
      label={`${formatDate(date, 'shortWeekdayMonthDay')}: ${workoutLabels.join(', ')}`}
      onPress={() => onPress()}
    >
      <Row gap="md" style={styles.row}>
        <Column align="center" style={styles.date}>
          <Text variant="label" color="textMuted">
            {formatDate(date, 'shortWeekday')}
          </Text>
          <Text variant="figure">{formatDate(date, 'day')}</Text>
        </Column>
        <Column flex={1} gap="xs">
          {workouts.map(({ entry, template, session }) => (
            <Row key={entry.id} gap="sm">
              <Column>
                <Icon {...slotAppearances[entry.slot]} size={16} />
              </Column>
              <Text variant="action" style={styles.name}>
                {template.definition.name}
              </Text>
              {session !== null && (
                <Column>
                  <SessionStatusIcon status={session.status} size={16} />
                </Column>
              )}
            </Row>
          ))}
        </Column>
        <Icon icon={ChevronRight} color="textMuted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  date: { minWidth: 36 },
  name: { flexShrink: 1 },
});
