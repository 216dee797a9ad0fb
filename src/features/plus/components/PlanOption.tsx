import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatPlanTerms, PLAN_NAMES } from '@/domain/entitlement/productText';
import { joinDetails } from '@/domain/text/formatText';
import { SPACING } from '@/theme/layout';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { RadioTile } from '@/ui/RadioTile';
import { Text } from '@/ui/Text';
import { useNow } from '@/ui/TimeProvider';
import type { PlanOffer } from '@/use-cases/purchases/purchasePlan';

interface PlanOptionProps {
  offer: PlanOffer;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanOption({
  offer: { plan, displayPrice },
  isSelected,
  onPress,
}: PlanOptionProps): ReactElement {
  const styles = useStyles();
  const terms = formatPlanTerms(plan, useNow());

  return (
    <RadioTile
      isSelected={isSelected}
      accessibilityLabel={joinDetails([PLAN_NAMES[plan], displayPrice, terms])}
      style={styles.option}
      onPress={onPress}
    >
      <View style={styles.titleRow}>
        <Text variant="headline">{PLAN_NAMES[plan]}</Text>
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
