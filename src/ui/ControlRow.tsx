import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from '@/theme/colors';
import { SPACING } from '@/theme/layout';

import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface ControlRowProps {
  title: string;
  icon?: IconComponent;
  tone?: ToneName;
  children: ReactNode;
}

/** A list row with a wide control, which wraps under the title when both do not fit. */
export function ControlRow({ title, icon, tone, children }: ControlRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Text style={styles.title}>{title}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
  // With `flexShrink` too, Yoga would squeeze the title instead of wrapping the row.
  title: { flexGrow: 1 },
});
