import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flame from 'lucide-react-native/icons/flame';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { addDaysToDate, getWeekStart, type LocalDate } from '@/domain/plan/localDate';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useStreakWeekCount } from '@/queries/history';
import { usePlannedWorkouts } from '@/queries/plan';
import { useFirstWeekday } from '@/services/useFirstWeekday';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { Statistic } from '@/ui/Statistic';
import { maxFontScale, spacing, type ColorName } from '@/ui/tokens';

const minCardWidth = 136;

interface FigureCardProps extends PropsWithChildren {
  icon: LucideIcon;
  color: ColorName;
}

function FigureCard({ icon, color, children }: FigureCardProps): ReactElement {
  // A common basis gives both cards one width, and a row of its own to each with enlarged text.
  const flexBasis = minCardWidth * Math.min(useWindowDimensions().fontScale, maxFontScale);
  return (
    <Card style={[styles.card, { flexBasis }]}>
      {children}
      <View style={styles.icon}>
        <Icon icon={icon} color={color} />
      </View>
    </Card>
  );
}

/** This week's completed plan entries against the planned ones, and the streak of weeks. */
export function ConsistencyCards({ today }: { today: LocalDate }): ReactElement | null {
  const { t } = useTranslation();
  const weekStart = getWeekStart(today, useFirstWeekday());
  const { data: workouts } = usePlannedWorkouts(weekStart, addDaysToDate(weekStart, 6));
  const { data: streakWeekCount } = useStreakWeekCount(weekStart);
  if (workouts === undefined || streakWeekCount === undefined) return null;

  const completedCount = workouts.filter((workout) => workout.session !== null).length;
  return (
    <Row gap="md" align="stretch" wraps>
      <FigureCard icon={CalendarCheck} color={completedCount > 0 ? 'success' : 'textMuted'}>
        <Statistic
          size="figure"
          label={t('progress.weekPlan')}
          value={String(completedCount)}
          unit={
            workouts.length === 0
              ? t('progress.plannedUnit')
              : t('history.statistics.ofTotal', { total: workouts.length })
          }
        />
      </FigureCard>
      <FigureCard icon={Flame} color={streakWeekCount > 0 ? 'accentText' : 'textMuted'}>
        <Statistic
          size="figure"
          label={t('progress.streak')}
          value={String(streakWeekCount)}
          unit={t('progress.weeksUnit', { count: streakWeekCount })}
        />
      </FigureCard>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingVertical: spacing.md },
  icon: { position: 'absolute', top: spacing.lg, right: spacing.lg },
});
