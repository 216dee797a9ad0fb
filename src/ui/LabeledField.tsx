import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/layout';

import { Text } from './Text';

/** Gives a control the same caption as a `TextField`. */
export function LabeledField({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View>
      <Text variant="caption" weight={600} color="secondaryText" style={styles.label}>
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
});
