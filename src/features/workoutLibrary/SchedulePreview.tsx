import type { ReactElement } from 'react';

import { groupBy } from '@/domain/groupBy';
import { getProgramPosition, listProgramWorkouts, type Program } from '@/domain/program/program';
import { assignTrainingDates, type ProgramSchedule } from '@/domain/program/programSchedule';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useDateFormatters } from '@/i18n/useDateFormatters';
import { useToday } from '@/services/useToday';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/Flex';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';

interface SchedulePreviewProps {
  program: Program;
  /** Must have at least one weekday. */
  schedule: ProgramSchedule;
}

/** Four columns share the width of the card. */
const maxCellFontScale = 1.3;

export function SchedulePreview({ program, schedule }: SchedulePreviewProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const today = useToday();
  const positions = listProgramWorkouts(program).map((_, index) => getProgramPosition(index));
  const datedPositions = assignTrainingDates(positions, schedule);
  const endDate = datedPositions.at(-1)?.date ?? schedule.startDate;
  return (
    <>
      <SectionHeader
        title={t('programs.setup.preview')}
        detail={t('programs.setup.endDate', { date: formatDate(endDate, 'shortMonthDay') })}
      />
      <Card style={styles.card}>
        {[...groupBy(datedPositions, ({ item }) => item.weekNumber)].map(([weekNumber, week]) => (
          <Row key={weekNumber} gap="xs" accessible>
            <Text
              variant="secondaryStrong"
              maxFontSizeMultiplier={maxCellFontScale}
              style={styles.weekTitle}
            >
              {t('programs.week', { weekNumber })}
            </Text>
            {week.map(({ date }) => (
              <Column key={date} style={styles.day}>
                <Text
                  variant="caption"
                  color={date === today ? 'accentText' : 'textMuted'}
                  maxFontSizeMultiplier={maxCellFontScale}
                >
                  {date === today ? t('dates.today') : formatDate(date, 'shortWeekday')}
                </Text>
                <Text variant="label" align="center" maxFontSizeMultiplier={maxCellFontScale}>
                  {formatDate(date, 'shortMonthDay')}
                </Text>
              </Column>
            ))}
          </Row>
        ))}
      </Card>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.xs },
  weekTitle: { flex: 0.85 },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
}));
