import type { ReactElement } from 'react';

import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/layout';

import { createThemedStyles } from './createThemedStyles';
import { Icon, type IconComponent } from './Icon';
import type { ColorName } from './resolveColor';
import { useContrastingFill } from './SurfaceContext';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  accessibilityLabel: string;
  onPress: () => void;
  /** `round` for headers, `plain` for toolbars and rows. */
  variant?: 'round' | 'plain';
  color?: ColorName;
  /** Set only for a button that toggles. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'round',
  color,
  isSelected,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useContrastingFill();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'round' && { backgroundColor, borderRadius: RADIUS.full },
        isSelected && styles.selected,
      ]}
    >
      <Icon icon={icon} color={isSelected ? 'accent' : color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: palette.tones.accent.tint },
}));
