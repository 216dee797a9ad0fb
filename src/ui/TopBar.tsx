import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import { type ReactElement, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, MIN_TOUCH_SIZE } from '@/theme/layout';

import { TopBarBorder, TopBarTitle } from './CompactHeader';
import { IconButton } from './IconButton';
import { IsBesideListContext } from './ListDetailLayout';
import { useAppNavigation } from './navigation/AppNavigation';
import { screenStyles } from './Screen';
import { Text } from './Text';

/** The back button of a pushed screen. `children` are buttons at the other end. */
export function TopBar({
  title,
  children,
  onBack,
}: {
  /** Always visible. Set it on a screen that has no large title. */
  title?: string;
  children?: ReactNode;
  onBack?: () => void;
}): ReactElement {
  const { goBack } = useAppNavigation();
  const hasBackButton = !use(IsBesideListContext) || onBack !== undefined;
  return (
    <View>
      <View style={[screenStyles.column, styles.bar]}>
        <View style={styles.backButton}>
          {hasBackButton && (
            <IconButton
              icon={ChevronLeftIcon}
              accessibilityLabel="Back"
              onPress={onBack ?? goBack}
            />
          )}
        </View>
        {title ? (
          <Text role="heading" variant="barTitle" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
        ) : (
          <TopBarTitle />
        )}
        <View style={styles.actions}>{children}</View>
      </View>
      <TopBarBorder />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.xs },
  backButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  title: { flex: 1, paddingHorizontal: SPACING.md, textAlign: 'center' },
  // As wide as the back button, which centres the title.
  actions: {
    minWidth: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
