import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/layout';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { screenStyles } from './Screen';
import { SearchField } from './SearchField';
import { Text } from './Text';
import { useWindowLayout } from './useWindowLayout';

export interface FindControlsProps {
  label: string;
  findText: string;
  /** For example "2 of 5". */
  statusLabel: string;
  hasMatches: boolean;
  onChangeText: (findText: string) => void;
  onStep: (direction: 1 | -1) => void;
  onDone: () => void;
}

export function FindControls({
  label,
  findText,
  statusLabel,
  hasMatches,
  onChangeText,
  onStep,
  onDone,
}: FindControlsProps): ReactElement {
  // In landscape, two rows and the keyboard would leave no room for the match.
  const { isShort } = useWindowLayout();
  return (
    <View style={[screenStyles.column, isShort ? styles.inlineBar : styles.bar]}>
      <View style={isShort && styles.inlineField}>
        <SearchField
          label={label}
          // A search result opens with its text filled in, and the keyboard would cover the match.
          autoFocus={findText === ''}
          submitBehavior="submit"
          value={findText}
          onChangeText={onChangeText}
          onSubmitEditing={() => onStep(1)}
        />
      </View>
      <View style={[styles.controls, isShort && styles.inlineControls]}>
        <IconButton
          variant="plain"
          icon={ChevronUpIcon}
          accessibilityLabel="Previous match"
          isDisabled={!hasMatches}
          onPress={() => onStep(-1)}
        />
        <IconButton
          variant="plain"
          icon={ChevronDownIcon}
          accessibilityLabel="Next match"
          isDisabled={!hasMatches}
          onPress={() => onStep(1)}
        />
        <Text aria-live="polite" variant="detail" color="secondaryText" style={styles.result}>
          {statusLabel}
        </Text>
        <Button variant="plain" label="Done" onPress={onDone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: SPACING.sm },
  inlineBar: { flexDirection: 'row', alignItems: 'center', paddingTop: SPACING.xs },
  inlineField: { flex: 2 },
  inlineControls: { flex: 3 },
  controls: { flexDirection: 'row', alignItems: 'center' },
  result: { flex: 1, paddingHorizontal: SPACING.sm },
});
