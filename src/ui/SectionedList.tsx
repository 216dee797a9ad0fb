import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/theme/layout';

import { createThemedStyles } from './createThemedStyles';
import { ListSeparator } from './ListGroup';
import { screenStyles } from './Screen';
import { ScreenList } from './ScreenList';
import { SectionHeader } from './Section';

export interface ListSection<Item> {
  id: string;
  title: string;
  items: readonly Item[];
}

type ListEntry<Item> =
  | { type: 'header'; key: string; section: ListSection<Item> }
  | { type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

function flattenSections<Item extends { id: string }>(
  sections: readonly ListSection<Item>[],
): ListEntry<Item>[] {
  return sections.flatMap((section): ListEntry<Item>[] => [
    { type: 'header', key: section.id, section },
    ...section.items.map((item, index): ListEntry<Item> => ({
      type: 'item',
      key: item.id,
      item,
      isFirst: index === 0,
      isLast: index === section.items.length - 1,
    })),
  ]);
}

function ListCell<Item>({
  entry,
  renderRow,
}: {
  entry: ListEntry<Item>;
  renderRow: (item: Item) => ReactElement;
}): ReactElement {
  const styles = useStyles();
  if (entry.type === 'header') {
    return (
      <View style={[screenStyles.column, styles.sectionHeader]}>
        <SectionHeader title={entry.section.title} />
      </View>
    );
  }
  return (
    <View style={screenStyles.column}>
      <View
        style={[styles.item, entry.isFirst && styles.firstItem, entry.isLast && styles.lastItem]}
      >
        {/* FlashList ignores a height change of one pixel, so every row has room for a line. */}
        <View style={entry.isFirst && styles.transparent}>
          <ListSeparator />
        </View>
        {renderRow(entry.item)}
      </View>
    </View>
  );
}

interface SectionedListProps<Item> {
  sections: readonly ListSection<Item>[];
  renderRow: (item: Item) => ReactElement;
  header: ReactElement;
  footer?: ReactElement;
}

/** A virtualized list that fills its screen. Each section looks like one card. */
export function SectionedList<Item extends { id: string }>({
  sections,
  renderRow,
  header,
  footer,
}: SectionedListProps<Item>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entries = useMemo(() => flattenSections(sections), [sections]);

  return (
    <ScreenList
      data={entries}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => <ListCell entry={item} renderRow={renderRow} />}
      // When enabled, a row added at the top would scroll the header out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<View style={[screenStyles.column, styles.header]}>{header}</View>}
      ListFooterComponent={
        footer && <View style={[screenStyles.column, styles.footer]}>{footer}</View>
      }
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.xl }}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  header: { gap: SPACING.md },
  footer: { paddingTop: SPACING.xl },
  sectionHeader: { paddingTop: SPACING.sm },
  item: { backgroundColor: palette.surface, overflow: 'hidden' },
  transparent: { opacity: 0 },
  firstItem: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastItem: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
