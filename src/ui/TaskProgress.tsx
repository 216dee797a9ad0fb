import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/layout';

import { Button } from './Button';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface TaskProgressProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  /** Omitted where closing the screen or sheet cancels the task. */
  onCancel?: () => void;
}

/** A row for a `ListGroup`. */
export function TaskProgress({ label, fraction, onCancel }: TaskProgressProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <Text>{label}</Text>
        <ProgressBar accessibilityLabel={label} fraction={fraction} />
      </View>
      {onCancel && <Button label="Cancel" variant="plain" onPress={onCancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  progress: { flex: 1, gap: SPACING.sm, paddingVertical: SPACING.lg },
});
