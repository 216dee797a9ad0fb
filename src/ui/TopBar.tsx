import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/layout';

import { IconButton } from './IconButton';
import { useAppNavigation } from './navigation/AppNavigation';
import { screenStyles } from './Screen';

/** The back button of a pushed screen. `children` are buttons at the other end. */
export function TopBar({
  children,
  onBack,
}: {
  children?: ReactNode;
  onBack?: () => void;
}): ReactElement {
  const { goBack } = useAppNavigation();
  return (
    <View style={[screenStyles.column, styles.bar]}>
      <IconButton icon={ChevronLeftIcon} accessibilityLabel="Back" onPress={onBack ?? goBack} />
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'space-between', paddingVertical: SPACING.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
