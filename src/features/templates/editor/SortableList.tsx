import { createContext, use, type ReactElement, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { spacing } from '@/ui/tokens';
import { useMountedItems } from '@/ui/useMountedItems';

import { DragOutline } from './DragOutline';
import { moveItem, type KeyedItem, type UpdateItems } from '../form/keyedItems';

export type EditorScrollRef = AnimatedRef<KeyboardAwareScrollViewRef>;

const mountBatchSize = 2;

// Sortable.Grid applies new data in an effect. A controlled input would receive its text one
// render late and lose the caret position, so the grid gets only keys and the cells read a context.
const ElementsContext = createContext<ReadonlyMap<string, ReactElement>>(new Map());

function Cell({ itemKey }: { itemKey: string }): ReactNode {
  return use(ElementsContext).get(itemKey);
}

function renderCell({ item: itemKey }: { item: string }): ReactElement {
  return (
    <>
      <Cell itemKey={itemKey} />
      <DragOutline />
    </>
  );
}

interface SortableListProps<Item> {
  items: Item[];
  /** Return a memoized component that contains `ItemControls`. */
  renderItem: (item: Item, index: number) => ReactElement;
  updateItems: UpdateItems<Item>;
  /** Scrolls when an item is dragged to its edge. */
  scrollRef: EditorScrollRef;
}

export function SortableList<Item extends KeyedItem>({
  items,
  renderItem,
  updateItems,
  scrollRef,
}: SortableListProps<Item>): ReactElement | null {
  const mountedItems = useMountedItems(items, mountBatchSize);
  if (mountedItems.length === 0) return null;
  const elements = new Map(mountedItems.map((item, index) => [item.key, renderItem(item, index)]));
  return (
    <ElementsContext value={elements}>
      <Sortable.Grid
        data={[...elements.keys()]}
        renderItem={renderCell}
        onDragEnd={({ fromIndex, toIndex }) =>
          updateItems((currentItems) => moveItem(currentItems, fromIndex, toIndex))
        }
        scrollableRef={scrollRef}
        rowGap={spacing.md}
        customHandle
        overDrag="vertical"
        activeItemScale={1}
        inactiveItemOpacity={1}
        enableActiveItemSnap={false}
        itemEntering={null}
        itemExiting={null}
      />
    </ElementsContext>
  );
}
