import { type ReactElement, useState } from 'react';

import type { CalendarProfile } from '@/domain/terms/calendarProfile';
import { areTermsEqual, suggestNextTerm, validateTerm } from '@/domain/terms/editTerms';
import type { TermClass } from '@/domain/terms/observeTermDates';
import type { Term } from '@/domain/terms/term';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { FormSheet } from '@/ui/FormSheet';
import { TextField } from '@/ui/TextField';
import { useToday } from '@/ui/TimeProvider';

import { OutsideClassesBanner } from './OutsideClassesBanner';
import { TermDatesFields } from './TermDatesFields';

interface TermSheetProps {
  /** `'new'` starts from the system's next term. */
  term: Term | 'new';
  terms: readonly Term[];
  classes: readonly TermClass[];
  profile: CalendarProfile;
  onSave: (term: Term) => void;
  onDelete: (term: Term) => void;
  onClose: () => void;
}

export function TermSheet({
  term,
  terms,
  classes,
  profile,
  onSave,
  onDelete,
  onClose,
}: TermSheetProps): ReactElement {
  const today = useToday();
  const { idGenerator } = useServices();
  const [initialTerm] = useState(() =>
    term === 'new'
      ? { ...suggestNextTerm(terms, profile, today), id: idGenerator.createId() }
      : term,
  );
  const [editedTerm, setEditedTerm] = useState(initialTerm);
  const otherTerms = terms.filter(({ id }) => id !== editedTerm.id);
  const errors = validateTerm(editedTerm, terms, today);

  function submitForm(): void {
    if (Object.keys(errors).length === 0) onSave(editedTerm);
  }

  return (
    <FormSheet
      title={term === 'new' ? 'New term' : 'Edit term'}
      primaryAction={{ label: 'Save', onPress: submitForm }}
      hasUnsavedChanges={!areTermsEqual(editedTerm, initialTerm)}
      onClose={onClose}
    >
      <TextField
        label="Term name"
        value={editedTerm.name}
        errorMessage={errors.name}
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={(name) => setEditedTerm({ ...editedTerm, name })}
      />
      <TermDatesFields
        term={editedTerm}
        earlierTerms={otherTerms.filter(({ startDate }) => startDate < editedTerm.startDate)}
        profile={profile}
        errors={errors}
        onChange={setEditedTerm}
      >
        <OutsideClassesBanner
          term={editedTerm}
          otherTerms={otherTerms}
          classes={classes}
          profile={profile}
          onChange={setEditedTerm}
        />
      </TermDatesFields>
      {term !== 'new' && terms.length > 1 && (
        <Button label="Delete term" variant="plain" tone="danger" onPress={() => onDelete(term)} />
      )}
    </FormSheet>
  );
}
