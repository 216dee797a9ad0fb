import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatProductTerms, PRODUCT_NAMES } from '@/domain/entitlement/productText';
import { joinDetails } from '@/domain/text/formatText';
import { SPACING } from '@/theme/layout';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { RadioTile } from '@/ui/RadioTile';
import { Text } from '@/ui/Text';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';
import type { ProductOffer } from '@/use-cases/purchases/purchaseProduct';

interface ProductOptionProps {
  offer: ProductOffer;
  isSelected: boolean;
  onPress: () => void;
}

export function ProductOption({
  offer: { product, displayPrice },
  isSelected,
  onPress,
}: ProductOptionProps): ReactElement {
  const styles = useStyles();
  const terms = formatProductTerms(product, useNow(), useDateFormatter());

  return (
    <RadioTile
      isSelected={isSelected}
      accessibilityLabel={joinDetails([PRODUCT_NAMES[product], displayPrice, terms])}
      style={styles.option}
      onPress={onPress}
    >
      <View style={styles.titleRow}>
        <Text variant="headline">{PRODUCT_NAMES[product]}</Text>
        <Text variant="headline">{displayPrice}</Text>
      </View>
      <Text variant="caption" color="secondaryText">
        {terms}
      </Text>
    </RadioTile>
  );
}

const useStyles = createThemedStyles((palette) => ({
  option: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderColor: palette.border,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
}));
