import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { DeadlineSheet } from '@/components/todo-editor/DeadlineSheet';
import { findWordCountError, parseWordCountInput } from '@/domain/brief-analysis/briefForm';
import { WORK_KIND_LABELS, WORK_KINDS, type WorkKind, type WorkOutline } from '@/domain/plans/plan';
import { formatCount } from '@/domain/text/formatText';
import { formatFullDeadline } from '@/domain/todos/deadline';
import type { Deadline } from '@/domain/todos/todo';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { Icon } from '@/ui/Icon';
import { ListGroup } from '@/ui/ListGroup';
import { OptionRow } from '@/ui/OptionRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';
import { Touchable } from '@/ui/Touchable';

import { TextPromptSheet } from './TextPromptSheet';

export interface FactChipsProps {
  outline: WorkOutline;
  deadline: Deadline;
  onChangeOutline: (outline: WorkOutline) => void;
  onChangeDeadline: (deadline: Deadline) => void;
}

const FACT_NAMES = ['Kind of work', 'Word count', 'Deadline'] as const;
type FactName = (typeof FACT_NAMES)[number];

/** What the app read from the brief, each one tap from its correction. */
export function FactChips({
  outline,
  deadline,
  onChangeOutline,
  onChangeDeadline,
}: FactChipsProps): ReactElement {
  const styles = useStyles();
  const [editedFact, setEditedFact] = useState<FactName | null>(null);
  const closeSheet = (): void => setEditedFact(null);
  const values: Record<FactName, string> = {
    'Kind of work': WORK_KIND_LABELS[outline.workKind],
    'Word count': outline.wordCount ? formatCount(outline.wordCount, 'word') : 'No word count',
    Deadline: formatFullDeadline(deadline, useNow(), useDateFormatter()) ?? 'No deadline',
  };

  function selectWorkKind(workKind: WorkKind): void {
    onChangeOutline({ ...outline, workKind });
    closeSheet();
  }

  return (
    <View style={styles.column}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {FACT_NAMES.map((name) => (
          <Touchable
            key={name}
            accessibilityLabel={`${name}: ${values[name]}`}
            style={styles.target}
            onPress={() => setEditedFact(name)}
          >
            <View style={styles.chip}>
              <Text variant="caption" weight={600}>
                {values[name]}
              </Text>
              {name === 'Kind of work' && <Icon icon={ChevronDownIcon} color="text" size={14} />}
            </View>
          </Touchable>
        ))}
      </ScrollView>
      {editedFact === 'Kind of work' && (
        <Sheet title={editedFact} onClose={closeSheet}>
          <ListGroup>
            {WORK_KINDS.map((workKind) => (
              <OptionRow
                key={workKind}
                role="radio"
                title={WORK_KIND_LABELS[workKind]}
                isChecked={workKind === outline.workKind}
                onPress={() => selectWorkKind(workKind)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
      {editedFact === 'Word count' && (
        <TextPromptSheet
          title={editedFact}
          label="Words in total"
          placeholder="No word count"
          inputMode="numeric"
          initialText={String(outline.wordCount ?? '')}
          findError={findWordCountError}
          onSave={(text) => onChangeOutline({ ...outline, wordCount: parseWordCountInput(text) })}
          onClose={closeSheet}
        />
      )}
      {editedFact === 'Deadline' && (
        <DeadlineSheet
          initialDeadline={deadline}
          moduleId={null}
          onSubmit={onChangeDeadline}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingVertical: SPACING.xs,
  },
  chips: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: palette.controlBackground,
  },
}));
