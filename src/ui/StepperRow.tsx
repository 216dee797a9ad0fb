import MinusIcon from 'lucide-react-native/icons/minus';
import PlusIcon from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ControlRow } from './ControlRow';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperRowProps {
  title: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
}

export function StepperRow({
  title,
  value,
  minimum,
  maximum,
  onChange,
}: StepperRowProps): ReactElement {
  return (
    <ControlRow title={title}>
      <View style={styles.stepper}>
        <IconButton
          icon={MinusIcon}
          accessibilityLabel={`Decrease ${title}`}
          isDisabled={value <= minimum}
          onPress={() => onChange(value - 1)}
        />
        <Text variant="headline" aria-live="polite" style={styles.value}>
          {value}
        </Text>
        <IconButton
          icon={PlusIcon}
          accessibilityLabel={`Increase ${title}`}
          isDisabled={value >= maximum}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 44, textAlign: 'center' },
});
