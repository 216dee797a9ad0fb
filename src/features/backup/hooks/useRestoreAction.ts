import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { useEffect, useState } from 'react';

import type { ProgressListener } from '@/domain/progress';
import { useSettings } from '@/hooks/CoreDataProvider';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { showToast } from '@/ui/showToast';
import type { AppContext } from '@/use-cases/AppContext';

import { type ProgressAction, useProgressAction } from './useProgressAction';

/** Opens This Week once `restoreData` has succeeded. */
export function useRestoreAction(
  restoreData: (context: AppContext, onProgress: ProgressListener) => Promise<void>,
  successMessage: string,
): ProgressAction {
  const { navigateTo } = useAppNavigation();
  const { isSetupComplete } = useSettings();
  const [isRestored, setIsRestored] = useState(false);
  const action = useProgressAction(restoreData, () => {
    showToast({ message: successMessage, icon: CircleCheckIcon, hapticKind: 'success' });
    setIsRestored(true);
  });

  // The progress screen blocks navigation, so this waits until it has unmounted.
  const isFinished = isRestored && !action.isPending && isSetupComplete;
  useEffect(() => {
    if (isFinished) navigateTo('ThisWeek');
  }, [isFinished, navigateTo]);

  return action;
}
