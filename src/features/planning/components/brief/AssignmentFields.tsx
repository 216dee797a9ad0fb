import BookOpenIcon from 'lucide-react-native/icons/book-open';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { addCalendarDays, parseCalendarDate, toCalendarDate } from '@/domain/calendar/calendarDate';
import { MAX_TODO_TITLE_LENGTH } from '@/domain/todos/todo';
import { useModules } from '@/hooks/CoreDataProvider';
import { SPACING } from '@/theme/layout';
import { Banner } from '@/ui/Banner';
import { DateTimeRow } from '@/ui/DateTimeRow';
import { Footnote } from '@/ui/Footnote';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { ModulePickerSheet } from '@/ui/ModulePickerSheet';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { useDateFormatter, useToday } from '@/ui/TimeProvider';

import type { BriefFormState } from '../../hooks/useBriefForm';

/** Where the date picker starts when nothing suggests a date. */
const INITIAL_DUE_DAY_OFFSET = 14;

export function AssignmentFields({ form }: { form: BriefFormState }): ReactElement {
  const { details, briefDueDate, detailErrors, updateDetails } = form;
  const modules = useModules();
  const today = useToday();
  const { formatLongDate } = useDateFormatter();
  const [isPickingModule, setIsPickingModule] = useState(false);
  const module = modules.find(({ id }) => id === details.moduleId);

  function selectModule(moduleId: string | null): void {
    updateDetails({ moduleId });
    setIsPickingModule(false);
  }

  return (
    <>
      <TextField
        label="Assignment name"
        placeholder="Taken from the brief"
        value={details.title}
        maxLength={MAX_TODO_TITLE_LENGTH}
        errorMessage={detailErrors.title}
        onChangeText={(title) => updateDetails({ title })}
      />
      <ListGroup>
        {modules.length > 0 && (
          <ListRow
            icon={BookOpenIcon}
            tone={module?.color ?? 'slate'}
            title="Module"
            value={module?.title ?? 'None'}
            onPress={() => setIsPickingModule(true)}
          />
        )}
        {details.dueDate === null ? (
          <ListRow
            icon={CalendarIcon}
            tone={detailErrors.dueDate ? 'danger' : 'accent'}
            title="Due"
            value="Add a date"
            onPress={() =>
              updateDetails({ dueDate: addCalendarDays(today, INITIAL_DUE_DAY_OFFSET) })
            }
          />
        ) : (
          <DateTimeRow
            mode="date"
            icon={CalendarIcon}
            title="Due"
            value={parseCalendarDate(details.dueDate)}
            onChange={(date) => updateDetails({ dueDate: toCalendarDate(date) })}
          />
        )}
      </ListGroup>
      {Boolean(detailErrors.dueDate) && (
        <Text role="alert" variant="caption" color="danger" style={styles.error}>
          {detailErrors.dueDate}
        </Text>
      )}
      {briefDueDate !== null && briefDueDate === details.dueDate && (
        <Footnote>This date is from the brief. Check that it’s right.</Footnote>
      )}
      {briefDueDate !== null && briefDueDate !== details.dueDate && (
        <Banner
          icon={CalendarIcon}
          title={`The brief says ${formatLongDate(parseCalendarDate(briefDueDate))}`}
          action={{
            label: 'Use this date',
            onPress: () => updateDetails({ dueDate: briefDueDate }),
          }}
        />
      )}
      {isPickingModule && (
        <ModulePickerSheet
          modules={modules}
          selectedModuleId={details.moduleId}
          action={module && { label: 'No module', onPress: () => selectModule(null) }}
          onSelect={({ id }) => selectModule(id)}
          onClose={() => setIsPickingModule(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { marginTop: -SPACING.sm, paddingHorizontal: SPACING.xs },
});
