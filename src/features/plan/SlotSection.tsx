import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { SlotLabel } from '@/components/SlotLabel';
import type { LocalDate } from '@/domain/plan/localDate';
import type { PlannedWorkout, Slot } from '@/domain/plan/planEntry';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Flex';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme';
import { minTouchSize, radii, spacing } from '@/ui/tokens';

import { PlanEntryCard } from './PlanEntryCard';

interface SlotSectionProps {
  slot: Slot;
  workouts: readonly PlannedWorkout[];
  today: LocalDate;
  onAdd: () => void;
  onOpenMenu: (workout: PlannedWorkout) => void;
}

export function SlotSection(props: SlotSectionProps): ReactElement {
  const { slot, workouts, today, onAdd, onOpenMenu } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const addButtonProps = {
    title: t('common.add'),
    label: t(`plan.day.addToSlot.${slot}`),
    onPress: onAdd,
  };
  return (
    <Column role="group" aria-label={t(`workout.slots.${slot}`)}>
      <Row justify="space-between" style={styles.header}>
        <SlotLabel slot={slot} />
        {workouts.length > 0 && (
          <Button variant="link" size="small" style={styles.link} {...addButtonProps} />
        )}
      </Row>
      {workouts.length === 0 ? (
        <Column gap="md" align="center" style={styles.emptySlot}>
          <Text color="textMuted" align="center">
            {t('plan.day.emptySlot')}
          </Text>
          <Button icon={Plus} variant="secondary" size="small" {...addButtonProps} />
        </Column>
      ) : (
        <Column gap="md">
          {workouts.map((workout) => (
            <PlanEntryCard
              key={workout.entry.id}
              workout={workout}
              today={today}
              onOpenMenu={() => onOpenMenu(workout)}
            />
          ))}
        </Column>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { minHeight: minTouchSize },
  link: { justifyContent: 'flex-end' },
  emptySlot: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inactive,
    borderRadius: radii.card,
  },
}));
