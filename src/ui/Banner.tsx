import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';

import { Announcement } from './Announcement';
import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import type { ButtonAction } from './Section';
import { Text } from './Text';
import { useTheme } from './ThemeContext';

interface BannerProps {
  icon: IconComponent;
  tone?: ToneName;
  title: string;
  message?: string;
  action?: ButtonAction;
}

export function Banner({
  icon,
  tone = 'accent',
  title,
  message,
  action,
}: BannerProps): ReactElement {
  const { tint } = useTheme().palette.tones[tone];
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: tint }]}>
      <Icon icon={icon} color={tone} size={20} />
      <View style={styles.content}>
        <Text variant="section" color={tone}>
          {title}
        </Text>
        {Boolean(message) && <Text variant="detail">{message}</Text>}
        {action && <Button variant="plain" tone={tone} style={styles.action} {...action} />}
      </View>
      {/* iOS has no live regions, and Android's speak only a change. */}
      {tone === 'danger' && <Announcement message={title} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
  },
  content: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    marginTop: -SPACING.xs,
    marginBottom: -10,
  },
});
