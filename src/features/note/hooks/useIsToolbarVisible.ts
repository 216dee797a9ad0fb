import { useWindowLayout } from '@/ui/useWindowLayout';

import { usePaneState } from './PaneContext';
import { isReading } from './paneState';

export function useIsToolbarVisible(): boolean {
  const { isSplitView } = useWindowLayout();
  return !usePaneState(isReading) || isSplitView;
}
