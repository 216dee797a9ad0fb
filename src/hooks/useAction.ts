import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';

import { UserFacingError } from '@/domain/UserFacingError';
import { showErrorToast } from '@/ui/showToast';
import type { AppContext } from '@/use-cases/AppContext';
import { TaskAbortedError } from '@/use-cases/runInTimeSlices';

import { useAppContext } from './AppContextProvider';

export interface ActionCallbacks<Args, Result> {
  onSuccess?: (result: Result, args: Args) => void;
  /** Defaults to a toast. A cancellation is not an error. */
  onError?: (error: Error) => void;
}

export interface Action<Args extends unknown[]> {
  /** Has a stable identity and never throws. */
  run: (...args: Args) => void;
  isPending: boolean;
}

/** Binds a use case to the app's context. The callbacks run even if the component has unmounted. */
export function useAction<Args extends unknown[], Result>(
  operation: (context: AppContext, ...args: Args) => Promise<Result>,
  { onSuccess, onError = showErrorToast }: NoInfer<ActionCallbacks<Args, Result>> = {},
): Action<Args> {
  const context = useAppContext();
  const { mutate, isPending } = useMutation({
    mutationFn: (args: Args) => operation(context, ...args),
    onSuccess: (result, args) => onSuccess?.(result, args),
    onError: (error) => {
      if (error instanceof TaskAbortedError) return;
      if (!(error instanceof UserFacingError)) context.services.diagnostics.reportError(error);
      onError(error);
    },
  });
  return { run: useCallback((...args: Args) => mutate(args), [mutate]), isPending };
}
