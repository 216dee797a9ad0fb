import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '@/theme/layout';

import { FontScaleLimit } from './FontScaleLimit';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Larger text would not fit between the buttons. */
const MAX_FONT_SCALE = 1.2;

interface PaneTopBarProps {
  title: string;
  subtitle?: string;
  closeLabel: string;
  onClose: () => void;
  children?: ReactNode;
}

/** The title and back button of a pane beside the note. `children` are buttons at the other end. */
export function PaneTopBar({
  title,
  subtitle,
  closeLabel,
  onClose,
  children,
}: PaneTopBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <IconButton icon={ChevronLeftIcon} accessibilityLabel={closeLabel} onPress={onClose} />
      <FontScaleLimit maxScale={MAX_FONT_SCALE}>
        <View style={styles.titles}>
          <Text role="heading" variant="section" numberOfLines={1}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="secondaryText" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
      </FontScaleLimit>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  titles: { flex: 1, marginLeft: SPACING.xs },
});
