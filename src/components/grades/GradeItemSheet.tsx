import { type ReactElement, useState } from 'react';

import {
  createGradeItemForm,
  parseGradeItemForm,
  type ScoreText,
} from '@/domain/grades/gradeInput';
import type { EditableGradeItem } from '@/domain/grades/gradeItem';
import { MAX_TODO_TITLE_LENGTH } from '@/domain/todos/todo';
import { FormSheet } from '@/ui/FormSheet';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { TextInputRow } from '@/ui/TextInputRow';

import { NumberInput, NumberRow } from './NumberRow';
import { ScoreRow } from './ScoreRow';
import { useDeleteGradeItem } from './useDeleteGradeItem';
import { useSaveGradeItem } from './useSaveGradeItem';

interface GradeItemSheetProps {
  item: EditableGradeItem;
  /** Limits a series' fields to the grade of this occurrence. */
  occurrenceId?: string | null;
  onClose: () => void;
}

export function GradeItemSheet({ item, occurrenceId, onClose }: GradeItemSheetProps): ReactElement {
  const { id: itemId, isLinked } = item;
  const [initialForm] = useState(() => createGradeItemForm(item, occurrenceId));
  const [form, setForm] = useState(initialForm);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const hasWeight = initialForm.weightText !== '';
  const parsedForm = parseGradeItemForm(form);
  const visibleResults = hasSubmitted ? parsedForm : null;

  const deleteItem = useDeleteGradeItem();
  const saveAction = useSaveGradeItem(onClose);

  function submitForm(): void {
    setHasSubmitted(true);
    if (parsedForm.input) saveAction.run(item, parsedForm.input);
  }

  function changePart(partIndex: number, changes: Partial<ScoreText>): void {
    const parts = form.parts.map((part, index) =>
      index === partIndex ? { ...part, ...changes } : part,
    );
    setForm({ ...form, parts });
  }

  return (
    <FormSheet
      title={item.title || 'New assessment'}
      primaryAction={{ label: 'Save', isLoading: saveAction.isPending, onPress: submitForm }}
      hasUnsavedChanges={form !== initialForm}
      onClose={onClose}
    >
      <ListGroup>
        {!isLinked && (
          <TextInputRow
            title="Name"
            placeholder="Presentation, Lab test…"
            autoFocus={itemId === undefined}
            maxLength={MAX_TODO_TITLE_LENGTH}
            value={form.title}
            errorMessage={visibleResults?.title.errorMessage}
            onChangeText={(title) => setForm({ ...form, title })}
          />
        )}
        <NumberRow
          title="Weight"
          subtitle={
            item.parts.length > 1
              ? `Shared equally by all ${item.parts.length}`
              : 'Its share of the module'
          }
          errorMessage={visibleResults?.weight.errorMessage}
        >
          <NumberInput
            accessibilityLabel="Weight in per cent"
            suffix="%"
            autoFocus={!hasWeight && isLinked}
            value={form.weightText}
            onChangeText={(weightText) => setForm({ ...form, weightText })}
          />
        </NumberRow>
        {form.parts.map((part, index) => (
          <ScoreRow
            key={String(part.occurrenceId)}
            part={part}
            errorMessage={visibleResults?.scores[index]?.errorMessage}
            shouldFocus={hasWeight && form.parts.length === 1 && part.score === null}
            onChange={(changes) => changePart(index, changes)}
          />
        ))}
        {itemId !== undefined && (
          <ListRow
            title="Delete from Marks"
            titleColor="danger"
            hasChevron={false}
            onPress={() => {
              onClose();
              deleteItem(itemId);
            }}
          />
        )}
      </ListGroup>
    </FormSheet>
  );
}
