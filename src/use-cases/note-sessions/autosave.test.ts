import { listWeekNotes } from '@/database/notes';
import { notes } from '@/database/schema/notes';
import {
  attachEditorPage,
  createNoteTestContext,
  ECONOMICS_KEY,
  getStoredText,
  LAW_KEY,
  openInEditor,
  saveNoteText,
} from '@test/support/noteFixtures';

let context;
let page;

beforeEach(async () => {
  jest.useFakeTimers();
  context = await createNoteTestContext();
  page = await openInEditor(context, ECONOMICS_KEY);
});

afterEach(() => jest.useRealTimers());

const getOpenNoteState = () => context.noteSessions.store.getState();
const getSaveStatus = () => getOpenNoteState().session.saveQueue.store.getState().saveStatus;
const failWrites = () =>
  context.services.sqlDriver.failures.inject('write', { failureCount: Infinity });

describe('autosave timing', () => {
  it('has not saved 499 ms after an edit', async () => {
    page.typeParagraph('Elasticity');

    await jest.advanceTimersByTimeAsync(499);

    expect(await getStoredText(context, ECONOMICS_KEY)).toBe('');
  });

  it('saves 500 ms after the last edit', async () => {
    page.typeParagraph('Elasticity');

    await jest.advanceTimersByTimeAsync(500);

    expect(await getStoredText(context, ECONOMICS_KEY)).toBe('Elasticity');
  });

  it('saves after 2 s of continuous typing', async () => {
    for (const text of ['P', 'Pr', 'Pri', 'Pric', 'Price']) {
      page.replaceText(text);
      await jest.advanceTimersByTimeAsync(400);
    }

    expect(await getStoredText(context, ECONOMICS_KEY)).toBe('Price');
  });

  it('updates the summary that lists read', async () => {
    page.typeParagraph('Demand slopes down');

    await context.noteSessions.flush();

    expect(await listWeekNotes(context.database, 'week-4')).toMatchObject([
      { moduleId: 'economics', preview: 'Demand slopes down', wordCount: 3, hasDrawing: false },
    ]);
  });
});

describe('an empty note', () => {
  it('is not stored when it is only opened', async () => {
    await context.noteSessions.close();

    expect(await context.database.$count(notes)).toBe(0);
  });

  it('is removed when its first words are deleted again', async () => {
    page.typeParagraph('Oops');
    await jest.advanceTimersByTimeAsync(500);
    page.replaceText('');

    await context.noteSessions.close();

    expect(await context.database.$count(notes)).toBe(0);
  });
});

describe('going back at once', () => {
  it('saves without waiting for the page', async () => {
    page.typeParagraph('Elasticity');
    page.suspend();

    context.noteSessions.close();
    await jest.advanceTimersByTimeAsync(0);

    expect(await getStoredText(context, ECONOMICS_KEY)).toBe('Elasticity');
  });

  it('saves a change that arrives long after the close', async () => {
    page.suspend();
    page.typeParagraph('In transit');
    context.noteSessions.close();
    await jest.advanceTimersByTimeAsync(60_000);

    page.resume();
    await jest.advanceTimersByTimeAsync(500);

    expect(await getStoredText(context, ECONOMICS_KEY)).toBe('In transit');
  });

  it('reopens the note with a change that was in transit', async () => {
    page.suspend();
    page.typeParagraph('In transit');
    context.noteSessions.close();
    const reopening = openInEditor(context, ECONOMICS_KEY, page);
    await jest.advanceTimersByTimeAsync(100);

    page.resume();
    await reopening;

    expect(page.text).toBe('In transit');
  });
});

describe('switching note', () => {
  beforeEach(async () => {
    page.suspend();
    page.typeParagraph('Late economics');
    context.noteSessions.open(LAW_KEY);
    await jest.advanceTimersByTimeAsync(0);
    attachEditorPage(context, page);
    page.resume();
    page.typeParagraph('Offer');
    await jest.advanceTimersByTimeAsync(500);
  });

  it('saves a late change in the note that it was typed in', async () => {
    expect(await getStoredText(context, ECONOMICS_KEY)).toBe('Late economics');
  });

  it('keeps a late change out of the next note', async () => {
    expect(await getStoredText(context, LAW_KEY)).toBe('Offer');
  });

  it('releases the previous note from memory', () => {
    expect(context.noteSessions.hasSession(ECONOMICS_KEY)).toBe(false);
  });
});

