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
  return (
    <View style={[screenStyles.column, styles.bar]}>
      <SearchField
        label={label}
        // A search result opens with its text filled in, and the keyboard would cover the match.
        autoFocus={findText === ''}
        submitBehavior="submit"
        value={findText}
        onChangeText={onChangeText}
        onSubmitEditing={() => onStep(1)}
      />
      <View style={styles.controls}>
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
  controls: { flexDirection: 'row', alignItems: 'center' },
  result: { flex: 1, paddingHorizontal: SPACING.sm },
});
