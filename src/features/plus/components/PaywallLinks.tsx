import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/hooks/useAction';
import { useServices } from '@/services/ServicesContext';
import { SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { ToastClearance } from '@/ui/ToastClearance';

import { useRestorePurchases } from '../hooks/useRestorePurchases';

export function PaywallLinks(): ReactElement {
  const { termsUrl, privacyPolicyUrl } = useServices().configuration;
  const restore = useRestorePurchases();
  const { run: openUrl } = useAction(({ services }, url: string) => services.linking.openUrl(url));

  return (
    <ToastClearance style={styles.container}>
      <Text variant="caption" color="secondaryText" style={styles.centeredText}>
        Everything that’s free stays free.
      </Text>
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
    </ToastClearance>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: 'auto', marginBottom: -SPACING.xl },
  centeredText: { textAlign: 'center' },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
});
