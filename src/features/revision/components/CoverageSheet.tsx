import BookOpenIcon from 'lucide-react-native/icons/book-open';
import { type ReactElement, useState } from 'react';

import { WeekPickerSheet } from '@/components/weeks/WeekPickerSheet';
import { formatWeekTitle } from '@/domain/calendar/week';
import type { Exam } from '@/domain/exams/exam';
import { type ExamCoverage, findWeekBounds, validateCoverage } from '@/domain/revision/coverage';
import { toggleItem } from '@/domain/toggleItem';
import { useCurrentWeek, useModules, useWeeks } from '@/hooks/CoreDataProvider';
import { useAction } from '@/hooks/useAction';
import { FormSheet } from '@/ui/FormSheet';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { OptionRow } from '@/ui/OptionRow';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { saveExamCoverage } from '@/use-cases/revision/editRevision';

const ALL_WEEKS = { firstWeekId: null, lastWeekId: null };
const BOUND_TITLES = { firstWeekId: 'First week', lastWeekId: 'Last week' };

interface CoverageSheetProps {
  exam: Exam;
  savedCoverage: ExamCoverage;
  onClose: () => void;
}

export function CoverageSheet({ exam, savedCoverage, onClose }: CoverageSheetProps): ReactElement {
  const weeks = useWeeks();
  const currentWeek = useCurrentWeek();
  const otherModules = useModules().filter(({ id }) => id !== exam.module.id);
  const saveAction = useAction(saveExamCoverage, { onSuccess: onClose });
  const [coverage, setCoverage] = useState(savedCoverage);
  const [editedBound, setEditedBound] = useState<keyof typeof BOUND_TITLES | null>(null);

  const { firstWeek, lastWeek } = findWeekBounds(weeks, coverage);
  const errorMessage = validateCoverage(weeks, coverage);
  const resetAction = { label: 'Use all weeks', onPress: () => changeCoverage(ALL_WEEKS) };

  function changeCoverage(changes: Partial<ExamCoverage>): void {
    setCoverage({ ...coverage, ...changes });
    setEditedBound(null);
  }

  function submitForm(): void {
    if (!errorMessage) saveAction.run(exam.id, coverage);
  }

  return (
    <>
      <FormSheet
        title="What it covers"
        primaryAction={{ label: 'Save', onPress: submitForm }}
        hasUnsavedChanges={coverage !== savedCoverage}
        onClose={onClose}
      >
        <Section title="Weeks" action={(firstWeek ?? lastWeek) && resetAction}>
          <ListGroup>
            <ListRow
              title={BOUND_TITLES.firstWeekId}
              value={firstWeek ? formatWeekTitle(firstWeek) : 'From the start'}
              onPress={() => setEditedBound('firstWeekId')}
            />
            <ListRow
              title={BOUND_TITLES.lastWeekId}
              value={lastWeek ? formatWeekTitle(lastWeek) : 'Up to now'}
              onPress={() => setEditedBound('lastWeekId')}
            />
          </ListGroup>
          {errorMessage !== null && (
            <Text role="alert" variant="caption" color="danger">
              {errorMessage}
            </Text>
          )}
        </Section>
        {otherModules.length > 0 && (
          <Section title={`As well as ${exam.module.title}`}>
            <ListGroup>
              {otherModules.map(({ id, title, color }) => (
                <OptionRow
                  key={id}
                  role="checkbox"
                  icon={BookOpenIcon}
                  tone={color}
                  title={title}
                  isChecked={coverage.extraModuleIds.includes(id)}
                  onPress={() =>
                    changeCoverage({ extraModuleIds: toggleItem(coverage.extraModuleIds, id) })
                  }
                />
              ))}
            </ListGroup>
          </Section>
        )}
      </FormSheet>
      {editedBound && currentWeek && (
        <WeekPickerSheet
          title={BOUND_TITLES[editedBound]}
          selectedWeekId={coverage[editedBound] ?? currentWeek.id}
          onSelect={({ id }) => changeCoverage({ [editedBound]: id })}
          onClose={() => setEditedBound(null)}
        />
      )}
    </>
  );
}
