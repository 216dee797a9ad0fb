import { useState } from 'react';

import { getUserMessage } from '@/domain/UserFacingError';
import { useAction } from '@/features/app-data';
import type { ProgressListener } from '@/services/ArchiveService';
import type { AppContext } from '@/use-cases/AppContext';

export interface ProgressAction {
  run: () => void;
  isPending: boolean;
  /** From 0 to 1. */
  fraction: number;
  /** The cause of the latest run's failure, in the student's words. */
  errorMessage: string | null;
}

export function useProgressAction<Result>(
  operation: (context: AppContext, onProgress: ProgressListener) => Promise<Result>,
  onSuccess: (result: Result) => void,
): ProgressAction {
  const [percentage, setPercentage] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const action = useAction(operation, {
    onSuccess: (result) => onSuccess(result),
    onError: (error) => setErrorMessage(getUserMessage(error)),
  });

  function runAction(): void {
    if (action.isPending) return;
    setPercentage(0);
    setErrorMessage(null);
    // Whole percentages bound the number of renders, however many files there are.
    action.run((fraction) => setPercentage(Math.floor(fraction * 100)));
  }

  return { run: runAction, isPending: action.isPending, fraction: percentage / 100, errorMessage };
}
