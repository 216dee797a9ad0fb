import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { screenStyles } from '@/ui/Screen';
import { SearchField } from '@/ui/SearchField';
import { Text } from '@/ui/Text';

import { usePane, usePaneState } from '../../hooks/PaneContext';

export function FindBar(): ReactElement {
  const { store, sendMessage } = usePane();
  const findText = usePaneState((state) => state.findText);
  const { matchCount, activeIndex } = usePaneState((state) => state.findResult);
  const resultLabel = matchCount > 0 ? `${activeIndex + 1} of ${matchCount}` : 'No matches';

  return (
    <View style={[screenStyles.column, styles.bar]}>
      <SearchField
        label="Find in note"
        // A search result opens with its text filled in, and the keyboard would cover the match.
        autoFocus={findText === ''}
        submitBehavior="submit"
        value={findText}
        onChangeText={(text) => store.setState({ findText: text, findOffset: 0 })}
        onSubmitEditing={() => sendMessage({ type: 'findNext' })}
      />
      <View style={styles.controls}>
        <IconButton
          variant="plain"
          icon={ChevronUpIcon}
          accessibilityLabel="Previous match"
          isDisabled={matchCount === 0}
          onPress={() => sendMessage({ type: 'findPrevious' })}
        />
        <IconButton
          variant="plain"
          icon={ChevronDownIcon}
          accessibilityLabel="Next match"
          isDisabled={matchCount === 0}
          onPress={() => sendMessage({ type: 'findNext' })}
        />
        <Text aria-live="polite" variant="detail" color="secondaryText" style={styles.result}>
          {findText && resultLabel}
        </Text>
        <Button
          variant="plain"
          label="Done"
          onPress={() => store.setState({ mode: 'edit', findText: '' })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: SPACING.sm },
  controls: { flexDirection: 'row', alignItems: 'center' },
  result: { flex: 1, paddingHorizontal: SPACING.sm },
});
