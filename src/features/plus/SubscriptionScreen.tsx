import { max } from 'date-fns/max';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import RotateIcon from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Entitlement, PlusProduct } from '@/domain/entitlement/entitlement';
import { PRODUCT_NAMES } from '@/domain/entitlement/productText';
import { useAction } from '@/hooks/useAction';
import { useActiveEntitlement, useAllEntitlements, useEntitlement } from '@/hooks/useEntitlement';
import { SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Footnote } from '@/ui/Footnote';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';
import { TopBar } from '@/ui/TopBar';

import { PlusBenefits } from './components/PlusBenefits';
import { useRestorePurchases } from './hooks/useRestorePurchases';

function useStatusText(entitlement: Entitlement | undefined): string {
  const now = useNow();
  const { formatDayMonthYear } = useDateFormatter();
  const expiryTimes = useAllEntitlements().map(({ expiresAt }) => expiresAt);
  if (!entitlement && expiryTimes.length > 0)
    return `Plus ended on ${formatDayMonthYear(max(expiryTimes))}. Everything you made is still here. Plus adds:`;
  if (!entitlement) return 'Notes, to-dos, exams and backups are always free. Plus adds:';

  const expiresAt = new Date(entitlement.expiresAt);
  const dateText = formatDayMonthYear(expiresAt);
  if (!entitlement.willRenew) return `Ends on ${dateText}. It won’t renew.`;
  if (expiresAt <= now)
    return `It was due to renew on ${dateText}. Go online soon so the store can confirm it.`;
  return `Renews on ${dateText} unless you cancel.`;
}

export function SubscriptionScreen(): ReactElement {
  const entitlement = useActiveEntitlement();
  const statusText = useStatusText(entitlement);
  const { requirePlus } = useEntitlement();
  const restore = useRestorePurchases();
  const { run: openStore } = useAction(({ services }, product: PlusProduct) =>
    services.purchases.openSubscriptionManagement(services.configuration.productIds[product]),
  );
  const product = entitlement?.product;

  return (
    <ScrollScreen topBar={<TopBar />}>
      <ScreenHeader title="Subscription" />
      <Card style={styles.card}>
        <View style={styles.status}>
          {product && <Tag label="Plus" />}
          <Text variant="title">{product ? PRODUCT_NAMES[product] : 'Free'}</Text>
          <Text color="secondaryText">{statusText}</Text>
        </View>
        <PlusBenefits />
        {!product && <Button label="See plans" onPress={requirePlus} />}
      </Card>
      <ListGroup>
        {(product === 'monthly' || product === 'yearly') && (
          <ListRow
            icon={ExternalLinkIcon}
            title="Change or cancel in the store"
            onPress={() => openStore(product)}
          />
        )}
        <ListRow
          icon={RotateIcon}
          tone="green"
          title="Restore purchase"
          hasChevron={false}
          disabled={restore.isPending}
          onPress={restore.run}
        />
      </ListGroup>
      <Footnote>If Plus ends, you can still read and export everything you made with it.</Footnote>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  status: { alignItems: 'flex-start', gap: SPACING.xs },
});
