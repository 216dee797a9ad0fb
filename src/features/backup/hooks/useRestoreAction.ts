import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { useEffect, useState } from 'react';

import { useSettings } from '@/hooks/CoreDataProvider';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { showToast } from '@/ui/showToast';
import type { AppContext } from '@/use-cases/AppContext';
import type { RestoreOptions } from '@/use-cases/backup/restoreBackup';
import type { TaskOptions } from '@/use-cases/runInTimeSlices';

import { type ProgressAction, useProgressAction } from './useProgressAction';

/** Opens This Week once `restoreData` has succeeded. */
export function useRestoreAction(
  restoreData: (context: AppContext, task: RestoreOptions) => Promise<void>,
  successMessage: string,
): ProgressAction {
  const { navigateTo } = useAppNavigation();
  const { isSetupComplete } = useSettings();
  const [isRestored, setIsRestored] = useState(false);
  const [isReplacing, setIsReplacing] = useState(false);

  function startRestore(context: AppContext, task: TaskOptions): Promise<void> {
    setIsReplacing(false);
    return restoreData(context, { ...task, onReplacementStart: () => setIsReplacing(true) });
  }

  const action = useProgressAction(startRestore, () => {
    showToast({ message: successMessage, icon: CircleCheckIcon, hapticKind: 'success' });
    setIsRestored(true);
  });

  // The progress screen blocks navigation, so this waits until it has unmounted.
  const isFinished = isRestored && !action.isPending && isSetupComplete;
  useEffect(() => {
    if (isFinished) navigateTo('ThisWeek');
  }, [isFinished, navigateTo]);

  return isReplacing ? { ...action, cancel: undefined, isCancelling: false } : action;
}
