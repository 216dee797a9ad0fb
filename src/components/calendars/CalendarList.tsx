import CalendarIcon from 'lucide-react-native/icons/calendar';
import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import { type ReactElement, useState } from 'react';

import type { CalendarCandidate } from '@/domain/setup/calendarCandidates';
import { formatCount, joinDetails } from '@/domain/text/formatText';
import { toggleItem } from '@/domain/toggleItem';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { OptionRow } from '@/ui/OptionRow';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';

import { SubscriptionSteps } from './SubscriptionSteps';

interface CalendarListProps {
  candidates: readonly CalendarCandidate[];
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
}

function describeCandidate({ calendar, moduleCount, classCount }: CalendarCandidate): string {
  if (!calendar.isSynced) return 'Turn on sync for this calendar in your calendar app';
  if (classCount === 0) return joinDetails([calendar.sourceName, 'No classes']);
  return joinDetails([
    formatCount(moduleCount, 'module'),
    formatCount(classCount, 'class', 'classes'),
  ]);
}

export function CalendarList({
  candidates,
  selectedIds,
  onChange,
}: CalendarListProps): ReactElement {
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const closeHelp = (): void => setIsHelpOpen(false);
  const likelyCandidates = candidates.filter(({ classCount }) => classCount > 0);
  const otherCandidates = candidates.filter(({ classCount }) => classCount === 0);

  function renderRow(candidate: CalendarCandidate): ReactElement {
    const { id, title } = candidate.calendar;
    const hasClasses = candidate.classCount > 0;
    return (
      <OptionRow
        key={id}
        role="checkbox"
        icon={hasClasses ? GraduationCapIcon : CalendarIcon}
        tone={hasClasses ? 'accent' : 'slate'}
        title={title}
        subtitle={describeCandidate(candidate)}
        isChecked={selectedIds.includes(id)}
        onPress={() => onChange(toggleItem(selectedIds, id))}
      />
    );
  }

  return (
    <>
      <ScreenHeader
        title="Pick your timetable"
        description="Tick every calendar that has your classes in it."
      />
      {likelyCandidates.length > 0 && (
        <Section title="Looks like a timetable">
          <ListGroup>{likelyCandidates.map(renderRow)}</ListGroup>
        </Section>
      )}
      {otherCandidates.length > 0 && (
        <Section title={likelyCandidates.length > 0 ? 'Other calendars' : 'Your calendars'}>
          <ListGroup>{otherCandidates.map(renderRow)}</ListGroup>
        </Section>
      )}
      <Button
        label="Can’t see your timetable?"
        variant="plain"
        onPress={() => setIsHelpOpen(true)}
      />
      {isHelpOpen && (
        <Sheet
          title="Add it to your calendar"
          action={{ label: 'Done', onPress: closeHelp }}
          onClose={closeHelp}
        >
          <SubscriptionSteps />
        </Sheet>
      )}
    </>
  );
}
