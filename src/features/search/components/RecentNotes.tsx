import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import NotebookTextIcon from 'lucide-react-native/icons/notebook-text';
import SearchIcon from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { recentNotesQuery } from '@/database/notes';
import { formatNotePreview } from '@/domain/notes/formatNoteSummary';
import type { NoteSummary } from '@/domain/notes/note';
import { MAX_SNIPPET_LENGTH, type SnippetPart } from '@/domain/search/snippet';
import { truncateText } from '@/domain/text/truncateText';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { SPACING } from '@/theme/layout';
import { EmptyState } from '@/ui/EmptyState';
import { Grid } from '@/ui/Grid';
import { Section } from '@/ui/Section';

import { NoteResultCard } from './NoteResultCard';

const RECENT_NOTE_COUNT = 6;

function getPreviewSnippet(note: NoteSummary): SnippetPart[] {
  return [{ text: truncateText(formatNotePreview(note), MAX_SNIPPET_LENGTH), isMatch: false }];
}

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
          <NoteResultCard key={note.id} result={{ ...note, snippet: getPreviewSnippet(note) }} />
        ))}
      </Grid>
    </Section>
  );
}
