import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { NoMatchState } from '@/components/NoMatchState';
import { emptyWorkoutFilter, filterLibraryWorkouts } from '@/domain/library/libraryWorkouts';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Column } from '@/ui/Flex';
import { NavigationBar } from '@/ui/NavigationBar';
import { Screen, useScreenPadding } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';
import { spacing } from '@/ui/tokens';
import { VirtualList } from '@/ui/VirtualList';

import { LibraryWorkoutCard } from './LibraryWorkoutCard';
import { ProgramCarousel } from './ProgramCarousel';
import { WorkoutFilterChips } from './WorkoutFilterChips';

export function WorkoutLibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const screenPadding = useScreenPadding();
  const [filter, setFilter] = useState(emptyWorkoutFilter);
  const workouts = filterLibraryWorkouts(filter);
  return (
    <Screen>
      <NavigationBar title={t('library.title')} />
      <VirtualList
        data={workouts}
        keyExtractor={(workout) => workout.id}
        getItemType={(workout) => workout.content.type}
        renderItem={({ item }) => <LibraryWorkoutCard workout={item} />}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            <SectionHeader title={t('programs.title')} />
            <ProgramCarousel />
            <SectionHeader
              title={t('library.workouts')}
              detail={t('library.workoutCount', { count: workouts.length })}
            />
            <WorkoutFilterChips value={filter} onChange={setFilter} />
          </Column>
        }
        ListEmptyComponent={
          <NoMatchState area="library" onClearFilters={() => setFilter(emptyWorkoutFilter)} />
        }
        contentContainerStyle={screenPadding}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
