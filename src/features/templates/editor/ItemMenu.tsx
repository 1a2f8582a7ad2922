import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n/TranslationProvider';
import { ActionSheet, type SheetAction } from '@/ui/ActionSheet';

import { showRemovalToast } from './showRemovalToast';
import { createItemKey, moveItem, type KeyedItem, type UpdateItems } from '../form/keyedItems';

interface ItemMenuProps<Item> {
  title: string;
  item: Item;
  items: Item[];
  updateItems: UpdateItems<Item>;
  maxCount: number;
  isRemovable?: boolean;
  /** Listed before the actions that every item has. */
  leadingActions?: SheetAction[];
  onClose: () => void;
}

/** Offers those of Move up, Move down, Duplicate and Remove that apply to `item`. */
export function ItemMenu<Item extends KeyedItem>({
  title,
  item,
  items,
  updateItems,
  maxCount,
  isRemovable = true,
  leadingActions = [],
  onClose,
}: ItemMenuProps<Item>): ReactElement {
  const { t } = useTranslation();
  const index = items.indexOf(item);

  function moveToIndex(toIndex: number): void {
    updateItems((currentItems) => moveItem(currentItems, index, toIndex));
  }

  // Undo can be tapped twice, or after the list has been filled again.
  function insertItem(insertionIndex: number, newItem: Item): void {
    updateItems((currentItems) => {
      const isPresent = currentItems.some(({ key }) => key === newItem.key);
      if (isPresent || currentItems.length >= Math.max(maxCount, items.length)) return currentItems;
      return currentItems.toSpliced(insertionIndex, 0, newItem);
    });
  }

  function removeItem(): void {
    updateItems((currentItems) => currentItems.filter(({ key }) => key !== item.key));
    showRemovalToast(t, title, () => insertItem(index, item));
  }

  const actions = [
    ...leadingActions,
    index > 0 && {
      title: t('templates.moveUp'),
      icon: ArrowUp,
      onPress: () => moveToIndex(index - 1),
    },
    index < items.length - 1 && {
      title: t('templates.moveDown'),
      icon: ArrowDown,
      onPress: () => moveToIndex(index + 1),
    },
    items.length < maxCount && {
      title: t('templates.duplicate'),
      icon: Copy,
      onPress: () => insertItem(index + 1, { ...item, key: createItemKey() }),
    },
    isRemovable && {
      title: t('common.remove'),
      icon: Trash,
      isDestructive: true,
      onPress: removeItem,
    },
  ].filter((action) => action !== false);
  return <ActionSheet title={title} actions={actions} onClose={onClose} />;
}
