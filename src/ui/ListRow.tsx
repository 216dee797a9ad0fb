import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from '@/theme/colors';
import { SPACING } from '@/theme/layout';

import { GuardedTouchable } from './GuardedTouchable';
import { Icon, type IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { PreviewText } from './PreviewText';
import type { ColorName } from './resolveColor';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useSelectedRowStyle } from './useSelectedRowStyle';
import { useWindowLayout } from './useWindowLayout';

/** In a narrow row with an icon, a longer value would leave no room for a word of the title. */
const MAX_NARROW_VALUE_LENGTH = 8;

export interface ListRowProps extends Partial<Omit<TouchableProps, 'children' | 'onPress'>> {
  title: string;
  titleColor?: ColorName;
  /** Unlimited by default. */
  titleLineCount?: number;
  subtitle?: ReactNode;
  /** The current value, shown at the end of the row. */
  value?: string;
  icon?: IconComponent;
  tone?: ToneName;
  /** `plain` draws `icon` in the title's colour, with no tile. */
  iconVariant?: 'tile' | 'plain';
  /** Shown at the end of the row, such as a tag or a switch. */
  accessory?: ReactNode;
  /** Defaults to true for a pressable row with no accessory. */
  hasChevron?: boolean;
  /** Ignores the second tap of a double tap. */
  isGuarded?: boolean;
  /** The row's screen is shown beside the list. */
  isSelected?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  titleLineCount,
  subtitle,
  value = '',
  icon,
  tone,
  iconVariant = 'tile',
  accessory,
  onPress,
  hasChevron = Boolean(onPress) && !accessory,
  isGuarded,
  isSelected = false,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const { isLargeText, isNarrow } = useWindowLayout();
  const isValueStacked =
    isLargeText || (isNarrow && icon !== undefined && value.length > MAX_NARROW_VALUE_LENGTH);
  const selectedStyle = useSelectedRowStyle(isSelected);
  const titleProps = {
    variant: 'body',
    color: titleColor,
    weight: titleColor === 'accent' ? 600 : 400,
  } as const;
  const valueText = Boolean(value) && (
    <Text
      variant="section"
      weight={400}
      color="secondaryText"
      numberOfLines={2}
      style={!isValueStacked && styles.trailingValue}
    >
      {value}
    </Text>
  );
  const content = (
    <>
      {icon && !isLargeText && iconVariant === 'tile' && <IconTile icon={icon} tone={tone} />}
      {icon && !isLargeText && iconVariant === 'plain' && (
        <Icon icon={icon} color={titleColor} size={20} strokeWidth={1.8} />
      )}
      <View style={styles.labels}>
        {titleLineCount ? (
          <PreviewText {...titleProps} text={title} lineCount={titleLineCount} />
        ) : (
          <Text {...titleProps}>{title}</Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
        {isValueStacked && valueText}
      </View>
      {!isValueStacked && valueText}
      {accessory}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRightIcon} color={titleColor ?? 'secondaryText'} size={18} />
        </View>
      )}
    </>
  );

  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;

  const label = [title, subtitle, value]
    .filter((part) => part && typeof part === 'string')
    .join(', ');
  const Control = isGuarded ? GuardedTouchable : Touchable;
  return (
    <Control
      aria-selected={isSelected || undefined}
      {...touchableProps}
      accessibilityLabel={touchableProps.accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={[styles.row, selectedStyle, style]}
    >
      {content}
    </Control>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 9,
  },
  labels: { flex: 1 },
  trailingValue: { maxWidth: '50%', textAlign: 'right' },
  chevron: { marginHorizontal: -SPACING.xs },
});
