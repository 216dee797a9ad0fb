import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import InfoIcon from 'lucide-react-native/icons/info';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/hooks/useAction';
import { useServices } from '@/services/ServicesContext';
import { SPACING } from '@/theme/layout';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import type { ProductOffer } from '@/use-cases/purchases/purchaseProduct';

import type { Paywall, PurchaseState } from '../hooks/usePaywall';
import { NO_PURCHASE_MESSAGE, useRestorePurchases } from '../hooks/useRestorePurchases';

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

function PurchaseNotice({ state }: { state: PurchaseState }): ReactElement {
  const banner = BANNERS_BY_STATE[state];
  if (banner) return <Banner {...banner} />;
  return (
    <Text variant="caption" color="secondaryText" style={styles.centeredText}>
      Everything that’s free stays free.
    </Text>
  );
}

export function PaywallFooter({ paywall }: { paywall: Paywall }): ReactElement {
  const { selectedOffer, purchaseState, startPurchase } = paywall;
  const { termsUrl, privacyPolicyUrl } = useServices().configuration;
  // The default toast would cover the purchase button.
  const [hasNothingToRestore, setHasNothingToRestore] = useState(false);
  const restore = useRestorePurchases(() => setHasNothingToRestore(true));
  const { run: openUrl } = useAction(({ services }, url: string) => services.linking.openUrl(url));

  return (
    <View style={styles.footer}>
      {hasNothingToRestore ? (
        <Banner icon={InfoIcon} tone="slate" title={NO_PURCHASE_MESSAGE} />
      ) : (
        <PurchaseNotice state={purchaseState} />
      )}
      {purchaseState === 'notStored' && (
        <Button
          label="Switch on Plus"
          isLoading={restore.isPending}
          style={styles.purchaseButton}
          onPress={restore.run}
        />
      )}
      {purchaseState !== 'notStored' && selectedOffer && (
        <Button
          label={formatPurchaseLabel(selectedOffer)}
          isLoading={purchaseState === 'purchasing'}
          style={styles.purchaseButton}
          onPress={() => {
            setHasNothingToRestore(false);
            startPurchase(selectedOffer.product);
          }}
        />
      )}
      <View style={styles.links}>
        <Button
          label="Restore purchase"
          variant="plain"
          isLoading={restore.isPending}
          onPress={restore.run}
        />
        <Button label="Terms" variant="plain" tone="slate" onPress={() => openUrl(termsUrl)} />
        <Button
          label="Privacy"
          variant="plain"
          tone="slate"
          onPress={() => openUrl(privacyPolicyUrl)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: 'auto', marginBottom: -SPACING.xl },
  centeredText: { textAlign: 'center' },
  purchaseButton: { marginTop: SPACING.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
});
