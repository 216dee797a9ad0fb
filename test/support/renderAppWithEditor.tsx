import { act, waitFor } from '@testing-library/react-native';
import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import { pressAppButtons } from './appButtons';
import { FakeEditorPage } from './FakeEditorPage';
import { renderApp } from './renderApp';

// The open note's stores update when a load or save ends, which no test step can wrap in act().
jest.mock('zustand/vanilla', () => {
  const { createStore } = jest.requireActual('zustand/vanilla');
  const testingLibrary = jest.requireActual('@testing-library/react-native');
  return {
    createStore(createState) {
      const store = createStore(createState);
      const subscribeToStore = (listener) =>
        store.subscribe((...states) => void testingLibrary.act(() => listener(...states)));
      return { ...store, subscribe: subscribeToStore };
    },
  };
});

/** `renderApp` with a `FakeEditorPage` in the note pane. `editor.page` is the mounted one. */
export async function renderAppWithEditor(options) {
  const editor = {};

  function EditorHost({ ref, onMessage, onProcessTerminated }) {
    const [page] = useState(
      // As in a WebView, a message never arrives inside the call that caused it.
      () =>
        new FakeEditorPage((message) =>
          setImmediate(() => act(() => onMessage(JSON.stringify(message)))),
        ),
    );
    useImperativeHandle(
      ref,
      () => ({ postMessage: (json) => page.postMessage(JSON.parse(json)), requestFocus() {} }),
      [page],
    );
    useEffect(() => void Object.assign(editor, { page, terminateProcess: onProcessTerminated }));
    useEffect(() => onMessage(JSON.stringify({ type: 'ready' })), [onMessage]);
    return null;
  }

  function WebViewHost(props) {
    const { accessibilityLabel } = props;
    return (
      <View aria-label={accessibilityLabel}>
        {accessibilityLabel === 'Note editor' && <EditorHost {...props} />}
      </View>
    );
  }

  const { services, user } = await renderApp({ ...options, WebViewHost });

  const pressButtons = (...names) => pressAppButtons(user, ...names);

  async function openNote(moduleTitle) {
    await waitFor(() => expect(editor.page).toBeDefined());
    editor.page.receivedMessages = [];
    await pressButtons(new RegExp(`^${moduleTitle} note`));
    await waitFor(() =>
      expect(editor.page.receivedMessages.map(({ type }) => type)).toContain('open'),
    );
  }

  return { services, user, editor, pressButtons, openNote };
}
