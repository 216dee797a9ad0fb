import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/layout';
import { ListGroup } from '@/ui/ListGroup';
import { Text } from '@/ui/Text';

export function NumberedSteps({ steps }: { steps: readonly string[] }): ReactElement {
  return (
    <ListGroup>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <Text variant="headline" color="accent" style={styles.number}>
            {index + 1}
          </Text>
          <Text variant="detail" style={styles.text}>
            {step}
          </Text>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  number: { minWidth: 20, textAlign: 'center' },
  text: { flex: 1 },
});
