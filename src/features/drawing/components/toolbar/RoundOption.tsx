import type { ReactElement, ReactNode } from 'react';

import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/layout';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { Touchable } from '@/ui/Touchable';

interface RoundOptionProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function RoundOption({
  label,
  isChecked,
  onPress,
  children,
}: RoundOptionProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      accessibilityLabel={label}
      style={[styles.option, isChecked && styles.checked]}
      onPress={onPress}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  option: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  checked: { backgroundColor: palette.tones.accent.tint },
}));
