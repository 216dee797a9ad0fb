import { type ReactNode, useEffect, useState } from 'react';

/** Keeps the cost of mounting `children` out of the launch. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  const [isMounted, setIsMounted] = useState(false);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsMounted(true));
    return () => cancelAnimationFrame(frameId);
  }, []);

  return isMounted && children;
}
