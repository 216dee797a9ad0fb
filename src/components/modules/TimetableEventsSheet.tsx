import { type ReactElement, useState } from 'react';

import { buildMatchPattern, matchesEveryTerm } from '@/domain/search/matchPattern';
import { parseSearchTerms } from '@/domain/search/searchTerms';
import type { LinkedEventGroup } from '@/domain/setup/eventChoice';
import { Footnote } from '@/ui/Footnote';
import { SearchField } from '@/ui/SearchField';
import { Sheet } from '@/ui/Sheet';

import { type EventGroupEditor, EventGroupList } from './EventGroupList';

const SECTION_LABELS = ['Changed by you', 'In no module', 'In your modules'] as const;

interface TimetableEventsSheetProps {
  editor: EventGroupEditor;
  onClose: () => void;
}

/** Every group of events, including those that belong to no module. */
export function TimetableEventsSheet({ editor, onClose }: TimetableEventsSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const matchPattern = buildMatchPattern(parseSearchTerms(query));
  const groups = editor.groups.filter(({ label, module }) =>
    matchesEveryTerm(`${label} ${module?.title ?? ''}`, matchPattern),
  );

  function getSectionLabel(group: LinkedEventGroup): (typeof SECTION_LABELS)[number] {
    if (group.isCorrected) return 'Changed by you';
    const hasModule = editor.modules.some(({ id }) => id === group.moduleId);
    return hasModule ? 'In your modules' : 'In no module';
  }

  return (
    <Sheet title="Timetable events" onClose={onClose}>
      <SearchField label="Find an event" value={query} onChangeText={setQuery} />
      <Footnote>
        {groups.length > 0
          ? 'Tap anything that was read wrongly. Your choice holds when the timetable updates.'
          : 'No event matches. Try another word from its title.'}
      </Footnote>
      {SECTION_LABELS.map((label) => (
        <EventGroupList
          key={label}
          label={label}
          groups={groups.filter((group) => getSectionLabel(group) === label)}
          editor={editor}
        />
      ))}
    </Sheet>
  );
}
