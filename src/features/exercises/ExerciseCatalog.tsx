import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { NoMatchState } from '@/components/NoMatchState';
import type { ExerciseId } from '@/domain/exercise/exercise';
import { emptyExerciseFilter, filterExercises } from '@/domain/exercise/filterExercises';
import { Column } from '@/ui/Flex';
import { ScreenScrollView } from '@/ui/Screen';
import { maxContentWidth, screenMargin, spacing } from '@/ui/tokens';
import { VirtualList } from '@/ui/VirtualList';

import { cardMargin, ExerciseCard } from './ExerciseCard';
import { ExerciseFilterChips } from './ExerciseFilterChips';

const minColumnWidth = 160;
const viewabilityConfig = { itemVisiblePercentThreshold: 1, minimumViewTime: 0 };

/** Enlarged text gets fewer columns, so that a name does not break inside a word. */
function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = minColumnWidth * Math.max(1, fontScale * 0.8);
  return Math.max(1, Math.floor(Math.min(width, maxContentWidth) / columnWidth));
}

export function ExerciseCatalog(): ReactElement {
  // Stopping the demos must not delay the transition to the next screen.
  const isFocused = useDeferredValue(useIsFocused());
  const columnCount = useColumnCount();
  const [filter, setFilter] = useState(emptyExerciseFilter);
  // The previous cards stay on screen until the next list has rendered.
  const shownFilter = useDeferredValue(filter);
  const matchingExercises = filterExercises(shownFilter);
  const [visibleIds, setVisibleIds] = useState<ExerciseId[]>([]);

  return (
    <>
      <Column style={styles.filters}>
        <ExerciseFilterChips value={filter} onChange={setFilter} />
      </Column>
      {matchingExercises.length === 0 ? (
        <ScreenScrollView>
          <NoMatchState area="exercises" onClearFilters={() => setFilter(emptyExerciseFilter)} />
        </ScreenScrollView>
      ) : (
        <VirtualList
          // Each filter gets a new list, which starts at the top.
          key={JSON.stringify(shownFilter)}
          data={matchingExercises}
          numColumns={columnCount}
          keyExtractor={(exercise) => exercise.id}
          renderItem={({ item }) => (
            <ExerciseCard exercise={item} isPlaying={isFocused && visibleIds.includes(item.id)} />
          )}
          viewabilityConfig={viewabilityConfig}
          onViewableItemsChanged={({ viewableItems }) =>
            setVisibleIds(viewableItems.map((token) => token.item.id))
          }
          contentContainerStyle={styles.listContent}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: screenMargin },
  listContent: { paddingHorizontal: screenMargin - cardMargin, paddingBottom: spacing.md },
});
