import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { findDueDateError } from '@/domain/brief-analysis/briefForm';
import type { BriefLine } from '@/domain/brief-analysis/parsing/briefLines';
import {
  createLinePart,
  findPartLine,
  togglePart,
} from '@/domain/brief-analysis/parts/describePart';
import { type BriefRow, isLongBrief } from '@/domain/brief-analysis/parts/listBriefRows';
import type { BriefPart } from '@/domain/plans/plan';
import { formatCount } from '@/domain/text/formatText';
import { RADIUS, SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { DisclosureRow } from '@/ui/DisclosureRow';
import { IconButton } from '@/ui/IconButton';
import { Screen, screenStyles } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScreenList } from '@/ui/ScreenList';
import { Text } from '@/ui/Text';
import { useToday } from '@/ui/TimeProvider';
import { TopBar } from '@/ui/TopBar';
import { useWindowLayout } from '@/ui/useWindowLayout';

import { FactChips, type FactChipsProps } from './FactChips';
import { PartRow } from './PartRow';
import { TypePartButton } from './TypePartButton';
import { useBriefRows } from '../../hooks/useBriefRows';

interface PartsEditorProps extends FactChipsProps {
  lines: readonly BriefLine[];
  submitLabel: string;
  /** Shown under the title. */
  description?: string;
  isSubmitting: boolean;
  onSubmit: () => void;
  onBack?: () => void;
}

/** "What are the parts?": the whole brief, in which one tap selects or deselects any line. */
export function PartsEditor({
  lines,
  submitLabel,
  description,
  isSubmitting,
  onSubmit,
  onBack,
  ...facts
}: PartsEditorProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useWindowLayout();
  const { outline, deadline, onChangeOutline } = facts;
  const dueDateError = findDueDateError(deadline.dueDate, useToday());
  const selectedIndexes = new Set(
    outline.parts.flatMap((part) => findPartLine(lines, part)?.index ?? []),
  );
  const { rows, listRef, toggleSection, scrollToTop, scrollToTask, scrollToPart } = useBriefRows(
    lines,
    selectedIndexes,
  );

  // A deselected typed part stays listed, so its text is not lost.
  const [typedParts, setTypedParts] = useState(() =>
    outline.parts.filter((part) => !findPartLine(lines, part)),
  );

  function handleToggle(part: BriefPart): void {
    onChangeOutline({ ...outline, parts: togglePart(outline.parts, part) });
  }

  function addTypedPart(part: BriefPart): void {
    setTypedParts([...typedParts, part]);
    handleToggle(part);
    scrollToTop();
  }

  function renderRow(row: BriefRow): ReactElement {
    if (row.kind !== 'policy') {
      return (
        <PartRow
          line={row}
          isSelected={selectedIndexes.has(row.index)}
          onToggle={() => handleToggle(createLinePart(row))}
        />
      );
    }
    return (
      <View style={styles.policyRow}>
        <DisclosureRow
          title={row.title}
          summary=""
          value={formatCount(row.lineCount, 'line')}
          isExpanded={row.isExpanded}
          onPress={() => toggleSection(row.index)}
        />
      </View>
    );
  }

  const footer = (
    <>
      {dueDateError !== null && (
        <Text role="alert" variant="caption" color="danger" style={styles.error}>
          {dueDateError}
        </Text>
      )}
      <View style={styles.buttons}>
        <TypePartButton onAdd={addTypedPart} />
        <Button
          isGuarded
          label={submitLabel}
          isDisabled={dueDateError !== null}
          isLoading={isSubmitting}
          style={styles.submitButton}
          onPress={onSubmit}
        />
      </View>
    </>
  );

  return (
    <Screen
      compactTitle={isLargeText ? 'Parts' : 'Tap the parts'}
      hasFooterBorder
      surface="surface"
      footer={footer}
    >
      <TopBar onBack={onBack}>
        {isLongBrief(lines) && selectedIndexes.size > 0 && (
          <>
            <IconButton
              icon={ChevronUpIcon}
              accessibilityLabel="Previous part"
              onPress={() => scrollToPart(-1)}
            />
            <IconButton
              icon={ChevronDownIcon}
              accessibilityLabel="Next part"
              onPress={() => scrollToPart(1)}
            />
          </>
        )}
      </TopBar>
      <FactChips {...facts} />
      <ScreenList
        ref={listRef}
        data={rows}
        keyExtractor={({ kind, index }) => `${kind} ${index}`}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <View style={screenStyles.column}>{renderRow(item)}</View>}
        // When enabled, a typed part would scroll the title out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={screenStyles.column}>
            <View style={styles.header}>
              <ScreenHeader
                overline="Tap a line to add or remove it"
                title="What are the parts?"
                description={description}
              />
            </View>
            {typedParts.map((part, index) => (
              <PartRow
                key={index}
                line={part}
                isSelected={outline.parts.includes(part)}
                onToggle={() => handleToggle(part)}
              />
            ))}
          </View>
        }
        contentContainerStyle={styles.list}
        onLoad={isLongBrief(lines) ? scrollToTask : undefined}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles((palette) => ({
  list: { paddingBottom: SPACING.xl },
  header: { marginBottom: SPACING.sm },
  policyRow: {
    marginTop: SPACING.sm,
    borderRadius: RADIUS.field,
    backgroundColor: palette.background,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  submitButton: { flexGrow: 1 },
  error: { textAlign: 'center' },
}));
