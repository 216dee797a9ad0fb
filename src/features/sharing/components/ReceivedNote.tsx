import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NotePreview } from '@/components/notes/NotePreview';
import { formatWeekTitle } from '@/domain/calendar/week';
import { findLinkedModule, findLinkedWeek } from '@/domain/share-link/linkDestination';
import type { LinkedNote } from '@/domain/share-link/noteLink';
import { formatRecipientNotice } from '@/domain/share-link/omittedContent';
import { useCurrentWeek, useModules, useWeeks } from '@/hooks/CoreDataProvider';
import { Button } from '@/ui/Button';
import { Footnote } from '@/ui/Footnote';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { Screen, screenStyles } from '@/ui/Screen';
import { Tag } from '@/ui/Tag';
import { TopBar } from '@/ui/TopBar';

import { AddNoteControls } from './AddNoteControls';

/** Previews `note` under the recipient's own module and week. Nothing is stored until they add it. */
export function ReceivedNote({ note }: { note: LinkedNote }): ReactElement {
  const { goBack } = useAppNavigation();
  const linkedModule = findLinkedModule(note, useModules());
  const linkedWeek = findLinkedWeek(note, useWeeks());
  const currentWeek = useCurrentWeek();
  const week = linkedWeek ?? currentWeek;
  const header = {
    module: linkedModule ?? note.header.module,
    weekTitle: linkedWeek ? formatWeekTitle(linkedWeek) : note.header.weekTitle,
  };

  const footer = week ? (
    <AddNoteControls note={note} initialDestination={{ module: linkedModule ?? null, week }} />
  ) : (
    <Button label="Set up to keep this note" onPress={goBack} />
  );

  return (
    <Screen surface="surface" footer={footer} hasFooterBorder>
      <TopBar>
        <Tag label="Shared with you" />
      </TopBar>
      {note.omittedContent && (
        <View style={screenStyles.column}>
          <Footnote>{formatRecipientNotice(note.omittedContent)}</Footnote>
        </View>
      )}
      <View style={styles.preview}>
        <NotePreview document={note.body} header={header} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
});
