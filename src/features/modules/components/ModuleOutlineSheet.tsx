import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OutlineRow } from '@/components/notes/OutlineRow';
import type { NoteListTarget } from '@/domain/bridge/previewMessages';
import { formatNotePreview } from '@/domain/notes/formatNoteSummary';
import { joinDetails } from '@/domain/text/formatText';
import { truncateText } from '@/domain/text/truncateText';
import { SPACING } from '@/theme/layout';
import { IconButton } from '@/ui/IconButton';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import type { OutlinedNote } from '@/use-cases/modules/moduleOutline';

const MAX_PREVIEW_LENGTH = 30;

export interface ReaderNote extends OutlinedNote {
  weekTitle: string;
}

interface NoteEntryProps {
  note: ReaderNote;
  isVisible: boolean;
  onSelect: (target: NoteListTarget) => void;
}

/** Only the visible note starts expanded, because a year's notes have hundreds of headings. */
function NoteEntry({ note, isVisible, onSelect }: NoteEntryProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isVisible);
  const headings = note.headings.filter((heading) => heading !== note.title);

  return (
    <View>
      <View style={styles.row}>
        <ListRow
          title={note.title ?? truncateText(formatNotePreview(note), MAX_PREVIEW_LENGTH)}
          titleColor={isVisible ? 'accent' : 'text'}
          titleLineCount={2}
          subtitle={joinDetails([note.weekTitle, isVisible && 'Reading now'])}
          hasChevron={false}
          style={styles.label}
          onPress={() => onSelect({ noteId: note.id })}
        />
        {headings.length > 0 && (
          <IconButton
            variant="plain"
            color="secondaryText"
            icon={isExpanded ? ChevronUpIcon : ChevronDownIcon}
            accessibilityLabel={`${isExpanded ? 'Hide' : 'Show'} the headings of ${note.weekTitle}`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
      {isExpanded &&
        headings.map((headingText) => (
          <OutlineRow
            key={headingText}
            text={headingText}
            depth={1}
            onPress={() => onSelect({ noteId: note.id, headingText })}
          />
        ))}
    </View>
  );
}

interface ModuleOutlineSheetProps extends Pick<NoteEntryProps, 'onSelect'> {
  notes: ReaderNote[];
  visibleNoteId: string | undefined;
  onClose: () => void;
}

export function ModuleOutlineSheet({
  notes,
  visibleNoteId,
  onSelect,
  onClose,
}: ModuleOutlineSheetProps): ReactElement {
  return (
    <Sheet title="Outline" onClose={onClose}>
      <ListGroup>
        {notes.map((note) => (
          <NoteEntry
            key={note.id}
            note={note}
            isVisible={note.id === visibleNoteId}
            onSelect={onSelect}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  label: { flex: 1 },
});
