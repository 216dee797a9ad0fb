import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import NotebookTextIcon from 'lucide-react-native/icons/notebook-text';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import SpellCheckIcon from 'lucide-react-native/icons/spell-check';
import { memo, type ReactElement } from 'react';

import { TodoList, useMatchingTodos } from '@/features/todos';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';

import { NoteResultCard } from './NoteResultCard';
import { useNoteSearch } from './useNoteSearch';

interface SearchResultsProps {
  query: string;
  moduleId: string | null;
  onChangeQuery: (query: string) => void;
  onChangeModule: (moduleId: string | null) => void;
}

export const SearchResults = memo(function SearchResults({
  query,
  moduleId,
  onChangeQuery,
  onChangeModule,
}: SearchResultsProps): ReactElement | null {
  const { results, suggestions, hasMoreResults, loadMoreResults } = useNoteSearch(query, moduleId);
  const todos = useMatchingTodos(query, moduleId) ?? [];
  if (!results) return null;

  return (
    <>
      {suggestions.length > 0 && (
        <Section title="Did you mean">
          <ListGroup>
            {suggestions.map((suggestion) => (
              <ListRow
                key={suggestion}
                icon={SpellCheckIcon}
                title={suggestion}
                onPress={() => onChangeQuery(suggestion)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {results.length > 0 && (
        <Section title="Notes">
          {results.map((result) => (
            <NoteResultCard key={`${result.moduleId} ${result.weekId}`} result={result} />
          ))}
          {hasMoreResults && (
            <Button label="Show more notes" variant="plain" onPress={loadMoreResults} />
          )}
        </Section>
      )}
      {todos.length > 0 && (
        <Section title="To-dos">
          <TodoList items={todos} />
        </Section>
      )}
      {results.length === 0 && todos.length === 0 && (
        <EmptyState
          icons={[NotebookTextIcon, SearchXIcon, ListChecksIcon]}
          tone="orange"
          title="Nothing found"
          message="Try fewer words or another spelling."
          action={
            moduleId === null
              ? undefined
              : { label: 'Search all modules', onPress: () => onChangeModule(null) }
          }
        />
      )}
    </>
  );
});
