import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { CHECKBOX_LABEL_PADDING } from '@/ui/Checkbox';
import { Icon, type IconComponent } from '@/ui/Icon';
import type { ButtonAction } from '@/ui/Section';
import { Text, useTextStyle } from '@/ui/Text';
import { Touchable, type TouchableProps } from '@/ui/Touchable';
import { useWindowLayout } from '@/ui/useWindowLayout';

interface OverdueSummaryRowProps extends Pick<
  TouchableProps,
  'accessibilityHint' | 'aria-expanded' | 'onPress'
> {
  icon: IconComponent;
  title: string;
  moduleTitle?: string;
  summary: string;
  action?: ButtonAction & { isLoading: boolean };
}

/** Stands for several overdue items, with one `action` for all of them. */
export function OverdueSummaryRow({
  icon,
  title,
  moduleTitle,
  summary,
  action,
  ...touchableProps
}: OverdueSummaryRowProps): ReactElement {
  const { lineHeight } = useTextStyle({ variant: 'body' });
  const { isLargeText } = useWindowLayout();
  return (
    <View style={[styles.row, !isLargeText && styles.inlineRow]}>
      <Touchable
        {...touchableProps}
        accessibilityLabel={[summary, title, moduleTitle].filter(Boolean).join(', ')}
        style={[styles.button, !isLargeText && styles.inlineButton]}
      >
        <View style={[styles.icon, { height: lineHeight }]}>
          <Icon icon={icon} color="secondaryText" size={20} />
        </View>
        <View style={styles.labels}>
          <Text numberOfLines={3}>{title}</Text>
          <Text variant="caption" color="secondaryText">
            {moduleTitle && `${moduleTitle} · `}
            <Text variant="caption" weight={600} color={action ? 'danger' : 'secondaryText'}>
              {summary}
            </Text>
          </Text>
        </View>
      </Touchable>
      {action && (
        <Button isGuarded variant="plain" {...action} style={isLargeText && styles.stackedAction} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: 5, paddingRight: SPACING.lg },
  inlineRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  button: { flexDirection: 'row', paddingVertical: CHECKBOX_LABEL_PADDING },
  inlineButton: { flex: 1 },
  stackedAction: { alignSelf: 'flex-start', marginLeft: MIN_TOUCH_SIZE, marginBottom: SPACING.sm },
  icon: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  labels: { flex: 1 },
});
