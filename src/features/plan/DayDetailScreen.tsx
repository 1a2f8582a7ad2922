import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isSameYear } from '@/domain/plan/localDate';
import { slots } from '@/domain/plan/planEntry';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useDateFormatters } from '@/i18n/useDateFormatters';
import { usePlannedWorkouts } from '@/queries/plan';
import type { RootScreenProps } from '@/routes';
import { useToday } from '@/services/useToday';
import { IconButton } from '@/ui/IconButton';
import { NavigationBar } from '@/ui/NavigationBar';
import { QueryContent } from '@/ui/QueryContent';
import { Screen, ScreenScrollView } from '@/ui/Screen';
import { TitleHeader } from '@/ui/TitleHeader';
import { screenMargin, spacing } from '@/ui/tokens';

import { SlotSection } from './SlotSection';
import { useAddEntryFlow } from './useAddEntryFlow';
import { useEntryMenuFlow } from './useEntryMenuFlow';

export function DayDetailScreen({ route }: RootScreenProps<'DayDetail'>): ReactElement {
  const { date } = route.params;
  const { t } = useTranslation();
  const { formatDate, formatRelativeDay } = useDateFormatters();
  const today = useToday();
  const workoutsQuery = usePlannedWorkouts(date, date);
  const { startAdding, sheet: addEntrySheet } = useAddEntryFlow(date);
  const { openMenu, sheet: entryMenuSheet } = useEntryMenuFlow(today);
  const dateText = formatDate(date, isSameYear(date, today) ? 'monthDay' : 'shortMonthDayYear');

  return (
    <Screen>
      <NavigationBar
        actions={
          <IconButton
            icon={Plus}
            label={t('plan.day.addWorkout')}
            onPress={() => startAdding(null)}
          />
        }
      />
      <ScreenScrollView>
        <View style={styles.header}>
          <TitleHeader
            overline={joinDetails(dateText, formatRelativeDay(date, today))}
            title={formatDate(date, 'weekday')}
          />
        </View>
        <QueryContent query={workoutsQuery}>
          {(workouts) =>
            slots.map((slot) => (
              <SlotSection
                key={slot}
                slot={slot}
                workouts={workouts.filter(({ entry }) => entry.slot === slot)}
                today={today}
                onAdd={() => startAdding(slot)}
                onOpenMenu={openMenu}
              />
            ))
          }
        </QueryContent>
      </ScreenScrollView>
      {addEntrySheet}
      {entryMenuSheet}
    </Screen>
  );
}

// The header scrolls with the content, and has its own padding.
const styles = StyleSheet.create({
  header: { marginHorizontal: -screenMargin, marginBottom: -spacing.md },
});
