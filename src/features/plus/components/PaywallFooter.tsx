import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/layout';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import type { ProductOffer } from '@/use-cases/purchases/purchaseProduct';

import type { Paywall, PurchaseState } from '../hooks/usePaywall';
import { useRestorePurchases } from '../hooks/useRestorePurchases';

function formatPurchaseLabel({ product, displayPrice }: ProductOffer): string {
  return {
    yearPass: `Get the pass for ${displayPrice}`,
    yearly: `Subscribe for ${displayPrice} a year`,
    monthly: `Subscribe for ${displayPrice} a month`,
  }[product];
}

type BannerProps = ComponentProps<typeof Banner>;

const NOT_COMPLETED_BANNER: BannerProps = {
  icon: CircleAlertIcon,
  tone: 'danger',
  title: 'Purchase not completed',
};

const BANNERS_BY_STATE: Partial<Record<PurchaseState, BannerProps>> = {
  canceled: NOT_COMPLETED_BANNER,
  refused: NOT_COMPLETED_BANNER,
  pending: {
    icon: HourglassIcon,
    tone: 'ochre',
    title: 'Waiting for approval',
    message: 'Plus switches on as soon as the store confirms.',
  },
  timedOut: {
    icon: HourglassIcon,
    tone: 'ochre',
    title: 'The store hasn’t answered yet',
    message: 'If you’ve paid, Plus switches on as soon as it confirms.',
  },
  notStored: {
    icon: CircleAlertIcon,
    tone: 'orange',
    title: 'Your payment went through',
    message: 'Plus couldn’t be saved on this device. You won’t be charged again.',
  },
};

/** The purchase button with its price, under the result of the last attempt. */
export function PaywallFooter({
  paywall,
  offer,
}: {
  paywall: Paywall;
  offer: ProductOffer;
}): ReactElement {
  const { purchaseState, startPurchase } = paywall;
  const restore = useRestorePurchases();
  const banner = BANNERS_BY_STATE[purchaseState];

  return (
    <View style={styles.footer}>
      {banner && <Banner {...banner} />}
      {purchaseState === 'notStored' ? (
        <Button label="Switch on Plus" isLoading={restore.isPending} onPress={restore.run} />
      ) : (
        <Button
          label={formatPurchaseLabel(offer)}
          isGuarded
          isLoading={purchaseState === 'purchasing'}
          onPress={() => startPurchase(offer.product)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm },
});
