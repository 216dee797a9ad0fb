import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';
import { estimateTextWidth } from '@/theme/textWidth';
import { getScaledFont } from '@/theme/typography';

import { Announcement } from './Announcement';
import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import { IconButton } from './IconButton';
import type { ButtonAction } from './Section';
import { Text } from './Text';
import { useTheme } from './ThemeContext';
import { useLayoutWidth } from './useLayoutWidth';
import { useWindowLayout } from './useWindowLayout';

/** The width of the text on a typical phone, which applies until it is measured. */
const INITIAL_CONTENT_WIDTH = 294;

interface BannerProps {
  icon: IconComponent;
  tone?: ToneName;
  title: string;
  message?: string;
  action?: ButtonAction;
  onDismiss?: () => void;
}

export function Banner({
  icon,
  tone = 'accent',
  title,
  message,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const theme = useTheme();
  const { palette } = theme;
  const { isLargeText } = useWindowLayout();
  const [contentWidth, handleContentLayout] = useLayoutWidth(INITIAL_CONTENT_WIDTH);
  const lineWidth = estimateTextWidth(
    title + (action?.label ?? ''),
    getScaledFont('section', theme),
  );
  const isStacked = lineWidth + SPACING.xl > contentWidth;
  // Any other tint would make the banner look like a module card.
  const isTinted = tone === 'danger';
  const backgroundColor = isTinted ? palette.tones[tone].tint : palette.controlBackground;
  const button = action && (
    <Button
      variant="plain"
      tone={isTinted ? tone : 'accent'}
      textAlign="left"
      style={isStacked ? styles.stackedAction : styles.inlineAction}
      {...action}
    />
  );

  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor }]}>
      {!isLargeText && <Icon icon={icon} color={tone} size={20} />}
      <View style={styles.content} onLayout={handleContentLayout}>
        <View style={styles.titleRow}>
          <Text variant="section" weight={500} style={styles.title}>
            {title}
          </Text>
          {!isStacked && button}
        </View>
        {Boolean(message) && (
          <Text variant="caption" color="secondaryText">
            {message}
          </Text>
        )}
        {isStacked && button}
      </View>
      {onDismiss && (
        <View style={styles.dismissButton}>
          <IconButton
            icon={XIcon}
            variant="plain"
            color="secondaryText"
            accessibilityLabel={`Dismiss: ${title}`}
            onPress={onDismiss}
          />
        </View>
      )}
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
    paddingVertical: 14,
    borderRadius: RADIUS.button,
  },
  content: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  title: { flex: 1 },
  inlineAction: {
    marginVertical: -SPACING.md,
    paddingVertical: SPACING.md,
    justifyContent: 'flex-end',
  },
  dismissButton: { margin: -SPACING.md },
  stackedAction: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    marginTop: -SPACING.xs,
    marginBottom: -10,
    paddingVertical: SPACING.md,
  },
});
