import CircleXIcon from 'lucide-react-native/icons/circle-x';
import SearchIcon from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';

import { createThemedStyles } from './createThemedStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchFieldProps extends Omit<TextInputProps, 'accessibilityLabel' | 'style'> {
  /** The placeholder and the accessibility label. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, ...inputProps }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Icon icon={SearchIcon} color="secondaryText" size={18} />
      <TextInput
        accessibilityLabel={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={CircleXIcon}
          variant="plain"
          color="secondaryText"
          accessibilityLabel="Clear"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: palette.controlBackground,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE },
}));
