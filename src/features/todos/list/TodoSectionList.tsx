import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TodoListItem } from '@/domain/todos/todoListItem';
import type { ToneName } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { ListSeparator } from '@/ui/ListGroup';
import { screenStyles } from '@/ui/Screen';
import { SectionHeader } from '@/ui/Section';

import { TodoRow, type TodoRowActions } from './TodoRow';
import { useTodoRowActions } from './useTodoRowActions';

export interface TodoSection {
  id: string;
  title: string;
  titleColor?: ToneName;
  items: readonly TodoListItem[];
}

type ListEntry =
  | { type: 'header'; key: string; section: TodoSection }
  | { type: 'item'; key: string; item: TodoListItem; isFirst: boolean; isLast: boolean };

function flattenSections(sections: readonly TodoSection[]): ListEntry[] {
  return sections.flatMap((section): ListEntry[] => [
    { type: 'header', key: section.id, section },
    ...section.items.map((item, index): ListEntry => ({
      type: 'item',
      key: item.id,
      item,
      isFirst: index === 0,
      isLast: index === section.items.length - 1,
    })),
  ]);
}

function ListCell({ entry, actions }: { entry: ListEntry; actions: TodoRowActions }): ReactElement {
  const styles = useStyles();
  if (entry.type === 'header') {
    return (
      <View style={[screenStyles.column, styles.sectionHeader]}>
        <SectionHeader title={entry.section.title} titleColor={entry.section.titleColor} />
      </View>
    );
  }
  return (
    <View style={screenStyles.column}>
      <View
        style={[styles.item, entry.isFirst && styles.firstItem, entry.isLast && styles.lastItem]}
      >
        {!entry.isFirst && <ListSeparator />}
        <TodoRow item={entry.item} actions={actions} />
      </View>
    </View>
  );
}

interface TodoSectionListProps {
  sections: readonly TodoSection[];
  header: ReactElement;
  footer?: ReactElement;
}

/** A virtualized list that fills its screen. Each section looks like one card. */
export function TodoSectionList({ sections, header, footer }: TodoSectionListProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { actions, sheets } = useTodoRowActions();
  const entries = useMemo(() => flattenSections(sections), [sections]);

  return (
    <>
      <FlashList
        data={entries}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item }) => <ListCell entry={item} actions={actions} />}
        // When enabled, a row added at the top would scroll the header out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<View style={[screenStyles.column, styles.header]}>{header}</View>}
        ListFooterComponent={
          footer && <View style={[screenStyles.column, styles.footer]}>{footer}</View>
        }
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.xl }}
      />
      {sheets}
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  header: { gap: SPACING.md },
  footer: { paddingTop: SPACING.xl },
  sectionHeader: { paddingTop: SPACING.sm },
  item: { backgroundColor: palette.surface, overflow: 'hidden' },
  firstItem: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastItem: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
