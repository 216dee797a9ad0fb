import { type ReactElement, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { Screen, screenStyles } from '@/ui/Screen';
import { ScrollBody } from '@/ui/ScrollScreen';
import { SearchField } from '@/ui/SearchField';

import { ModuleFilter } from './components/ModuleFilter';
import { RecentNotes } from './components/RecentNotes';
import { SearchResults } from './components/SearchResults';

export function SearchScreen(): ReactElement {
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
      <ModuleFilter moduleId={moduleId} onChange={setModuleId} />
    </View>
  );

  return (
    <Screen>
      {searchBar}
      {query === '' ? (
        <ScrollBody>
          <RecentNotes moduleId={moduleId} />
        </ScrollBody>
      ) : (
        <SearchResults
          query={query}
          moduleId={moduleId}
          onChangeQuery={setText}
          onChangeModule={setModuleId}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBar: { gap: SPACING.sm, paddingTop: SPACING.sm },
  fieldRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  field: { flex: 1 },
});
