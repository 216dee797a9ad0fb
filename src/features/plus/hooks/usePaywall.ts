import { useQuery } from '@tanstack/react-query';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import { useEffect, useEffectEvent, useState } from 'react';

import type { PlusProduct } from '@/domain/entitlement/entitlement';
import { getDefaultProduct } from '@/domain/entitlement/productText';
import { useAppContext } from '@/hooks/AppContextProvider';
import { usePaywallRequestStore } from '@/hooks/paywallRequest';
import { useAction } from '@/hooks/useAction';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { showToast } from '@/ui/showToast';
import { useNow } from '@/ui/TimeProvider';
import {
  listProductOffers,
  type ProductOffer,
  purchaseProduct,
  type PurchaseStatus,
} from '@/use-cases/purchases/purchaseProduct';

const PURCHASE_TIMEOUT_MS = 30_000;

export type PurchaseState = PurchaseStatus | 'idle' | 'purchasing' | 'timedOut';

export interface Paywall {
  offers: ProductOffer[];
  isLoading: boolean;
  reloadOffers: () => void;
  selectedOffer: ProductOffer | undefined;
  selectProduct: (product: PlusProduct) => void;
  /** The state of the last attempt. */
  purchaseState: PurchaseState;
  startPurchase: (product: PlusProduct) => void;
}

/** Leaves for the feature that opened the paywall, whether Plus is bought, restored or approved. */
function useExitOnActivation(): void {
  const paywallRequestStore = usePaywallRequestStore();
  const { isPlus } = useEntitlement();
  const { goBack } = useAppNavigation();

  const exitPaywall = useEffectEvent(() => {
    goBack();
    showToast({ icon: SparklesIcon, message: 'You have Plus. Thank you!', hapticKind: 'success' });
    paywallRequestStore.getState().onActivated?.();
  });

  useEffect(() => {
    if (isPlus) exitPaywall();
  }, [isPlus]);
}

function usePurchase(): Pick<Paywall, 'purchaseState' | 'startPurchase'> {
  const [purchaseState, setPurchaseState] = useState<PurchaseState>('idle');
  const purchase = useAction(purchaseProduct, { onSuccess: (status) => setPurchaseState(status) });

  // The request outlives the timeout, because the student may still be in the store's payment sheet.
  useEffect(() => {
    if (purchaseState !== 'purchasing') return;
    const timeoutId = setTimeout(() => setPurchaseState('timedOut'), PURCHASE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [purchaseState]);

  function startPurchase(product: PlusProduct): void {
    setPurchaseState('purchasing');
    purchase.run(product);
  }

  return { purchaseState, startPurchase };
}

export function usePaywall(): Paywall {
  const context = useAppContext();
  const [selectedProduct, selectProduct] = useState(getDefaultProduct(useNow()));
  const { purchaseState, startPurchase } = usePurchase();
  const {
    data: offers = [],
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['productOffers'],
    queryFn: () => listProductOffers(context),
    gcTime: 0,
  });
  useExitOnActivation();

  return {
    offers,
    isLoading: isFetching,
    reloadOffers: () => void refetch(),
    selectedOffer: offers.find(({ product }) => product === selectedProduct) ?? offers[0],
    selectProduct,
    purchaseState,
    startPurchase,
  };
}
