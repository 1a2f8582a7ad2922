import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useState, type ReactElement } from 'react';

import { getExercise } from '@/domain/exercise/catalog';
import type { ExerciseId } from '@/domain/exercise/exercise';
import { templateLimits } from '@/domain/template/limits';
import { useTranslation } from '@/i18n/TranslationProvider';
import type { SheetAction } from '@/ui/ActionSheet';
import { Sheet } from '@/ui/Sheet';

import { CircuitSwitch } from './CircuitSwitch';
import { StrengthItemCard } from './StrengthItemCard';
import { AddExercisesButton } from '../editor/AddExercisesButton';
import type { EditorFieldsProps } from '../editor/editorFieldsProps';
import { ExerciseOptionList } from '../editor/ExerciseOptionList';
import { ItemMenu } from '../editor/ItemMenu';
import { SortableList } from '../editor/SortableList';
import { createDefaultItemValues } from '../form/createFormValues';
import type { StrengthItemValues, StrengthValues } from '../form/formValues';
import { patchItem, type UpdateItems } from '../form/keyedItems';

export function StrengthFields({
  values: { items, isCircuit },
  setField,
  scrollRef,
}: EditorFieldsProps<StrengthValues>): ReactElement {
  const { t, language } = useTranslation();
  const [menuKey, setMenuKey] = useState<string | null>(null);
  const [itemToChange, setItemToChange] = useState<StrengthItemValues | null>(null);
  const menuItem = items.find(({ key }) => key === menuKey);

  const updateItems: UpdateItems<StrengthItemValues> = (getItems) => setField('items', getItems);

  function addExercises(exerciseIds: ExerciseId[]): void {
    updateItems((currentItems) => [...currentItems, ...exerciseIds.map(createDefaultItemValues)]);
  }

  function changeItem(key: string, changes: Partial<StrengthItemValues>): void {
    updateItems((currentItems) => patchItem(currentItems, key, changes));
  }

  // A weight that suits one exercise can be unsafe in another, so it is not carried over.
  function changeExercise(item: StrengthItemValues, exerciseId: ExerciseId): void {
    setItemToChange(null);
    if (exerciseId === item.exerciseId) return;
    const { weightKg } = createDefaultItemValues(exerciseId);
    const mode = getExercise(exerciseId).isHold ? 'time' : item.mode;
    changeItem(item.key, { exerciseId, mode, weightKg });
  }

  function getLeadingActions(item: StrengthItemValues): SheetAction[] {
    return [
      {
        title: t('templates.strength.changeExercise'),
        icon: ArrowLeftRight,
        onPress: () => setItemToChange(item),
      },
      item.weightKg === null && {
        title: t('templates.strength.addWeight'),
        icon: Dumbbell,
        onPress: () => changeItem(item.key, { weightKg: '' }),
      },
    ].filter((action) => action !== false);
  }

  return (
    <>
      <SortableList
        items={items}
        updateItems={updateItems}
        scrollRef={scrollRef}
        renderItem={(item) => (
          <StrengthItemCard item={item} updateItems={updateItems} onOpenMenu={setMenuKey} />
        )}
      />
      <AddExercisesButton exerciseCount={items.length} onAdd={addExercises} />
      {items.length > 1 && <CircuitSwitch isCircuit={isCircuit} setField={setField} />}
      {menuItem !== undefined && (
        <ItemMenu
          title={getExercise(menuItem.exerciseId).name[language]}
          item={menuItem}
          items={items}
          updateItems={updateItems}
          maxCount={templateLimits.itemCount.max}
          leadingActions={getLeadingActions(menuItem)}
          onClose={() => setMenuKey(null)}
        />
      )}
      {itemToChange !== null && (
        <Sheet
          title={t('templates.strength.changeExercise')}
          subtitle={getExercise(itemToChange.exerciseId).name[language]}
          isFullHeight
          onClose={() => setItemToChange(null)}
        >
          <ExerciseOptionList onPress={(exerciseId) => changeExercise(itemToChange, exerciseId)} />
        </Sheet>
      )}
    </>
  );
}
