import { type ReactElement, useState } from 'react';

import { NumberInput, NumberRow } from '@/components/grades/NumberRow';
import { parseCredits } from '@/domain/grades/gradeInput';
import type { CreditedModule } from '@/domain/grades/yearResult';
import { useAction } from '@/hooks/useAction';
import { Footnote } from '@/ui/Footnote';
import { FormSheet } from '@/ui/FormSheet';
import { ListGroup } from '@/ui/ListGroup';
import { saveCredits } from '@/use-cases/grades/editGrades';

interface CreditsSheetProps {
  modules: readonly CreditedModule[];
  onClose: () => void;
}

export function CreditsSheet({ modules, onClose }: CreditsSheetProps): ReactElement {
  const [editedTextsById, setEditedTextsById] = useState<Record<string, string>>({});
  const saveAction = useAction(saveCredits, { onSuccess: onClose });
  const fields = modules.map(({ id, title, credits }) => {
    const text = editedTextsById[id] ?? String(credits ?? '');
    return { id, title, text, ...parseCredits(text) };
  });

  return (
    <FormSheet
      title="Credits"
      primaryAction={{
        label: 'Save',
        isDisabled: fields.some(({ errorMessage }) => errorMessage !== undefined),
        onPress: () =>
          saveAction.run(fields.map(({ id, value }) => ({ id, credits: value ?? null }))),
      }}
      hasUnsavedChanges={Object.keys(editedTextsById).length > 0}
      onClose={onClose}
    >
      <ListGroup>
        {fields.map(({ id, title, text, errorMessage }) => (
          <NumberRow key={id} title={title} errorMessage={errorMessage}>
            <NumberInput
              accessibilityLabel={`Credits for ${title}`}
              autoFocus={modules.length === 1}
              value={text}
              onChangeText={(nextText) =>
                setEditedTextsById({ ...editedTextsById, [id]: nextText })
              }
            />
          </NumberRow>
        ))}
      </ListGroup>
      <Footnote>More credits count for more in your year. Enter 0 to leave a module out.</Footnote>
    </FormSheet>
  );
}
