import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import InfoIcon from 'lucide-react-native/icons/info';

import { type Action, useAction } from '@/hooks/useAction';
import { showToast } from '@/ui/showToast';
import { restorePurchases } from '@/use-cases/purchases/refreshEntitlements';

export const NO_PURCHASE_MESSAGE = 'Nothing to restore on this store account';

function showNoPurchaseToast(): void {
  showToast({ icon: InfoIcon, message: NO_PURCHASE_MESSAGE });
}

export function useRestorePurchases(onNoPurchase: () => void = showNoPurchaseToast): Action<[]> {
  return useAction(restorePurchases, {
    onSuccess(isRestored) {
      if (isRestored) showToast({ icon: CircleCheckIcon, message: 'Purchase restored' });
      else onNoPurchase();
    },
  });
}
