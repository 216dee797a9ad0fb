import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import InfoIcon from 'lucide-react-native/icons/info';

import { type Action, useAction } from '@/hooks/useAction';
import { showToast } from '@/ui/showToast';
import { restorePurchases } from '@/use-cases/purchases/refreshEntitlements';

export function useRestorePurchases(): Action<[]> {
  return useAction(restorePurchases, {
    onSuccess(isRestored) {
      if (isRestored) showToast({ icon: CircleCheckIcon, message: 'Purchase restored' });
      else showToast({ icon: InfoIcon, message: 'Nothing to restore on this store account' });
    },
  });
}
