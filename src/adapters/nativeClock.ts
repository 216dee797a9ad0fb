import { millisecondsInMinute } from 'date-fns/constants';

import type { Clock } from '@/services/Clock';

import { nativeAppLifecycle } from './nativeAppLifecycle';

export const nativeClock: Clock = {
  getCurrentTime: () => new Date(),
  subscribeToMinuteChange(listener) {
    let timer: ReturnType<typeof setTimeout>;

    function scheduleTick(): void {
      timer = setTimeout(handleTick, millisecondsInMinute - (Date.now() % millisecondsInMinute));
    }

    function handleTick(): void {
      clearTimeout(timer);
      scheduleTick();
      listener();
    }

    scheduleTick();
    // Timers are suspended in the background.
    const unsubscribe = nativeAppLifecycle.subscribeToStateChange((state) => {
      if (state === 'foreground') handleTick();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  },
};
