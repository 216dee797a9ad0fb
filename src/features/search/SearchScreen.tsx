import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import NotebookTextIcon from 'lucide-react-native/icons/notebook-text';
import SearchIcon from 'lucide-react-native/icons/search';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getModuleShortName } from '@/domain/modules/module';
import { useModules } from '@/features/app-data';
import { SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { ChipGroup } from '@/ui/ChipGroup';
import { EmptyState } from '@/ui/EmptyState';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { screenStyles } from '@/ui/Screen';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { SearchField } from '@/ui/SearchField';

import { SearchResults } from './SearchResults';

export function SearchScreen(): ReactElement {
  const modules = useModules();
  const { goBack } = useAppNavigation();
  const [text, setText] = useState('');
  const [moduleId, setModuleId] = useState<string | null>(null);
  // Rendering the results must not delay the next keystroke.
  const query = useDeferredValue(text.trim());

  const searchBar = (
    <View style={[screenStyles.column, styles.searchBar]}>
      <View style={styles.fieldRow}>
        <SearchField
          label="Search notes and to-dos"
          value={text}
          onChangeText={setText}
          autoFocus
          style={styles.field}
        />
        <Button label="Cancel" variant="plain" onPress={goBack} />
      </View>
      <ChipGroup
        isScrollable
        accessibilityLabel="Module"
        options={[
          { value: null, label: 'All' },
          ...modules.map((module) => ({ value: module.id, label: getModuleShortName(module) })),
        ]}
        selectedValue={moduleId}
        onSelect={setModuleId}
      />
    </View>
  );

  return (
    <ScrollScreen topBar={searchBar}>
      {query === '' ? (
        <EmptyState
          icons={[NotebookTextIcon, SearchIcon, ListChecksIcon]}
          title="Search every week"
          message="The first few letters of a word are enough."
        />
      ) : (
        <SearchResults
          query={query}
          moduleId={moduleId}
          onChangeQuery={setText}
          onChangeModule={setModuleId}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  searchBar: { gap: SPACING.sm, paddingTop: SPACING.sm },
  fieldRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  field: { flex: 1 },
});
