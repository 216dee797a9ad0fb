import BookOpenIcon from 'lucide-react-native/icons/book-open';
import HighlighterIcon from 'lucide-react-native/icons/highlighter';
import NotebookPenIcon from 'lucide-react-native/icons/notebook-pen';
import TableOfContentsIcon from 'lucide-react-native/icons/table-of-contents';
import { type ReactElement, useState } from 'react';

import { PreviewPage } from '@/components/notes/PreviewPage';
import {
  encodePreviewMessage,
  type NoteListEntry,
  type NoteListTarget,
} from '@/domain/bridge/previewMessages';
import { formatWeekTitle } from '@/domain/calendar/week';
import type { Module } from '@/domain/modules/module';
import { useModules, useWeeks } from '@/hooks/CoreDataProvider';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useNoteAppearance } from '@/hooks/useNoteAppearance';
import { useNoteNavigation } from '@/hooks/useNoteNavigation';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import type { ScreenProps } from '@/ui/navigation/routes';
import { Screen } from '@/ui/Screen';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { TopBar } from '@/ui/TopBar';
import { moduleOutlineQuery } from '@/use-cases/modules/moduleOutline';

import { ModuleOutlineSheet, type ReaderNote } from './components/ModuleOutlineSheet';

function toListEntry({
  id,
  weekTitle,
  wordCount,
  hasDrawing,
  updatedAt,
}: ReaderNote): NoteListEntry {
  return { noteId: id, weekTitle, wordCount, hasDrawing, updatedAt: updatedAt.getTime() };
}

function ModuleReader({ module, notes }: { module: Module; notes: ReaderNote[] }): ReactElement {
  const appearance = useNoteAppearance();
  const { openNote } = useNoteNavigation();
  const [isOutlineOpen, setIsOutlineOpen] = useState(false);
  const [target, setTarget] = useState<NoteListTarget>();
  const [visibleNoteId, setVisibleNoteId] = useState(notes[0]?.id);
  const content = { entries: notes.map(toListEntry), color: module.color, appearance };

  function openNoteById(noteId: string): void {
    const note = notes.find(({ id }) => id === noteId);
    if (note) openNote(note);
  }

  function selectTarget(selectedTarget: NoteListTarget): void {
    setIsOutlineOpen(false);
    setTarget(selectedTarget);
  }

  return (
    <Screen surface="surface">
      <TopBar title={module.title}>
        <IconButton
          icon={TableOfContentsIcon}
          accessibilityLabel="Outline"
          onPress={() => setIsOutlineOpen(true)}
        />
      </TopBar>
      <PreviewPage
        showMessage={encodePreviewMessage({ type: 'showNoteList', content })}
        accessibilityLabel="All notes"
        target={target}
        onNoteOpen={openNoteById}
        onVisibleNoteChange={setVisibleNoteId}
      />
      {isOutlineOpen && (
        <ModuleOutlineSheet
          notes={notes}
          visibleNoteId={visibleNoteId}
          onSelect={selectTarget}
          onClose={() => setIsOutlineOpen(false)}
        />
      )}
    </Screen>
  );
}

export function ModuleReaderScreen({
  route,
}: ScreenProps<'ModuleReader' | 'FullScreenModuleReader'>): ReactElement {
  const { moduleId } = route.params;
  const module = useModules().find(({ id }) => id === moduleId);
  const outline = useDatabaseQuery(moduleOutlineQuery, moduleId);
  const notes = useWeeks().flatMap((week) => {
    const note = outline?.find(({ weekId }) => weekId === week.id);
    return note ? { ...note, weekTitle: formatWeekTitle(week) } : [];
  });

  if (module && notes.length > 0) return <ModuleReader module={module} notes={notes} />;
  return (
    <ScrollScreen topBar={<TopBar />}>
      {outline && (
        <EmptyState
          icons={[BookOpenIcon, NotebookPenIcon, HighlighterIcon]}
          title="No notes to read"
          message="Go back and choose a week to write one."
        />
      )}
    </ScrollScreen>
  );
}
