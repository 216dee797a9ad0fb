import { useQuery } from '@tanstack/react-query';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import { useEffect, useEffectEvent, useState } from 'react';

import type { PurchasePlan } from '@/domain/entitlement/entitlement';
import { getDefaultPlan } from '@/domain/entitlement/productText';
import { useAppContext } from '@/hooks/AppContextProvider';
import { getPaywallRequest } from '@/hooks/paywallRequest';
import { useAction } from '@/hooks/useAction';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { showToast } from '@/ui/showToast';
import { useNow } from '@/ui/TimeProvider';
import {
  listPlanOffers,
  type PlanOffer,
  purchasePlan,
  type PurchaseStatus,
} from '@/use-cases/purchases/purchasePlan';

const PURCHASE_TIMEOUT_MS = 30_000;

export type PurchaseState = PurchaseStatus | 'idle' | 'purchasing' | 'timedOut';

export interface Paywall {
  offers: PlanOffer[];
  isLoading: boolean;
  reloadOffers: () => void;
  selectedOffer: PlanOffer | undefined;
  selectPlan: (plan: PurchasePlan) => void;
  /** The state of the last attempt. */
  purchaseState: PurchaseState;
  startPurchase: (plan: PurchasePlan) => void;
}

/** Leaves for the feature that opened the paywall, whether Plus is bought, restored or approved. */
function useExitOnActivation(): void {
  const context = useAppContext();
  const { isPlus } = useEntitlement();
  const { goBack } = useAppNavigation();

  const exitPaywall = useEffectEvent(() => {
    goBack();
    showToast({ icon: SparklesIcon, message: 'You have Plus. Thank you!', hapticKind: 'success' });
    getPaywallRequest(context).onActivated?.();
  });

  useEffect(() => {
    if (isPlus) exitPaywall();
  }, [isPlus]);
}

function usePurchase(): Pick<Paywall, 'purchaseState' | 'startPurchase'> {
  const [purchaseState, setPurchaseState] = useState<PurchaseState>('idle');
  const purchase = useAction(purchasePlan, { onSuccess: (status) => setPurchaseState(status) });

  // The request outlives the timeout, because the student may still be in the store's payment sheet.
  useEffect(() => {
    if (purchaseState !== 'purchasing') return;
    const timeoutId = setTimeout(() => setPurchaseState('timedOut'), PURCHASE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [purchaseState]);

  function startPurchase(plan: PurchasePlan): void {
    setPurchaseState('purchasing');
    purchase.run(plan);
  }

  return { purchaseState, startPurchase };
}

export function usePaywall(): Paywall {
  const context = useAppContext();
  const [selectedPlan, selectPlan] = useState(getDefaultPlan(useNow()));
  const { purchaseState, startPurchase } = usePurchase();
  const {
    data: offers = [],
    isFetching,
    refetch,
  } = useQuery({ queryKey: ['planOffers'], queryFn: () => listPlanOffers(context), gcTime: 0 });
  useExitOnActivation();

  return {
    offers,
    isLoading: isFetching,
    reloadOffers: () => void refetch(),
    selectedOffer: offers.find(({ plan }) => plan === selectedPlan) ?? offers[0],
    selectPlan,
    purchaseState,
    startPurchase,
  };
}
