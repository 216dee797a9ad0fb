import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { HapticKind } from '@/services/HapticsService';
import { useServices } from '@/services/ServicesContext';
import { DEFAULT_PALETTES } from '@/theme/colors';
import { FLOATING_SHADOW, RADIUS, SPACING } from '@/theme/layout';

import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import { screenStyles } from './Screen';
import type { ButtonAction } from './Section';
import { Text } from './Text';
import { ThemeContext, useTheme } from './ThemeContext';
import { recordToastHeight } from './ToastClearance';
import { useWindowLayout } from './useWindowLayout';

export interface ToastOptions {
  message: string;
  icon: IconComponent;
  actions?: readonly ButtonAction[];
  hapticKind?: HapticKind;
}

/** A toast is dark in both colour schemes. */
export function Toast({
  message,
  icon,
  actions = [],
  hapticKind,
  onDismiss,
}: ToastOptions & { onDismiss: () => void }): ReactElement {
  const theme = useTheme();
  const { isLargeText } = useWindowLayout();
  const { haptics } = useServices();
  const backgroundColor = theme.colorScheme === 'light' ? theme.palette.text : theme.palette.border;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    if (hapticKind) haptics.playFeedback(hapticKind);
  }, [message, hapticKind, haptics]);

  function runAction(action: ButtonAction): void {
    onDismiss();
    action.onPress();
  }

  return (
    <ThemeContext value={{ ...theme, colorScheme: 'dark', palette: DEFAULT_PALETTES.dark }}>
      <View style={screenStyles.column} onLayout={recordToastHeight}>
        <View style={[styles.toast, { backgroundColor }]}>
          {!isLargeText && <Icon icon={icon} size={18} />}
          <Text variant="section" weight={400} style={styles.message}>
            {message}
          </Text>
          {actions.length > 0 && (
            <View style={[styles.actions, isLargeText && styles.largeActions]}>
              {actions.map((action) => (
                <Button
                  key={action.label}
                  {...action}
                  isGuarded
                  variant="plain"
                  onPress={() => runAction(action)}
                />
              ))}
            </View>
          )}
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
    boxShadow: FLOATING_SHADOW,
  },
  actions: { flexDirection: 'row', gap: SPACING.md },
  largeActions: { gap: SPACING.xxl },
  message: { flex: 1, minWidth: 160, paddingVertical: SPACING.md },
});
