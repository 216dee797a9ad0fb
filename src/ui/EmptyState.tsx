import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/layout';

import { Button } from './Button';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import type { ButtonAction } from './Section';
import { Text } from './Text';
import { TileIllustration, type TileIllustrationProps } from './TileIllustration';

type EmptyStateProps = (TileIllustrationProps | { errorIcon: IconComponent }) & {
  title: string;
  message?: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
};

export function EmptyState({
  title,
  message,
  action,
  secondaryAction,
  ...illustrationProps
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {'errorIcon' in illustrationProps ? (
        <IconTile icon={illustrationProps.errorIcon} tone="slate" size={72} />
      ) : (
        <TileIllustration {...illustrationProps} />
      )}
      <Text role="heading" variant="title" style={[styles.text, styles.title]}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="secondaryText" style={styles.text}>
          {message}
        </Text>
      )}
      {action && <Button variant="tinted" style={styles.action} {...action} />}
      {secondaryAction && <Button variant="plain" {...secondaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxl,
  },
  text: { maxWidth: 340, textAlign: 'center' },
  title: { marginTop: SPACING.lg },
  action: { marginTop: SPACING.lg, paddingHorizontal: SPACING.xl },
});
