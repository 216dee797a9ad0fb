import { useEffect } from 'react';

import { useToolStore } from './toolStore';

/** Starts with the pan tool where a finger would otherwise draw, for a surface that is mostly read. */
export function useInitialPanTool(): void {
  const store = useToolStore();
  useEffect(() => {
    if (store.getState().isFingerDrawingEnabled) store.setState({ tool: 'pan' });
    return () => store.setState(({ tool, inkTool }) => ({ tool: tool === 'pan' ? inkTool : tool }));
  }, [store]);
}
