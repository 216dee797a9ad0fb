import { type ReactElement, useState } from 'react';

import { getCalendarCatalog } from '@/domain/terms/calendarCatalog';
import type { CalendarProfile } from '@/domain/terms/calendarProfile';
import type { Term } from '@/domain/terms/term';
import type { WeekNumbering } from '@/domain/terms/weekNumbering';
import { type SelectionProps } from '@/ui/ChipGroup';
import { FormSheet } from '@/ui/FormSheet';
import { ListGroup } from '@/ui/ListGroup';
import { PickerRow } from '@/ui/PickerRow';
import { SwitchRow } from '@/ui/SwitchRow';

import { NumberingExample } from './NumberingExample';

type Options<Field extends keyof WeekNumbering> = SelectionProps<WeekNumbering[Field]>['options'];

const WEEKDAY_OPTIONS: Options<'firstWeekday'> = [
  { value: 0, label: 'Sunday' },
  { value: 1, label: 'Monday' },
  { value: 2, label: 'Tuesday' },
  { value: 3, label: 'Wednesday' },
  { value: 4, label: 'Thursday' },
  { value: 5, label: 'Friday' },
  { value: 6, label: 'Saturday' },
];

const LABEL_STYLE_OPTIONS: Options<'labelStyle'> = [
  { value: 'cardinal', label: 'Week 3' },
  { value: 'ordinal', label: '3rd week' },
  { value: 'termAndWeek', label: 'Week 1.3' },
  { value: 'iso', label: 'Week of the year' },
];

const BREAK_OPTIONS: Options<'numberedBreaks'> = [
  { value: 'none', label: 'None' },
  { value: 'singleWeek', label: 'One-week only' },
  { value: 'all', label: 'All' },
];

interface NumberingSheetProps {
  terms: readonly Term[];
  profile: CalendarProfile;
  onSave: (profile: CalendarProfile) => void;
  onClose: () => void;
}

export function NumberingSheet({
  terms,
  profile,
  onSave,
  onClose,
}: NumberingSheetProps): ReactElement {
  const [editedProfile, setEditedProfile] = useState(profile);
  const { numbering } = editedProfile;
  const isNumberedByTerm = numbering.labelStyle !== 'iso';
  const clinicalOptions = getCalendarCatalog().clinicalPatterns.map(({ id, name }) => ({
    value: id,
    label: name,
  }));

  function changeNumbering(changes: Partial<WeekNumbering>): void {
    setEditedProfile({ ...editedProfile, numbering: { ...numbering, ...changes } });
  }

  function saveProfile(): void {
    onSave(editedProfile);
    onClose();
  }

  return (
    <FormSheet
      title="Week numbering"
      primaryAction={{ label: 'Save', onPress: saveProfile }}
      hasUnsavedChanges={editedProfile !== profile}
      onClose={onClose}
    >
      <NumberingExample terms={terms} profile={editedProfile} />
      <ListGroup>
        <PickerRow
          title="Weeks start on"
          options={WEEKDAY_OPTIONS}
          selectedValue={numbering.firstWeekday}
          onSelect={(firstWeekday) => changeNumbering({ firstWeekday })}
        />
        <PickerRow
          title="Weeks are called"
          options={LABEL_STYLE_OPTIONS}
          selectedValue={numbering.labelStyle}
          onSelect={(labelStyle) => changeNumbering({ labelStyle })}
        />
        {isNumberedByTerm && (
          <PickerRow
            title="Numbered breaks"
            options={BREAK_OPTIONS}
            selectedValue={numbering.numberedBreaks}
            onSelect={(numberedBreaks) => changeNumbering({ numberedBreaks })}
          />
        )}
      </ListGroup>
      <ListGroup>
        {isNumberedByTerm && (
          <SwitchRow
            title="Keep counting across terms"
            subtitle="Until the academic year ends"
            isOn={numbering.isContinuous}
            onChange={(isContinuous) => changeNumbering({ isContinuous })}
          />
        )}
        <PickerRow
          title="Longer clinical terms"
          options={[{ value: null, label: 'Off' }, ...clinicalOptions]}
          selectedValue={editedProfile.clinicalPatternId}
          onSelect={(clinicalPatternId) =>
            setEditedProfile({ ...editedProfile, clinicalPatternId })
          }
        />
      </ListGroup>
    </FormSheet>
  );
}
