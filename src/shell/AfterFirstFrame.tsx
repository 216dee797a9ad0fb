import { useIsFetching } from '@tanstack/react-query';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { DATABASE_QUERY_FILTERS } from '@/hooks/AppContextProvider';

/** Calls `onFrame` one frame after every database query on screen has its result. */
function LoadedFrameObserver({ onFrame }: { onFrame: () => void }): null {
  const isLoading = useIsFetching(DATABASE_QUERY_FILTERS) > 0;
  const handleFrame = useEffectEvent(onFrame);

  useEffect(() => {
    if (isLoading) return;
    const frameId = requestAnimationFrame(() => handleFrame());
    return () => cancelAnimationFrame(frameId);
  }, [isLoading]);

  return null;
}

interface AfterFirstFrameProps {
  onFirstFrame?: () => void;
  children: ReactNode;
}

/**
 * Mounts `children` after the first frame that has the screen's data. Earlier, their queries and
 * their WebView would delay that frame.
 */
export function AfterFirstFrame({ onFirstFrame, children }: AfterFirstFrameProps): ReactNode {
  const [isMounted, setIsMounted] = useState(false);

  function mountChildren(): void {
    onFirstFrame?.();
    setIsMounted(true);
  }

  return isMounted ? children : <LoadedFrameObserver onFrame={mountChildren} />;
}
