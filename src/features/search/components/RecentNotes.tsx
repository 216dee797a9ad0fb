import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import NotebookTextIcon from 'lucide-react-native/icons/notebook-text';
import SearchIcon from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { recentNotesQuery } from '@/database/notes';
import { formatNotePreview } from '@/domain/notes/formatNoteSummary';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { SPACING } from '@/theme/layout';
import { EmptyState } from '@/ui/EmptyState';
import { Grid } from '@/ui/Grid';
import { Section } from '@/ui/Section';

import { NoteResultCard } from './NoteResultCard';

const RECENT_NOTE_COUNT = 6;

export function RecentNotes({ moduleId }: { moduleId: string | null }): ReactElement | null {
  const notes = useDatabaseQuery(
    recentNotesQuery,
    { moduleId, limit: RECENT_NOTE_COUNT },
    { shouldKeepPreviousData: true },
  );
  if (!notes) return null;

  if (notes.length === 0) {
    return (
      <EmptyState
        icons={[NotebookTextIcon, SearchIcon, ListChecksIcon]}
        title="Search every week"
        message="The first few letters of a word are enough."
      />
    );
  }
  return (
    <Section title="Recent notes">
      <Grid columnCount={1} gap={SPACING.md}>
        {notes.map((note) => (
          <NoteResultCard
            key={note.id}
            result={{ ...note, snippet: [{ text: formatNotePreview(note), isMatch: false }] }}
          />
        ))}
      </Grid>
    </Section>
  );
}
