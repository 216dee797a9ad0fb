import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';

import { seedTimetable } from '@dev/scenarios/midTerm';
import { renderAppWithEditor } from '@test/support/renderAppWithEditor';

const SAVE_FAILURE_TITLE = 'Your latest changes aren’t saved';
const UNSAVED_NOTE_MESSAGE = 'A note isn’t saved yet. Keep the app open.';
const KEYBOARD_EVENT = { endCoordinates: { height: 300, screenY: 544 } };

let app;

beforeEach(async () => {
  app = await renderAppWithEditor({ scenario: seedTimetable });
  await app.openNote('Cognition');
});

it('remounts a terminated page with the typed text', async () => {
  const terminatedPage = app.editor.page;
  terminatedPage.typeParagraph('Working memory');
  await waitFor(() => expect(screen.queryByText('Use a template')).not.toBeOnTheScreen());

  await act(async () => app.editor.terminateProcess());

  expect(app.editor.page).not.toBe(terminatedPage);
  expect(app.editor.page.text).toBe('Working memory');
});

it('preloads the app’s font in a newly loaded page', async () => {
  await act(async () => app.editor.terminateProcess());

  const preloadMessage = app.editor.page.receivedMessages.find(({ type }) => type === 'preload');
  expect(preloadMessage.appearance.fontId).toBe('inter');
});

it('offers the system settings when camera access is denied', async () => {
  app.services.imagePicker.promptResult = 'denied';

  await app.pressButtons('Photo');

  expect(
    await screen.findByText('Allow camera access to take a photo for your note.'),
  ).toBeOnTheScreen();
});

it('reopens the note with an image that was taken after the system ended the app', async () => {
  const { services } = app;
  await app.pressButtons('Photo');
  screen.unmount();
  services.imagePicker.undeliveredFiles = [{ fileName: 'board.jpg', content: 'pixels' }];

  const { editor } = await renderAppWithEditor({ services });

  await waitFor(() =>
    expect(editor.page.receivedMessages.find(({ type }) => type === 'open')).toMatchObject({
      header: { moduleTitle: 'Cognition' },
      document: { content: [{ type: 'image' }] },
    }),
  );
});

it.each([
  ['Show keyboard', ['keyboardDidHide']],
  ['Hide keyboard', ['keyboardDidHide', 'keyboardDidShow']],
])('offers "%s" for a focused page after %j', async (expectedLabel, eventNames) => {
  app.editor.page.setSelection({ isFocused: true });
  await screen.findByRole('button', { name: 'Hide keyboard' });

  for (const eventName of eventNames) act(() => DeviceEventEmitter.emit(eventName, KEYBOARD_EVENT));

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

describe('a failed save', () => {
  beforeEach(async () => {
    app.services.sqlDriver.failures.inject('write', { failureCount: Infinity });
    app.editor.page.typeParagraph('Working memory');
    await screen.findByText(SAVE_FAILURE_TITLE);
  });

  it('removes its banner when Try again succeeds', async () => {
    app.services.sqlDriver.failures.clear();

    await app.pressButtons('Try again');

    await waitFor(() => expect(screen.queryByText(SAVE_FAILURE_TITLE)).not.toBeOnTheScreen());
  });

  it('shows a toast from closing the note until a retry succeeds', async () => {
    await app.pressButtons('Back');
    await screen.findByText(UNSAVED_NOTE_MESSAGE);

    app.services.sqlDriver.failures.clear();

    await waitFor(() => expect(screen.queryByText(UNSAVED_NOTE_MESSAGE)).not.toBeOnTheScreen());
  });
});

it('tells the page when a screen reader starts', async () => {
  const [, listener] = AccessibilityInfo.addEventListener.mock.calls.findLast(
    ([eventName]) => eventName === 'screenReaderChanged',
  );

  await act(async () => listener(true));

  expect(app.editor.page.receivedMessages.at(-1)).toMatchObject({
    type: 'setScreenReader',
    isEnabled: true,
  });
});
