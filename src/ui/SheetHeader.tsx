import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import XIcon from 'lucide-react-native/icons/x';
import { type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '@/theme/layout';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { IsInBottomSheetContext } from './SheetContainers';
import type { SheetProps } from './SheetProps';
import { Text } from './Text';

interface SheetHeaderProps {
  sheet: SheetProps;
  isNested: boolean;
}

export function SheetHeader({ sheet, isNested }: SheetHeaderProps): ReactElement | null {
  const { title, isTitleHidden, action, onClose } = sheet;
  const isDialog = !use(IsInBottomSheetContext);
  const hasCloseAction = action?.onPress === onClose;
  if (isTitleHidden && !isNested && !isDialog) return null;

  return (
    <View style={[styles.header, isDialog && styles.dialogHeader]}>
      {isNested && (
        <IconButton icon={ChevronLeftIcon} accessibilityLabel="Back" onPress={onClose} />
      )}
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        {action && <Button variant="plain" {...action} />}
      </View>
      {isDialog && !isNested && !hasCloseAction && (
        <IconButton icon={XIcon} accessibilityLabel="Close dialog" onPress={onClose} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.sm,
  },
  dialogHeader: { paddingTop: SPACING.lg },
  titleRow: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  // With `flexShrink` too, Yoga would squeeze the title instead of wrapping the row.
  title: { flexGrow: 1, maxWidth: '100%' },
});
