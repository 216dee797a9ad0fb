import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import CloseIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/layout';
import { Banner } from '@/ui/Banner';
import { IconButton } from '@/ui/IconButton';
import { LoadingState } from '@/ui/LoadingState';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { screenStyles } from '@/ui/Screen';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';

import { PaywallContainer } from './components/PaywallContainer';
import { PaywallFooter } from './components/PaywallFooter';
import { PaywallLinks } from './components/PaywallLinks';
import { PlusBenefits } from './components/PlusBenefits';
import { ProductOption } from './components/ProductOption';
import { type Paywall, usePaywall } from './hooks/usePaywall';

function ProductList({ paywall }: { paywall: Paywall }): ReactElement {
  const { offers, isLoading, reloadOffers, selectedOffer, selectProduct } = paywall;

  if (isLoading) return <LoadingState label="Getting prices…" />;
  if (offers.length === 0) {
    return (
      <Banner
        icon={CloudOffIcon}
        tone="orange"
        title="The store can’t be reached"
        message="Check your connection. Your notes work without it."
        action={{ label: 'Try again', onPress: reloadOffers }}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.products}>
      {offers.map((offer) => (
        <ProductOption
          key={offer.product}
          offer={offer}
          isSelected={offer === selectedOffer}
          onPress={() => selectProduct(offer.product)}
        />
      ))}
    </View>
  );
}

export function PaywallScreen(): ReactElement {
  const paywall = usePaywall();
  const { goBack } = useAppNavigation();

  const topBar = (
    <View style={[screenStyles.column, styles.topBar]}>
      <Tag label="Plus" style={styles.tag} />
      <IconButton icon={CloseIcon} accessibilityLabel="Close" onPress={goBack} />
    </View>
  );

  return (
    <PaywallContainer>
      <ScrollScreen
        surface="surface"
        topBar={topBar}
        hasFooterBorder
        footer={
          paywall.selectedOffer && <PaywallFooter paywall={paywall} offer={paywall.selectedOffer} />
        }
      >
        <View style={styles.introduction}>
          <Text role="heading" variant="largeTitle">
            {'Always know\nwhat to do next'}
          </Text>
          <PlusBenefits />
        </View>
        <ProductList paywall={paywall} />
        <PaywallLinks />
      </ScrollScreen>
    </PaywallContainer>
  );
}

const styles = StyleSheet.create({
  topBar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  tag: { marginLeft: SPACING.xs },
  introduction: { gap: SPACING.lg, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
  products: { gap: SPACING.sm },
});
