import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getExercise } from '@/domain/exercise/catalog';
import type { ExerciseId } from '@/domain/exercise/exercise';
import { templateLimits } from '@/domain/template/limits';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/Flex';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { AddExercisesButton } from '../editor/AddExercisesButton';
import type { EditorFieldsProps } from '../editor/editorFieldsProps';
import { ExerciseHeader } from '../editor/ExerciseHeader';
import { ItemMenu } from '../editor/ItemMenu';
import { SortableList } from '../editor/SortableList';
import { createExerciseValues } from '../form/createFormValues';
import type { ExerciseValues, TabataValues } from '../form/formValues';
import type { UpdateItems } from '../form/keyedItems';

interface TabataExercisesProps extends Omit<EditorFieldsProps<TabataValues>, 'values'> {
  exercises: ExerciseValues[];
}

export function TabataExercises({
  exercises,
  setField,
  scrollRef,
}: TabataExercisesProps): ReactElement {
  const { t, language } = useTranslation();
  const [menuKey, setMenuKey] = useState<string | null>(null);
  const menuItem = exercises.find(({ key }) => key === menuKey);

  const updateExercises: UpdateItems<ExerciseValues> = (getExercises) =>
    setField('exercises', getExercises);

  function addExercises(exerciseIds: ExerciseId[]): void {
    updateExercises((items) => [...items, ...exerciseIds.map(createExerciseValues)]);
  }

  return (
    <>
      <Column>
        <SectionHeader title={t('templates.tabata.exercises')} />
        <Text variant="secondary" color="textMuted">
          {t('templates.tabata.exercisesDescription')}
        </Text>
      </Column>
      <SortableList
        items={exercises}
        updateItems={updateExercises}
        scrollRef={scrollRef}
        renderItem={({ key, exerciseId }) => (
          <Card style={styles.card}>
            <ExerciseHeader itemKey={key} exerciseId={exerciseId} onOpenMenu={setMenuKey} />
          </Card>
        )}
      />
      <AddExercisesButton exerciseCount={exercises.length} onAdd={addExercises} />
      {menuItem !== undefined && (
        <ItemMenu
          title={getExercise(menuItem.exerciseId).name[language]}
          item={menuItem}
          items={exercises}
          updateItems={updateExercises}
          maxCount={templateLimits.itemCount.max}
          onClose={() => setMenuKey(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.md } });
