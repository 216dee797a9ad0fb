import { useWindowDimensions } from 'react-native';

import { usePaneState } from './PaneContext';
import { getSelectionKind } from './paneState';

/** Eight 44-point buttons and their padding. */
const FULL_BAR_WIDTH = 360;

export type FormatToolName =
  'contextTools' | 'redo' | 'indent' | 'outdent' | 'checklist' | 'italic';

/**
 * Gives the format row's variable slots to the tools that suit the selection best, and the rest to
 * the text panel. The slot count is constant, so Undo does not move between taps.
 */
export function useFormatTools(): Record<'rowTools' | 'panelTools', FormatToolName[]> {
  const selection = usePaneState((state) => state.selection);
  const slotCount = useWindowDimensions().width < FULL_BAR_WIDTH ? 1 : 2;
  const isInList = selection.listType !== null;
  const candidates: (FormatToolName | false)[] = [
    getSelectionKind(selection) !== null && 'contextTools',
    selection.canRedo && 'redo',
    isInList && 'indent',
    isInList && 'outdent',
    'checklist',
    'italic',
  ];
  const tools = candidates.filter((name) => name !== false);
  return { rowTools: tools.slice(0, slotCount), panelTools: tools.slice(slotCount) };
}
