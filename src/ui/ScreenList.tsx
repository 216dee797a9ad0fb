import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { useHeaderScrollProps } from './CompactHeader';

/** The virtualized list that fills a `Screen`. Scrolling it collapses the screen's header. */
export function ScreenList<Item>(props: Omit<FlashListProps<Item>, 'onScroll'>): ReactElement {
  return <FlashList {...props} {...useHeaderScrollProps()} />;
}
