import type { ReactElement } from 'react';

import type { ScreenProps } from '@/ui/navigation/routes';

import { PartialCloudRestoreScreen } from './PartialCloudRestoreScreen';
import { UnreadableCloudBackupScreen } from './UnreadableCloudBackupScreen';

export function CloudRestoreProblemScreen({
  route,
}: ScreenProps<'CloudRestoreProblem'>): ReactElement {
  const { problem } = route.params;
  if (problem.kind === 'unreadable') return <UnreadableCloudBackupScreen />;
  return <PartialCloudRestoreScreen omissions={problem.omissions} />;
}
