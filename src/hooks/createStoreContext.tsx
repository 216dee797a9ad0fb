import { type ComponentType, type PropsWithChildren, type ReactElement, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { createRequiredContext } from '@/services/createRequiredContext';

/** Returns a provider that owns one store, and a hook that returns that store. */
export function createStoreContext<State>(
  contextName: string,
  initialState: State,
): [ComponentType<PropsWithChildren>, () => StoreApi<State>] {
  const [Context, useContextStore] = createRequiredContext<StoreApi<State>>(contextName);

  function StoreProvider({ children }: PropsWithChildren): ReactElement {
    const [store] = useState(() => createStore<State>(() => initialState));
    return <Context value={store}>{children}</Context>;
  }

  return [StoreProvider, useContextStore];
}
