import { useState } from 'react';

import { BackupError } from '@/domain/backup/BackupError';
import { getUserMessage } from '@/domain/UserFacingError';
import { useCancellableAction } from '@/hooks/useCancellableAction';
import type { AppContext } from '@/use-cases/AppContext';
import type { TaskOptions } from '@/use-cases/runInTimeSlices';

export interface ProgressAction {
  run: () => void;
  /** Undefined once the run can no longer be cancelled. */
  cancel?: () => void;
  isPending: boolean;
  /** A cancelled run stays pending until it has deleted its files. */
  isCancelling: boolean;
  /** From 0 to 1. */
  fraction: number;
  /** The cause of the latest run's failure, in the student's words. */
  errorMessage: string | null;
  failureReason: BackupError['reason'] | null;
}

export function useProgressAction<Result>(
  operation: (context: AppContext, task: TaskOptions) => Promise<Result>,
  onSuccess: (result: Result) => void,
): ProgressAction {
  const [isCancelled, setIsCancelled] = useState(false);
  const [error, setError] = useState<Error | null>(null);
  const action = useCancellableAction(
    (context, { signal, onProgress }) =>
      operation(context, {
        signal,
        // Whole percentages bound the number of renders, however many files there are.
        onProgress: (fraction) => onProgress?.(Math.floor(fraction * 100) / 100),
      }),
    { onSuccess: (result) => onSuccess(result), onError: setError },
  );

  function runAction(): void {
    if (action.isPending) return;
    setIsCancelled(false);
    setError(null);
    action.run();
  }

  function cancelAction(): void {
    setIsCancelled(true);
    action.cancel();
  }

  return {
    run: runAction,
    cancel: isCancelled ? undefined : cancelAction,
    isPending: action.isPending,
    isCancelling: action.isPending && isCancelled,
    fraction: action.progressFraction ?? 0,
    errorMessage: error && getUserMessage(error),
    failureReason: error instanceof BackupError ? error.reason : null,
  };
}
