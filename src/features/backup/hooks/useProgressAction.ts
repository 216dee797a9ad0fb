import { useState } from 'react';

import { BackupError } from '@/domain/backup/BackupError';
import type { ProgressListener } from '@/domain/progress';
import { getUserMessage } from '@/domain/UserFacingError';
import { useAction } from '@/hooks/useAction';
import type { AppContext } from '@/use-cases/AppContext';

export interface ProgressAction<Args extends unknown[] = []> {
  run: (...args: Args) => void;
  isPending: boolean;
  /** From 0 to 1. */
  fraction: number;
  /** The cause of the latest run's failure, in the student's words. */
  errorMessage: string | null;
  failureReason: BackupError['reason'] | null;
}

export function useProgressAction<Result, Args extends unknown[] = []>(
  operation: (context: AppContext, onProgress: ProgressListener, ...args: Args) => Promise<Result>,
  onSuccess: (result: Result) => void,
): ProgressAction<Args> {
  const [percentage, setPercentage] = useState(0);
  const [error, setError] = useState<Error | null>(null);
  const action = useAction(operation, {
    onSuccess: (result) => onSuccess(result),
    onError: setError,
  });

  function runAction(...args: Args): void {
    if (action.isPending) return;
    setPercentage(0);
    setError(null);
    // Whole percentages bound the number of renders, however many files there are.
    action.run((fraction) => setPercentage(Math.floor(fraction * 100)), ...args);
  }

  return {
    run: runAction,
    isPending: action.isPending,
    fraction: percentage / 100,
    errorMessage: error && getUserMessage(error),
    failureReason: error instanceof BackupError ? error.reason : null,
  };
}
