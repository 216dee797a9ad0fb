import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/services/ServicesContext';

/** Calls `effect` on mount and each time the app returns to the foreground. */
export function useForegroundEffect(effect: () => void): void {
  const { appLifecycle } = useServices();
  const runEffect = useEffectEvent(effect);

  useEffect(() => {
    runEffect();
    return appLifecycle.subscribeToStateChange((state) => {
      if (state === 'foreground') runEffect();
    });
  }, [appLifecycle]);
}
