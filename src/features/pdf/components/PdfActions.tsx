import ColumnsIcon from 'lucide-react-native/icons/columns-2';
import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import ImagePlusIcon from 'lucide-react-native/icons/image-plus';
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import SearchIcon from 'lucide-react-native/icons/search';
import ShareIcon from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { DrawingHistoryButtons } from '@/features/drawing';
import { useAction } from '@/hooks/useAction';
import { useEntitlement } from '@/hooks/useEntitlement';
import { IconButton } from '@/ui/IconButton';
import { type MenuItem, MenuSheet } from '@/ui/MenuSheet';
import { useWindowLayout } from '@/ui/useWindowLayout';
import { openPdf } from '@/use-cases/assets/exportAsset';

import { PdfExportSheet } from './PdfExportSheet';
import type { OpenedPdf } from '../hooks/useOpenedPdf';

interface PdfActionsProps {
  pdf: OpenedPdf;
  extraMenuItems: MenuItem[];
  onFind: () => void;
  onTogglePages: () => void;
  onToggleMargin: () => void;
  onAddPage: () => void;
}

function renderButton({ title, icon, onPress }: MenuItem): ReactElement {
  return <IconButton key={title} icon={icon} accessibilityLabel={title} onPress={onPress} />;
}

/** The top bar's buttons. An action that has no room there is in the menu. */
export function PdfActions({
  pdf,
  extraMenuItems,
  onFind,
  onTogglePages,
  onToggleMargin,
  onAddPage,
}: PdfActionsProps): ReactElement {
  const { isPlus } = useEntitlement();
  const { isNarrow, isSplitView } = useWindowLayout();
  const hasHistory = useStore(pdf.editor.store, ({ canUndo, canRedo }) => canUndo || canRedo);
  const [sheetName, setSheetName] = useState<'menu' | 'export' | null>(null);
  const openAction = useAction(openPdf);
  const closeSheet = (): void => setSheetName(null);

  const items: MenuItem[] = [
    { title: 'Pages', icon: LayoutGridIcon, onPress: onTogglePages },
    { title: 'Find in PDF', icon: SearchIcon, onPress: onFind },
    { title: 'Export PDF', icon: ShareIcon, onPress: () => setSheetName('export') },
    { title: 'Add this page to the note', icon: ImagePlusIcon, onPress: onAddPage },
    { title: 'Show or hide the margin', icon: ColumnsIcon, onPress: onToggleMargin },
    ...extraMenuItems,
    {
      title: 'Open in another app',
      icon: ExternalLinkIcon,
      onPress: () => openAction.run(pdf.asset.id),
    },
  ];
  const hasHistoryButtons = isPlus && (isSplitView || hasHistory);

  function getButtonCount(): number {
    if (isSplitView) return 3;
    if (hasHistoryButtons) return 0;
    return isNarrow ? 1 : 2;
  }

  return (
    <>
      {hasHistoryButtons && <DrawingHistoryButtons session={pdf.inkSession} />}
      {items.slice(0, getButtonCount()).map(renderButton)}
      <IconButton
        icon={EllipsisIcon}
        accessibilityLabel="PDF options"
        onPress={() => setSheetName('menu')}
      />
      {sheetName === 'menu' && (
        <MenuSheet
          title={pdf.asset.fileName}
          items={items.slice(getButtonCount())}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'export' && <PdfExportSheet pdf={pdf} onClose={closeSheet} />}
    </>
  );
}
