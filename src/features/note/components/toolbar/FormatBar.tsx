import ALargeSmallIcon from 'lucide-react-native/icons/a-large-small';
import BoldIcon from 'lucide-react-native/icons/bold';
import HighlighterIcon from 'lucide-react-native/icons/highlighter';
import PlusIcon from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { SPACING } from '@/theme/layout';
import { createThemedStyles } from '@/ui/createThemedStyles';

import { ChartPanel } from './ChartPanel';
import { ContextRow } from './ContextRow';
import { FormatTools } from './FormatTools';
import { HighlightPanel } from './HighlightPanel';
import { InsertPanel } from './InsertPanel';
import { ColumnPanel, RowPanel } from './TableTools';
import { TextPanel } from './TextPanel';
import { KeyboardButton, PanelButton, TextStyleButton, UndoButton } from './ToolButtons';
import { ToolRow } from './ToolRow';
import { usePaneState } from '../../hooks/PaneContext';
import {
  getSelectionKind,
  isTablePanel,
  type PanelName,
  type PaneState,
} from '../../hooks/paneState';
import { useFormatTools } from '../../hooks/useFormatTools';

const PANELS: Record<PanelName, ReactElement> = {
  insert: <InsertPanel />,
  text: <TextPanel />,
  highlight: <HighlightPanel />,
  chart: <ChartPanel />,
  row: <RowPanel />,
  column: <ColumnPanel />,
};

function isContextRowVisible({ selection, panel, isFormatRowRequested }: PaneState): boolean {
  const isFormatPanelOpen = panel !== null && !isTablePanel(panel);
  return getSelectionKind(selection) !== null && !isFormatRowRequested && !isFormatPanelOpen;
}

function FormatRow(): ReactElement {
  const isHighlighted = usePaneState(({ selection }) => selection.highlightColor !== null);
  const { rowTools } = useFormatTools();
  return (
    <ToolRow isJustified>
      <PanelButton icon={PlusIcon} label="Insert" panel="insert" />
      <PanelButton icon={ALargeSmallIcon} label="Text style" panel="text" />
      <PanelButton
        icon={HighlighterIcon}
        label="Highlight"
        panel="highlight"
        isActive={isHighlighted}
      />
      <TextStyleButton icon={BoldIcon} label="Bold" textStyle="bold" />
      <FormatTools names={rowTools} />
      <UndoButton />
      <KeyboardButton />
    </ToolRow>
  );
}

export function FormatBar(): ReactElement {
  const styles = useStyles();
  const panel = usePaneState((state) => state.panel);
  const hasContextRow = usePaneState(isContextRowVisible);

  return (
    <>
      {panel && (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="always"
          style={styles.panel}
          contentContainerStyle={styles.panelContent}
        >
          {PANELS[panel]}
        </ScrollView>
      )}
      {hasContextRow ? <ContextRow /> : <FormatRow />}
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  panel: { flexGrow: 0, maxHeight: 240, borderBottomWidth: 1, borderColor: palette.border },
  panelContent: { paddingVertical: SPACING.xs },
}));
