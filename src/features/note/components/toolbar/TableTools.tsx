import ArrowDownToLineIcon from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowLeftToLineIcon from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLineIcon from 'lucide-react-native/icons/arrow-right-to-line';
import ArrowUpToLineIcon from 'lucide-react-native/icons/arrow-up-to-line';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { TableAction } from '@/domain/bridge/editorCommand';

import { CommandButton } from './ToolButtons';
import { ToolChip, type ToolChipProps, ToolRow } from './ToolRow';
import { usePane, usePaneState } from '../../hooks/PaneContext';

/** In a narrower window, full-size chips do not fit on one line. */
const MIN_FULL_SIZE_WIDTH = 390;

function useIsCompact(): boolean {
  return useWindowDimensions().width < MIN_FULL_SIZE_WIDTH;
}

function TableActionChip({
  action,
  icon,
  ...chipProps
}: Omit<ToolChipProps, 'onPress'> & { action: TableAction }): ReactElement {
  const { sendCommand } = usePane();
  const isCompact = useIsCompact();
  return (
    <ToolChip
      {...chipProps}
      icon={isCompact ? undefined : icon}
      onPress={() => sendCommand({ type: 'editTable', action })}
    />
  );
}

export function RowPanel(): ReactElement {
  return (
    <ToolRow>
      <TableActionChip icon={ArrowUpToLineIcon} label="Add above" action="addRowBefore" />
      <TableActionChip icon={ArrowDownToLineIcon} label="Add below" action="addRowAfter" />
      <TableActionChip
        icon={TrashIcon}
        label="Delete"
        accessibilityLabel="Delete row"
        tone="danger"
        action="deleteRow"
      />
    </ToolRow>
  );
}

export function ColumnPanel(): ReactElement {
  return (
    <ToolRow>
      <TableActionChip icon={ArrowLeftToLineIcon} label="Add left" action="addColumnBefore" />
      <TableActionChip icon={ArrowRightToLineIcon} label="Add right" action="addColumnAfter" />
      <TableActionChip
        icon={TrashIcon}
        label="Delete"
        accessibilityLabel="Delete column"
        tone="danger"
        action="deleteColumn"
      />
    </ToolRow>
  );
}

export function TableTools(): ReactElement {
  const { togglePanel, hideKeyboard } = usePane();
  const panel = usePaneState((state) => state.panel);
  const isCompact = useIsCompact();

  function toggleChartPanel(): void {
    // The keyboard and the panel together would cover the chart.
    hideKeyboard();
    togglePanel('chart');
  }

  return (
    <>
      {/* It is at the opposite end from Next cell, which is tapped many times without looking. */}
      <CommandButton
        icon={TrashIcon}
        label="Delete table"
        command={{ type: 'editTable', action: 'deleteTable' }}
      />
      <ToolChip
        label="Chart"
        isCompact={isCompact}
        isExpanded={panel === 'chart'}
        onPress={toggleChartPanel}
      />
      <ToolChip
        label="Row"
        isCompact={isCompact}
        isExpanded={panel === 'row'}
        onPress={() => togglePanel('row')}
      />
      <ToolChip
        label="Column"
        isCompact={isCompact}
        isExpanded={panel === 'column'}
        onPress={() => togglePanel('column')}
      />
    </>
  );
}
