import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

import { useIsScreenReaderEnabled } from '@/hooks/useIsScreenReaderEnabled';
import { useNoteAppearance } from '@/hooks/useNoteAppearance';
import { ANIMATION_DURATION_MS } from '@/theme/layout';
import type { EditorInstance } from '@/use-cases/note-sessions/EditorInstance';
import type { NoteSession } from '@/use-cases/note-sessions/NoteSession';

import { usePane, usePaneState } from '../hooks/PaneContext';
import { reducePageMessage } from '../hooks/paneState';
import { useAdjacentWeeks } from '../hooks/useAdjacentWeeks';
import { useAttachmentPreviews } from '../hooks/useAttachmentPreviews';
import type { EditorPage } from '../hooks/useEditorPage';
import type { NoteDetails } from '../hooks/useNoteDetails';
import { useNoteHeader } from '../hooks/useNoteHeader';
import { usePageEventHandler } from '../hooks/usePageEventHandler';
import { useTodoTags } from '../hooks/useTodoTags';

/** The page keeps its text until the pane has slid away. */
const CLOSE_DELAY_MS = 2 * ANIMATION_DURATION_MS;

interface EditorConnectionProps {
  page: EditorPage;
  session: NoteSession;
  details: NoteDetails;
}

/** Shows the session's note in the page while mounted, and keeps the page's presentation current. */
export function EditorConnection({ page, session, details }: EditorConnectionProps): null {
  const { store, sendMessage } = usePane();
  const adjacentWeeks = useAdjacentWeeks(details);
  const header = useNoteHeader(session, details, adjacentWeeks);
  const appearance = useNoteAppearance(details.typography);
  const todoTags = useTodoTags();
  const attachmentPreviews = useAttachmentPreviews(session.noteKey);
  const findText = usePaneState((state) => (state.mode === 'find' ? state.findText : ''));
  const findOffset = usePaneState((state) => state.findOffset);
  const isSelfTestEnabled = usePaneState(({ mode }) => mode === 'selfTest');
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const handlePageEvent = useEffectEvent(usePageEventHandler(adjacentWeeks));

  // On mount these precede `open`, so the page ignores them and takes the values from `open`.
  useEffect(() => sendMessage({ type: 'setHeader', header }), [sendMessage, header]);
  useEffect(() => sendMessage({ type: 'setAppearance', appearance }), [sendMessage, appearance]);
  useEffect(
    () => sendMessage({ type: 'find', text: findText, offset: findOffset }),
    [sendMessage, findText, findOffset],
  );
  useEffect(
    () => sendMessage({ type: 'setSelfTest', isEnabled: isSelfTestEnabled }),
    [sendMessage, isSelfTestEnabled],
  );

  const attachEditor = useEffectEvent((): EditorInstance => {
    const { shouldFocus, classDivider, headingText } = store.getState();
    if (shouldFocus) page.requestFocus();
    return session.attachEditor(page.postMessage, {
      header,
      appearance,
      findText,
      findOffset,
      headingText,
      isSelfTestEnabled,
      shouldFocus,
      classDivider,
    });
  });

  useEffect(() => {
    const editor = attachEditor();
    editor.subscribeToMessages((message) => {
      store.setState((state) => reducePageMessage(state, message));
      handlePageEvent(message, editor);
    });
    return () => {
      editor.sendMessage({ type: 'blur' });
      Keyboard.dismiss();
      setTimeout(() => editor.sendMessage({ type: 'close' }), CLOSE_DELAY_MS);
    };
  }, [session, store]);

  useEffect(
    () => sendMessage({ type: 'setTodoTags', tags: todoTags }),
    [sendMessage, todoTags, session],
  );
  useEffect(
    () => sendMessage({ type: 'setScreenReader', isEnabled: isScreenReaderEnabled }),
    [sendMessage, isScreenReaderEnabled, session],
  );
  useEffect(() => {
    for (const preview of attachmentPreviews)
      sendMessage({ type: 'setAttachmentPreview', preview });
  }, [sendMessage, attachmentPreviews, session]);

  return null;
}
