import { useEffect } from 'react';

import { useAppContext } from '@/hooks/AppContextProvider';
import { useForegroundEffect } from '@/ui/useForegroundEffect';
import { refreshEntitlements } from '@/use-cases/purchases/refreshEntitlements';

export function PurchaseHost(): null {
  const context = useAppContext();
  // The App Store sends no event for a refund.
  useForegroundEffect(() => void refreshEntitlements(context));
  useEffect(
    () => context.services.purchases.subscribeToPurchases(() => void refreshEntitlements(context)),
    [context],
  );
  return null;
}
