import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { exercises } from '@/domain/exercise/catalog';
import {
  bodyAreas,
  type BodyArea,
  type Exercise,
  type ExerciseId,
} from '@/domain/exercise/exercise';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';
import { VirtualList } from '@/ui/VirtualList';

import { ExerciseOption } from './ExerciseOption';

/** A body area is the heading of the exercises that follow it. */
type OptionRow = BodyArea | Exercise;

const rows = bodyAreas.flatMap<OptionRow>((bodyArea) => [
  bodyArea,
  ...exercises.filter((exercise) => exercise.bodyArea === bodyArea),
]);

interface ExerciseOptionListProps {
  /** Makes the options checkboxes that are numbered in this order. */
  selectedIds?: ExerciseId[];
  onPress: (exerciseId: ExerciseId) => void;
}

/** The catalog by body area. Only the demos on screen play. */
export function ExerciseOptionList({
  selectedIds,
  onPress,
}: ExerciseOptionListProps): ReactElement {
  const { t } = useTranslation();
  const [visibleRows, setVisibleRows] = useState<OptionRow[]>([]);
  return (
    <VirtualList
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      showsVerticalScrollIndicator={false}
      onViewableItemsChanged={({ viewableItems }) =>
        setVisibleRows(viewableItems.map(({ item }) => item))
      }
      renderItem={({ item: row }) =>
        typeof row === 'string' ? (
          <Text variant="label" color="textMuted" role="heading" style={styles.heading}>
            {t(`workout.bodyAreas.${row}`)}
          </Text>
        ) : (
          <ExerciseOption
            exercise={row}
            selectionNumber={selectedIds && selectedIds.indexOf(row.id) + 1}
            isPlaying={visibleRows.includes(row)}
            onPress={onPress}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
