import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/layout';

import { Text } from './Text';
import { useTheme } from './ThemeContext';

export function LoadingState({ label }: { label: string }): ReactElement {
  const { palette } = useTheme();
  return (
    <View aria-live="polite" style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={palette.tones.accent.color} />
      <Text color="secondaryText" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  label: { textAlign: 'center' },
});
