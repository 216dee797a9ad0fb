import type { ReactElement } from 'react';

import { FindControls } from '@/ui/FindControls';

import { usePane, usePaneState } from '../../hooks/PaneContext';

export function FindBar(): ReactElement {
  const { store, sendMessage } = usePane();
  const findText = usePaneState((state) => state.findText);
  const { matchCount, activeIndex } = usePaneState((state) => state.findResult);
  const resultLabel = matchCount > 0 ? `${activeIndex + 1} of ${matchCount}` : 'No matches';

  return (
    <FindControls
      label="Find in note"
      findText={findText}
      statusLabel={findText && resultLabel}
      hasMatches={matchCount > 0}
      onChangeText={(text) => store.setState({ findText: text, findOffset: 0 })}
      onStep={(direction) => sendMessage({ type: direction > 0 ? 'findNext' : 'findPrevious' })}
      onDone={() => store.setState({ mode: 'edit', findText: '' })}
    />
  );
}
