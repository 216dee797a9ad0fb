import { usePreventRemove } from '@react-navigation/native';
import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ProgressScreen } from '@/ui/ProgressScreen';

import type { ProgressAction } from '../hooks/useProgressAction';

/** Cannot be left, so that the student writes nothing into data that is about to be replaced. */
export function RestoreProgressScreen({
  title,
  action,
}: {
  title: string;
  action: ProgressAction;
}): ReactElement {
  usePreventRemove(true, () => AccessibilityInfo.announceForAccessibility(title));
  return (
    <ProgressScreen
      icons={[FileTextIcon, ArchiveRestoreIcon, ImageIcon]}
      title={action.isCancelling ? 'Cancelling…' : title}
      fraction={action.fraction}
      onCancel={action.cancel}
    />
  );
}
