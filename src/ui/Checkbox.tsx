import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { MIN_TOUCH_SIZE } from '@/theme/layout';

import { createThemedStyles } from './createThemedStyles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function CheckboxIndicator({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
      {isChecked && <Icon icon={CheckIcon} color="onAccent" size={15} strokeWidth={3} />}
    </View>
  );
}

interface CheckboxProps {
  accessibilityLabel: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** A 22 pt box in a 44 pt touch target. */
export function Checkbox({ accessibilityLabel, isChecked, onChange }: CheckboxProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();

  function toggleValue(): void {
    haptics.playFeedback(isChecked ? 'selection' : 'success');
    onChange(!isChecked);
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      accessibilityLabel={accessibilityLabel}
      style={styles.target}
      onPress={toggleValue}
    >
      <CheckboxIndicator isChecked={isChecked} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: {
    width: 22,
    height: 22,
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: palette.controlBorder,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkedBox: { borderWidth: 0, backgroundColor: palette.tones.accent.color },
}));
