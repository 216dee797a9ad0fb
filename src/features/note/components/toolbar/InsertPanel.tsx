import CameraIcon from 'lucide-react-native/icons/camera';
import FileDownIcon from 'lucide-react-native/icons/file-down';
import GalleryVerticalEndIcon from 'lucide-react-native/icons/gallery-vertical-end';
import ImageIcon from 'lucide-react-native/icons/image';
import ImagesIcon from 'lucide-react-native/icons/images';
import LayoutTemplateIcon from 'lucide-react-native/icons/layout-template';
import LinkIcon from 'lucide-react-native/icons/link';
import MinusIcon from 'lucide-react-native/icons/minus';
import PaperclipIcon from 'lucide-react-native/icons/paperclip';
import SigmaIcon from 'lucide-react-native/icons/sigma';
import TableIcon from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';

import { createFlashcardNode } from '@/domain/document/documentContent';

import { type Tile, TileGrid } from './TileGrid';
import { usePane } from '../../hooks/PaneContext';
import { useFileInsertion } from '../../hooks/useFileInsertion';

export function InsertPanel(): ReactElement {
  const { sendCommand, openSheet, closePanel } = usePane();
  const { insertImages, insertPdf, insertMarkdownFile } = useFileInsertion();

  const tiles: Tile[] = [
    { label: 'Camera', icon: CameraIcon, onPress: () => insertImages('camera') },
    { label: 'Photos', icon: ImageIcon, onPress: () => insertImages('library') },
    {
      label: 'Reuse',
      accessibilityLabel: 'Reuse picture',
      icon: ImagesIcon,
      onPress: () => openSheet({ name: 'reuseImage' }),
    },
    { label: 'PDF', icon: PaperclipIcon, onPress: insertPdf },
    { label: 'Markdown', icon: FileDownIcon, onPress: insertMarkdownFile },
    { label: 'Template', icon: LayoutTemplateIcon, onPress: () => openSheet({ name: 'template' }) },
    {
      label: 'Flashcard',
      icon: GalleryVerticalEndIcon,
      onPress: () => sendCommand({ type: 'insertNodes', nodes: [createFlashcardNode()] }),
    },
    { label: 'Table', icon: TableIcon, onPress: () => sendCommand({ type: 'insertTable' }) },
    {
      label: 'Maths',
      icon: SigmaIcon,
      onPress: () => sendCommand({ type: 'insertMath', isBlock: false }),
    },
    { label: 'Link', icon: LinkIcon, onPress: () => openSheet({ name: 'link' }) },
    {
      label: 'Divider',
      icon: MinusIcon,
      onPress: () => sendCommand({ type: 'insertNodes', nodes: [{ type: 'horizontalRule' }] }),
    },
  ];

  return <TileGrid tiles={tiles} onTilePress={closePanel} />;
}
