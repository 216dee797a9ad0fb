import { useStore } from 'zustand';

import { PENDING_SHARES } from '@/database/shareInbox';
import type { PendingShare } from '@/domain/share-intake/pendingShare';
import { createStoreContext } from '@/hooks/createStoreContext';
import { useDeviceState } from '@/hooks/useDeviceState';

const [ShareChooserProvider, useChooserStore] = createStoreContext('ShareChooser', {
  isOpen: false,
});

export { ShareChooserProvider };

interface PendingShares {
  shares: PendingShare[];
  isChooserOpen: boolean;
  setIsChooserOpen: (isOpen: boolean) => void;
}

export function usePendingShares(): PendingShares {
  const store = useChooserStore();
  const shares = useDeviceState(PENDING_SHARES);
  return {
    shares: shares ?? [],
    isChooserOpen: useStore(store).isOpen,
    setIsChooserOpen: (isOpen) => store.setState({ isOpen }),
  };
}
