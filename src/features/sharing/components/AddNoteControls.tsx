import BookOpenIcon from 'lucide-react-native/icons/book-open';
import BookPlusIcon from 'lucide-react-native/icons/book-plus';
import CheckIcon from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoteDestinationSheet } from '@/components/notes/NoteDestinationSheet';
import { formatWeekTitle } from '@/domain/calendar/week';
import { getDistinctCode, getModuleShortName } from '@/domain/modules/module';
import type { LinkDestination } from '@/domain/share-link/linkDestination';
import type { LinkedNote } from '@/domain/share-link/noteLink';
import { joinDetails } from '@/domain/text/formatText';
import { useModules } from '@/hooks/CoreDataProvider';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useNoteNavigation } from '@/hooks/useNoteNavigation';
import { SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { OptionRow } from '@/ui/OptionRow';
import { SectionHeader } from '@/ui/Section';
import { showToast } from '@/ui/showToast';
import { useWindowLayout } from '@/ui/useWindowLayout';
import {
  addLinkedNote,
  hasLinkedNoteQuery,
  undoAddLinkedNote,
} from '@/use-cases/sharing/addLinkedNote';

interface AddNoteControlsProps {
  note: LinkedNote;
  initialDestination: LinkDestination;
}

export function AddNoteControls({ note, initialDestination }: AddNoteControlsProps): ReactElement {
  const { openNote } = useNoteNavigation();
  const { isLargeText } = useWindowLayout();
  const hasModules = useModules().length > 0;
  const [destination, setDestination] = useState(initialDestination);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { module, week } = destination;
  const noteKey = module && { moduleId: module.id, weekId: week.id };
  const moduleName = getModuleShortName(module ?? note.header.module);
  const explanation = module ? 'Goes after what you’ve written' : 'You don’t have this module yet';

  const isAlreadyAdded = useDatabaseQuery(hasLinkedNoteQuery, { noteKey, note });
  const status = isAlreadyAdded ? 'Already in your note' : explanation;

  const undoAction = useAction(undoAddLinkedNote);
  const addNote = useAction(addLinkedNote, {
    onSuccess: (addedLink) => {
      openNote(addedLink.noteKey);
      showToast({
        message: 'Added to the end of your note',
        icon: CheckIcon,
        actions: [{ label: 'Undo', onPress: () => undoAction.run(addedLink) }],
      });
    },
  });

  return (
    <>
      <ListGroup>
        <ListRow
          icon={module ? BookOpenIcon : BookPlusIcon}
          tone={module?.color ?? 'slate'}
          title={isLargeText ? moduleName : joinDetails([moduleName, formatWeekTitle(week)])}
          subtitle={isLargeText ? week.label : status}
          accessibilityHint="Changes the module or week"
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isAlreadyAdded && noteKey ? (
        <Button label="Open my note" onPress={() => openNote(noteKey)} />
      ) : (
        <Button
          isGuarded
          label={module ? 'Add to my note' : 'Add module and note'}
          isLoading={addNote.isPending || isAlreadyAdded === undefined}
          onPress={() => addNote.run(note, destination)}
        />
      )}
      {isSheetOpen && (
        <NoteDestinationSheet
          title="Add to"
          primaryAction={{ label: 'Done', onPress: () => setIsSheetOpen(false) }}
          destination={destination}
          onChange={setDestination}
          onClose={() => setIsSheetOpen(false)}
        >
          {!initialDestination.module && (
            <View style={styles.newModuleOption}>
              <SectionHeader title="A new module" />
              <ListGroup>
                <OptionRow
                  role="radio"
                  icon={BookPlusIcon}
                  tone="slate"
                  title={note.header.module.title}
                  subtitle={getDistinctCode(note.header.module)}
                  isChecked={module === null}
                  onPress={() => setDestination({ module: null, week })}
                />
              </ListGroup>
              {hasModules && <SectionHeader title="Or one of yours" />}
            </View>
          )}
        </NoteDestinationSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Cancels the sheet's gap, so that the last header sits directly above the module list.
  newModuleOption: { marginBottom: -SPACING.md },
});
