import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { ColorName } from './resolveColor';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface RadioPillProps extends Pick<TouchableProps, 'style' | 'onLayout' | 'onPress'> {
  label: string;
  labelColor: ColorName;
  isSelected: boolean;
  /** The visible pill. `style` applies to the larger touch target around it. */
  pillStyle: StyleProp<ViewStyle>;
}

export function RadioPill({
  label,
  labelColor,
  isSelected,
  pillStyle,
  ...touchableProps
}: RadioPillProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={label}
      {...touchableProps}
    >
      <View style={pillStyle}>
        <Text variant="detail" weight={500} color={labelColor} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
