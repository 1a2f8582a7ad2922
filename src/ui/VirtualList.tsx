import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { DeferredMount } from './DeferredMount';
import { Column } from './Flex';

/**
 * A layout event can arrive after the data has shrunk. FlashList's handler for the former index
 * would then throw, so the event goes to the current handler, or is dropped after unmounting.
 */
function ListCell({ onLayout, index, ...viewProps }: ViewProps & { index: number }): ReactElement {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => currentHandler.current?.(event)} />;
}

// By default FlashList keeps a new first row scrolled out of sight.
const scrollAnchoring = { disabled: true };

/** A recycling list whose data can be filtered or shortened at any time. */
export function VirtualList<Item>(listProps: ComponentProps<typeof FlashList<Item>>): ReactElement {
  return (
    <Column flex={1}>
      <DeferredMount>
        <FlashList
          CellRendererComponent={ListCell}
          maintainVisibleContentPosition={scrollAnchoring}
          {...listProps}
        />
      </DeferredMount>
    </Column>
  );
}
