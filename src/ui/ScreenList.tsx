import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import { useHeaderScrollProps } from './CompactHeader';
import { ListCellContainer } from './ListCellContainer';

/** The virtualized list that fills a `Screen`. Scrolling it collapses the screen's header. */
export function ScreenList<Item>(
  props: Omit<FlashListProps<Item>, 'onScroll'> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  return (
    <FlashList CellRendererComponent={ListCellContainer} {...props} {...useHeaderScrollProps()} />
  );
}
