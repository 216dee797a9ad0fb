import { createStore, useStore } from 'zustand';

import { PENDING_SHARES } from '@/database/shareInbox';
import type { PendingShare } from '@/domain/share-intake/pendingShare';
import { useAppContext } from '@/hooks/AppContextProvider';
import { useDeviceState } from '@/hooks/useDeviceState';
import { createContextState } from '@/use-cases/createContextState';

const getChooserStore = createContextState(() => createStore(() => ({ isOpen: false })));

interface PendingShares {
  shares: PendingShare[];
  isChooserOpen: boolean;
  setIsChooserOpen: (isOpen: boolean) => void;
}

export function usePendingShares(): PendingShares {
  const store = getChooserStore(useAppContext());
  const shares = useDeviceState(PENDING_SHARES);
  return {
    shares: shares ?? [],
    isChooserOpen: useStore(store).isOpen,
    setIsChooserOpen: (isOpen) => store.setState({ isOpen }),
  };
}
