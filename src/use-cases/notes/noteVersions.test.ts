import { listWeekNotes } from '@/database/notes';
import { listNoteVersions } from '@/database/noteVersions';
import { restartTestContext } from '@test/support/createTestContext';
import {
  createNoteTestContext,
  ECONOMICS_KEY,
  getStoredText,
  getVersionTexts,
  openInEditor,
  saveNoteText,
} from '@test/support/noteFixtures';

import { flushOpenNote } from './openNote';
import { restoreNoteVersion } from './restoreNoteVersion';

const LONG_TEXT = 'Elasticity measures how far demand moves when price changes';

let context;

beforeEach(async () => {
  jest.useFakeTimers();
  context = await createNoteTestContext();
});

afterEach(() => jest.useRealTimers());

async function openWithSavedText(text) {
  const page = await openInEditor(context, ECONOMICS_KEY);
  page.replaceText(text);
  await flushOpenNote(context);
  return page;
}

it('adds no version for an autosave', async () => {
  await openWithSavedText('Draft');

  expect(await getVersionTexts(context, ECONOMICS_KEY)).toEqual([]);
});

it('adds a version on close', async () => {
  await openWithSavedText('Draft');

  await context.openNote.close();

  expect(await getVersionTexts(context, ECONOMICS_KEY)).toEqual(['Draft']);
});

it('adds no version on close when the edits cancel out', async () => {
  await saveNoteText(context, ECONOMICS_KEY, 'Draft');
  const page = await openWithSavedText('Drafts');
  page.replaceText('Draft');

  await context.openNote.close();

  expect(await getVersionTexts(context, ECONOMICS_KEY)).toEqual(['Draft']);
});

it.each([
  [299_999, []],
  [300_000, ['Later']],
])('after %d ms of editing has the versions %j', async (durationMs, expectedTexts) => {
  const page = await openWithSavedText('Earlier');
  context.services.clock.advanceTime(durationMs);
  page.replaceText('Later');

  await flushOpenNote(context);

  expect(await getVersionTexts(context, ECONOMICS_KEY)).toEqual(expectedTexts);
});

it.each([
  ['deletes everything', ''],
  ['deletes most of the text', 'Elasticity'],
  ['pastes over everything', 'A contract needs an offer, an acceptance, consideration plus intent'],
])('adds a version before an edit that %s', async (_description, nextText) => {
  const page = await openWithSavedText(LONG_TEXT);
  page.replaceText(nextText);

  await flushOpenNote(context);

  expect(await getVersionTexts(context, ECONOMICS_KEY)).toEqual([LONG_TEXT]);
});

it('adds no version before a small correction', async () => {
  const page = await openWithSavedText(LONG_TEXT);
  page.replaceText(LONG_TEXT.replace('demand', 'supply'));

  await flushOpenNote(context);

  expect(await getVersionTexts(context, ECONOMICS_KEY)).toEqual([]);
});

it('adds the missed version of a note that was open when the process ended', async () => {
  await openWithSavedText('Monday');
  context = await restartTestContext(context);

  await openWithSavedText('Tuesday');

  expect(await getVersionTexts(context, ECONOMICS_KEY)).toEqual(['Monday']);
});

it('keeps the latest 50 versions', async () => {
  for (let number = 1; number <= 52; number += 1) {
    await saveNoteText(context, ECONOMICS_KEY, `Draft ${number}`);
  }

  const texts = await getVersionTexts(context, ECONOMICS_KEY);

  expect([texts.length, texts.at(0), texts.at(-1)]).toEqual([50, 'Draft 52', 'Draft 3']);
});

describe('an emptied note', () => {
  beforeEach(async () => {
    await saveNoteText(context, ECONOMICS_KEY, 'Draft');
    await openWithSavedText('');
    await context.openNote.close();
  });

  it('keeps its history', async () => {
    expect(await getVersionTexts(context, ECONOMICS_KEY)).toEqual(['Draft']);
  });

  it('is in no list', async () => {
    expect(await listWeekNotes(context.database, 'week-4')).toEqual([]);
  });
});

describe('restoreNoteVersion', () => {
  beforeEach(async () => {
    await saveNoteText(context, ECONOMICS_KEY, 'First');
    const [version] = await listNoteVersions(context.database, ECONOMICS_KEY);
    const page = await openInEditor(context, ECONOMICS_KEY);
    page.replaceText('Unsaved');
    await restoreNoteVersion(context, version.id);
  });

  it('is not overwritten by a scheduled autosave', async () => {
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await getStoredText(context, ECONOMICS_KEY)).toBe('First');
  });

  it('keeps the replaced text as a version', async () => {
    expect(await getVersionTexts(context, ECONOMICS_KEY)).toEqual(['First', 'Unsaved', 'First']);
  });
});
