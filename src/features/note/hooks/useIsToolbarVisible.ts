import { useWindowLayout } from '@/ui/useWindowLayout';

import { usePaneState } from './PaneContext';
import { isReading } from './paneState';

export function useIsToolbarVisible(): boolean {
  const { isSplitView, isNarrow } = useWindowLayout();
  return !usePaneState(isReading) || (isSplitView && !isNarrow);
}
