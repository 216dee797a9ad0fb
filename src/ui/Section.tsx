import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/layout';

import { Button } from './Button';
import type { ColorName } from './resolveColor';
import { Text } from './Text';

export interface ButtonAction {
  label: string;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  onPress: () => void;
}

interface SectionHeaderProps {
  title: string;
  titleColor?: ColorName;
  /** Secondary text at the end of the header. */
  detail?: string;
  action?: ButtonAction;
}

export function SectionHeader({
  title,
  titleColor,
  detail,
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.labels}>
        <Text role="heading" variant="section" color={titleColor} style={styles.title}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" weight={500} color="secondaryText">
            {detail}
          </Text>
        )}
      </View>
      {action && <Button variant="plain" style={styles.action} {...action} />}
    </View>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  // The detail wraps below the title when both do not fit on one line.
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  // With `flexShrink` too, Yoga would squeeze the title instead of wrapping the row.
  title: { flexGrow: 1 },
  action: { marginVertical: -SPACING.md, justifyContent: 'flex-end' },
  content: { gap: SPACING.md },
});
