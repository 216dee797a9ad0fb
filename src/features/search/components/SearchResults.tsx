import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import NotebookTextIcon from 'lucide-react-native/icons/notebook-text';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import SpellCheckIcon from 'lucide-react-native/icons/spell-check';
import { memo, type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TodoList } from '@/components/todo-list/TodoList';
import { SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ListCellContainer } from '@/ui/ListCellContainer';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { screenStyles } from '@/ui/Screen';
import { ScrollBody } from '@/ui/ScrollScreen';
import { Section, SectionHeader } from '@/ui/Section';
import type { NoteSearchResult } from '@/use-cases/search/searchNotes';

import { NoteResultCard } from './NoteResultCard';
import { useNoteSearch } from '../hooks/useNoteSearch';
import { useTodoSearch } from '../hooks/useTodoSearch';

interface SearchResultsProps {
  query: string;
  moduleId: string | null;
  onChangeQuery: (query: string) => void;
  onChangeModule: (moduleId: string | null) => void;
}

function Suggestions({
  queries,
  onSelect,
}: {
  queries: string[];
  onSelect: (query: string) => void;
}): ReactElement {
  return (
    <Section title="Did you mean">
      <ListGroup>
        {queries.map((query) => (
          <ListRow
            key={query}
            icon={SpellCheckIcon}
            title={query}
            onPress={() => onSelect(query)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

function getSectionTitle({ pdfPage }: NoteSearchResult): string {
  return pdfPage ? 'Slides and PDFs' : 'Notes';
}

function renderResult(item: NoteSearchResult, previousItem?: NoteSearchResult): ReactElement {
  const title = getSectionTitle(item);
  const startsSection = !previousItem || getSectionTitle(previousItem) !== title;
  return (
    <View style={[screenStyles.column, styles.result]}>
      {startsSection && <SectionHeader title={title} />}
      <NoteResultCard result={item} />
    </View>
  );
}

export const SearchResults = memo(function SearchResults({
  query,
  moduleId,
  onChangeQuery,
  onChangeModule,
}: SearchResultsProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<NoteSearchResult>>(null);
  const { results, suggestions, hasMoreResults, loadMoreResults } = useNoteSearch(query, moduleId);
  const todos = useTodoSearch(query, moduleId);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [query, moduleId]);
  if (!results || !todos) return null;

  if (results.length === 0 && todos.length === 0) {
    const allModulesAction = { label: 'Search all modules', onPress: () => onChangeModule(null) };
    return (
      <ScrollBody>
        {suggestions.length > 0 && <Suggestions queries={suggestions} onSelect={onChangeQuery} />}
        <EmptyState
          icons={[NotebookTextIcon, SearchXIcon, ListChecksIcon]}
          tone="orange"
          title="Nothing found"
          message="Try fewer words or another spelling."
          action={moduleId === null ? undefined : allModulesAction}
        />
      </ScrollBody>
    );
  }

  const header = (
    <View style={[screenStyles.column, styles.sections]}>
      {suggestions.length > 0 && <Suggestions queries={suggestions} onSelect={onChangeQuery} />}
    </View>
  );
  const footer = (
    <View style={[screenStyles.column, styles.sections]}>
      {hasMoreResults && (
        <Button label="Show more notes" variant="plain" onPress={loadMoreResults} />
      )}
      {todos.length > 0 && (
        <Section title="To-dos">
          <TodoList items={todos} />
        </Section>
      )}
    </View>
  );

  return (
    <FlashList
      CellRendererComponent={ListCellContainer}
      ref={listRef}
      data={results}
      renderItem={({ item, index }) => renderResult(item, results[index - 1])}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.xl }}
    />
  );
});

const styles = StyleSheet.create({
  sections: { gap: SPACING.md },
  result: { paddingBottom: SPACING.md },
});
