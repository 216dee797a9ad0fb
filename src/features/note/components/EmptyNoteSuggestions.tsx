import CameraIcon from 'lucide-react-native/icons/camera';
import FileDownIcon from 'lucide-react-native/icons/file-down';
import LayoutTemplateIcon from 'lucide-react-native/icons/layout-template';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastClearance } from '@/ui/ToastClearance';

import { usePane } from '../hooks/PaneContext';
import { TemplateSuggestions } from './templates/TemplateSuggestions';
import { ToolChip, ToolRow } from './toolbar/ToolRow';
import { useFileInsertion } from '../hooks/useFileInsertion';
import { useIsToolbarVisible } from '../hooks/useIsToolbarVisible';

export function EmptyNoteSuggestions(): ReactElement {
  const { openSheet } = usePane();
  const { insertImages, insertMarkdownFile } = useFileInsertion();
  const insets = useSafeAreaInsets();
  const isToolbarVisible = useIsToolbarVisible();
  return (
    <ToastClearance style={{ paddingBottom: isToolbarVisible ? 0 : insets.bottom }}>
      <TemplateSuggestions />
      <ToolRow>
        <ToolChip
          icon={LayoutTemplateIcon}
          label="Use a template"
          tone="accent"
          onPress={() => openSheet({ name: 'template' })}
        />
        <ToolChip icon={CameraIcon} label="Photo" onPress={() => insertImages('camera')} />
        <ToolChip icon={FileDownIcon} label="Import" onPress={insertMarkdownFile} />
      </ToolRow>
    </ToastClearance>
  );
}
