import { useEffect, useRef, useState } from 'react';

import type { AppContext } from '@/use-cases/AppContext';
import type { TaskOptions } from '@/use-cases/runInTimeSlices';

import { type Action, type ActionCallbacks, useAction } from './useAction';

interface CancellableAction<Args extends unknown[]> extends Action<Args> {
  /** Null until the action has run for longer than one time slice. */
  progressFraction: number | null;
  cancel: () => void;
}

/** `useAction` for work that runs in time slices. Unmounting cancels it too. */
export function useCancellableAction<Args extends unknown[], Result>(
  operation: (context: AppContext, task: TaskOptions, ...args: Args) => Promise<Result>,
  callbacks?: NoInfer<ActionCallbacks<Args, Result>>,
): CancellableAction<Args> {
  const [fraction, setFraction] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const action = useAction<Args, Result>((context, ...args) => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    setFraction(null);
    const task = { signal: controllerRef.current.signal, onProgress: setFraction };
    return operation(context, task, ...args);
  }, callbacks);

  return {
    ...action,
    progressFraction: action.isPending ? fraction : null,
    cancel: () => controllerRef.current?.abort(),
  };
}
