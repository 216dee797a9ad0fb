import { usePreventRemove } from '@react-navigation/native';
import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ProgressScreen } from '@/ui/ProgressScreen';

/** Cannot be left, so that the student writes nothing into data that is about to be replaced. */
export function RestoreProgressScreen({
  title,
  fraction,
}: {
  title: string;
  fraction: number;
}): ReactElement {
  usePreventRemove(true, () => AccessibilityInfo.announceForAccessibility(title));
  return (
    <ProgressScreen
      icons={[FileTextIcon, ArchiveRestoreIcon, ImageIcon]}
      title={title}
      fraction={fraction}
    />
  );
}
