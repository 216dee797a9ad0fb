import FileCheckIcon from 'lucide-react-native/icons/file-check';
import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import PercentIcon from 'lucide-react-native/icons/percent';
import type { ComponentProps, ReactElement } from 'react';

import { EmptyState } from '@/ui/EmptyState';

export function GradesEmptyState(
  props: Omit<ComponentProps<typeof EmptyState>, 'icons'>,
): ReactElement {
  return <EmptyState icons={[FileCheckIcon, PercentIcon, GraduationCapIcon]} {...props} />;
}
