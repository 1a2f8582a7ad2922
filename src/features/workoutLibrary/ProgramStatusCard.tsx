import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { slotAppearances } from '@/components/SlotLabel';
import { useProgramPositionText } from '@/components/useProgramPositionText';
import type { Program } from '@/domain/program/program';
import type { ActiveProgramProgress } from '@/domain/program/programProgress';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useDateFormatters } from '@/i18n/useDateFormatters';
import { useRescheduleProgram } from '@/queries/programs';
import { useToday } from '@/services/useToday';
import { Button } from '@/ui/Button';
import { ListCard } from '@/ui/Card';
import { Column } from '@/ui/Flex';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/toast';
import { spacing } from '@/ui/tokens';

interface ActiveProgramCardProps {
  program: Program;
  progress: ActiveProgramProgress;
}

export function ActiveProgramCard({ program, progress }: ActiveProgramCardProps): ReactElement {
  const { nextEntry, missedEntry } = progress;
  const { t } = useTranslation();
  const today = useToday();
  const { formatDate, formatRelativeDay } = useDateFormatters();
  const positionText = useProgramPositionText(program, nextEntry.programWorkoutIndex);
  const rescheduleProgram = useRescheduleProgram();
  return (
    <ListCard>
      <ListRow
        title={positionText}
        subtitle={joinDetails(
          formatRelativeDay(nextEntry.date, today) ??
            formatDate(nextEntry.date, 'shortWeekdayMonthDay'),
          t(`workout.slots.${nextEntry.slot}`),
        )}
        leading={<IconTile {...slotAppearances[nextEntry.slot]} />}
      />
      {missedEntry && (
        <Column gap="md" style={styles.missedNotice}>
          <Text variant="secondary" color="textMuted">
            {t('programs.missed', { date: formatDate(missedEntry.date, 'monthDay') })}
          </Text>
          <Button
            title={t('programs.reschedule')}
            icon={CalendarClock}
            variant="secondary"
            size="small"
            onPress={() =>
              rescheduleProgram.mutate(missedEntry, {
                onSuccess: () => showToast(t('programs.rescheduled')),
              })
            }
          />
        </Column>
      )}
    </ListCard>
  );
}

export function FinishedProgramCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        title={t('programs.finished.title')}
        subtitle={t('programs.finished.message')}
        leading={<IconTile icon={Trophy} color="accentText" />}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({ missedNotice: { paddingVertical: spacing.md } });
