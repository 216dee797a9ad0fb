import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { Icon } from '@/ui/Icon';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useWindowLayout } from '@/ui/useWindowLayout';

import { TABS } from './tabs';

interface TabBarProps {
  position: 'bottom' | 'side';
  activeTabName: string;
}

export function TabBar({ position, activeTabName }: TabBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { navigateTo } = useAppNavigation();
  const { isLargeText, isNarrow, isShort } = useWindowLayout();
  const isSide = position === 'side';
  const hasRoomForAllLabels = !(isLargeText && isNarrow);

  return (
    <View
      role="tablist"
      style={
        isSide
          ? [styles.sideBar, { paddingTop: insets.top + SPACING.md }]
          : [
              styles.bottomBar,
              {
                paddingBottom: insets.bottom,
                paddingLeft: insets.left,
                paddingRight: insets.right,
              },
            ]
      }
    >
      {TABS.map(({ name, label, icon }) => {
        const isActive = name === activeTabName;
        const color = isActive ? 'accent' : 'secondaryText';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            accessibilityLabel={label}
            style={[
              isShort ? styles.horizontalTab : styles.tab,
              !isSide && (isLargeText ? styles.labelWidthTab : styles.bottomTab),
            ]}
            onPress={() => navigateTo(name)}
          >
            <Icon icon={icon} color={color} size={24} strokeWidth={isActive ? 2.1 : 1.8} />
            {(isActive || hasRoomForAllLabels) && (
              <Text
                variant="tabLabel"
                color={color}
                weight={isActive ? 600 : 500}
                numberOfLines={1}
              >
                {label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bottomBar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  sideBar: {
    width: 84,
    gap: SPACING.md,
    borderRightWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  tab: {
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingTop: SPACING.xs,
  },
  horizontalTab: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  bottomTab: { flex: 1 },
  labelWidthTab: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE },
}));
