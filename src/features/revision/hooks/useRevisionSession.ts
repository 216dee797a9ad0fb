import { useStore } from 'zustand';

import { countDaysToExam, type Exam } from '@/domain/exams/exam';
import { getRevisionMethod, type RevisionMethod } from '@/domain/revision/revisionMethod';
import type { Topic } from '@/domain/revision/topic';
import { useAppContext } from '@/hooks/AppContextProvider';
import { createStoreContext } from '@/hooks/createStoreContext';
import { useNoteNavigation } from '@/hooks/useNoteNavigation';

export interface RevisionSession {
  /** The opening of the note. The session ends with it. */
  requestId: number;
  exam: Exam;
  topic: Topic;
  method: RevisionMethod;
  startedAt: Date;
}

const [RevisionSessionProvider, useSessionStore] = createStoreContext<{
  session: RevisionSession | null;
}>('RevisionSession', { session: null });

export { RevisionSessionProvider };

/** Returns the session of the open note, or null if the note was opened in another way. */
export function useRevisionSession(): RevisionSession | null {
  const context = useAppContext();
  const { session } = useStore(useSessionStore());
  const requestId = useStore(context.noteSessions.store, ({ request }) => request?.id);
  return session && session.requestId === requestId ? session : null;
}

/** Returns a function that opens a topic's note at its heading as a self-test, under the method. */
export function useStartRevision(): (exam: Exam, topic: Topic) => void {
  const context = useAppContext();
  const sessionStore = useSessionStore();
  const { openNote } = useNoteNavigation();

  return (exam, topic) => {
    const noteKey = { moduleId: topic.module.id, weekId: topic.week.id };
    openNote(noteKey, { isSelfTest: topic.hasBody, headingText: topic.heading ?? undefined });
    const { request } = context.noteSessions.store.getState();
    const startedAt = context.services.clock.getCurrentTime();
    const method = getRevisionMethod(exam.format, countDaysToExam(exam, startedAt));
    sessionStore.setState({
      session: request && { requestId: request.id, exam, topic, method, startedAt },
    });
  };
}
