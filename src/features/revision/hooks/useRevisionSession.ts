import CheckIcon from 'lucide-react-native/icons/check';
import { useStore } from 'zustand';

import { type Confidence, CONFIDENCE_LABELS } from '@/domain/revision/topic';
import { useAppContext } from '@/hooks/AppContextProvider';
import { createStoreContext } from '@/hooks/createStoreContext';
import { type Action, useAction } from '@/hooks/useAction';
import { useNoteNavigation } from '@/hooks/useNoteNavigation';
import { showToast } from '@/ui/showToast';
import {
  finishRevision,
  type RevisionRequest,
  startRevision,
  type TopicRevision,
} from '@/use-cases/revision/editRevision';

const [RevisionSessionProvider, useSessionStore] = createStoreContext<{
  revision: TopicRevision | null;
  /** The opening of the note. The revision ends with it. */
  requestId?: number;
}>('RevisionSession', { revision: null });

export { RevisionSessionProvider };

/** Returns null if the open note was not opened for revision. */
export function useActiveRevision(): TopicRevision | null {
  const { revision, requestId } = useStore(useSessionStore());
  const openRequestId = useStore(useAppContext().noteSessions.store, ({ request }) => request?.id);
  return requestId === openRequestId ? revision : null;
}

/** Returns a function that opens a topic's note at its heading, as a self-test. */
function useOpenRevision(): (revision: TopicRevision) => void {
  const { noteSessions } = useAppContext();
  const sessionStore = useSessionStore();
  const { openNote } = useNoteNavigation();

  return (revision) => {
    const { module, week, hasBody, heading } = revision.topic;
    openNote(
      { moduleId: module.id, weekId: week.id },
      { isSelfTest: hasBody, headingText: heading ?? undefined },
    );
    sessionStore.setState({ revision, requestId: noteSessions.store.getState().request?.id });
  };
}

export function useStartRevision(): (request: RevisionRequest) => void {
  return useAction(startRevision, { onSuccess: useOpenRevision() }).run;
}

/** Rates the topic, then opens the next one or closes the note. */
export function useFinishRevision(): Action<[TopicRevision, Confidence]> {
  const openRevision = useOpenRevision();
  const { closeNote } = useNoteNavigation();

  return useAction(finishRevision, {
    onSuccess(nextRevision, [, confidence]) {
      if (nextRevision) openRevision(nextRevision);
      else closeNote();
      const status = nextRevision ? 'Here’s the next topic.' : 'That’s everything for today.';
      showToast({
        message: `Marked ${CONFIDENCE_LABELS[confidence]}. ${status}`,
        icon: CheckIcon,
        hapticKind: 'success',
      });
    },
  });
}