describe('backgrounding the app', () => {
  it('saves without a timer, which the system would suspend', async () => {
    page.typeParagraph('Elasticity');

    context.services.appLifecycle.setState('background');
    await jest.advanceTimersByTimeAsync(0);

    expect(await getStoredText(context, ECONOMICS_KEY)).toBe('Elasticity');
  });

  it('saves a change that was in transit', async () => {
    page.suspend();
    page.typeParagraph('In transit');
    context.services.appLifecycle.setState('background');
    await jest.advanceTimersByTimeAsync(10);

    page.resume();
    await jest.advanceTimersByTimeAsync(0);

    expect(await getStoredText(context, ECONOMICS_KEY)).toBe('In transit');
  });
});

describe('a terminated WebView process', () => {
  it('reopens the page with the unsaved text', () => {
    page.typeParagraph('Unsaved');

    context.noteSessions.closeEditorInstances();

    expect(attachEditorPage(context).text).toBe('Unsaved');
  });
});

describe('a dropped change message', () => {
  it('is recovered from the whole document', async () => {
    page.typeParagraph('Dropped', { isDropped: true });
    page.typeParagraph('Delivered');

    await jest.advanceTimersByTimeAsync(500);

    expect(await getStoredText(context, ECONOMICS_KEY)).toBe('Dropped\nDelivered');
  });
});

describe('a failed write', () => {
  beforeEach(async () => {
    failWrites();
    page.typeParagraph('Elasticity');
    await jest.advanceTimersByTimeAsync(500);
  });

  it('sets the save status', () => {
    expect(getSaveStatus()).toBe('failed');
  });

  it('is retried', async () => {
    context.services.sqlDriver.failures.clear();

    await jest.advanceTimersByTimeAsync(5000);

    expect(await getStoredText(context, ECONOMICS_KEY)).toBe('Elasticity');
  });

  it('is reported after the note is closed', async () => {
    await context.noteSessions.close();

    expect(getOpenNoteState().unsavedNoteKey).toEqual(ECONOMICS_KEY);
  });

  it('is retried while another note is open', async () => {
    await openInEditor(context, LAW_KEY, page);
    await jest.advanceTimersByTimeAsync(0);
    context.services.sqlDriver.failures.clear();

    await jest.advanceTimersByTimeAsync(5000);

    expect(await getStoredText(context, ECONOMICS_KEY)).toBe('Elasticity');
  });

  it('keeps the text for the next opening', async () => {
    await openInEditor(context, LAW_KEY, page);

    await openInEditor(context, ECONOMICS_KEY, page);

    expect(page.text).toBe('Elasticity');
  });

  it('makes runWithNotesUnloaded reject', async () => {
    const operation = context.noteSessions.runWithNotesUnloaded('all', jest.fn());

    await expect(operation).rejects.toThrow('could not be written');
  });
});

it.each([
  ['database or disk is full', 'This device’s storage is full, so free some up.'],
  ['FOREIGN KEY constraint failed', 'The app ran into an unexpected problem.'],
])('names the cause of a save that fails with "%s"', async (message, expectedCause) => {
  const error = new Error(message);
  context.services.sqlDriver.failures.inject('write', { error, failureCount: Infinity });

  page.typeParagraph('Elasticity');

  await expect(context.noteSessions.flush()).rejects.toMatchObject({
    userMessage: `Your latest changes aren’t saved yet. ${expectedCause}`,
  });
});

describe('a failed read', () => {
  it('offers no empty note that could overwrite the stored one', async () => {
    await saveNoteText(context, LAW_KEY, 'Offer');
    context.services.sqlDriver.failures.inject('statement');

    await context.noteSessions.open(LAW_KEY);

    expect(getOpenNoteState()).toMatchObject({ session: null, hasLoadFailed: true });
  });
});
