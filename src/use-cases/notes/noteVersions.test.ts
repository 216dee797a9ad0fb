import { listWeekNotes } from '@/database/notes';
import { listNoteVersions } from '@/database/noteVersions';
import { createParagraph } from '@/domain/document/documentContent';
import { restartTestContext } from '@test/support/createTestContext';
import {
  createNoteTestContext,
  ECONOMICS_KEY,
  getStoredText,
  getVersionTexts,
  openInEditor,
  saveNoteText,
} from '@test/support/noteFixtures';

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
  await context.noteSessions.flush();
  return page;
}

it('adds no version for an autosave', async () => {
  await openWithSavedText('Draft');

  expect(await getVersionTexts(context, ECONOMICS_KEY)).toEqual([]);
});

it('adds a version on close', async () => {
  await openWithSavedText('Draft');

  await context.noteSessions.close();

  expect(await getVersionTexts(context, ECONOMICS_KEY)).toEqual(['Draft']);
});

it('adds no version on close when the edits cancel out', async () => {
  await saveNoteText(context, ECONOMICS_KEY, 'Draft');
  const page = await openWithSavedText('Drafts');
  page.replaceText('Draft');

  await context.noteSessions.close();

  expect(await getVersionTexts(context, ECONOMICS_KEY)).toEqual(['Draft']);
});

it.each([
  [299_999, []],
  [300_000, ['Later']],
  [-86_400_000, ['Later']],
])('after %d ms of editing has the versions %j', async (durationMs, expectedTexts) => {
  const page = await openWithSavedText('Earlier');
  context.services.clock.advanceTime(durationMs);
  page.replaceText('Later');

  await context.noteSessions.flush();

  expect(await getVersionTexts(context, ECONOMICS_KEY)).toEqual(expectedTexts);
});

it.each([
  ['deletes everything', ''],
  ['deletes most of the text', 'Elasticity'],
  ['pastes over everything', 'A contract needs an offer, an acceptance, consideration plus intent'],
])('adds a version before an edit that %s', async (_description, nextText) => {
  const page = await openWithSavedText(LONG_TEXT);
  page.replaceText(nextText);

  await context.noteSessions.flush();

  expect(await getVersionTexts(context, ECONOMICS_KEY)).toEqual([LONG_TEXT]);
});

it('adds no version before a small correction', async () => {
  const page = await openWithSavedText(LONG_TEXT);
  page.replaceText(LONG_TEXT.replace('demand', 'supply'));

  await context.noteSessions.flush();

  expect(await getVersionTexts(context, ECONOMICS_KEY)).toEqual([]);
});

describe('three saved paragraphs', () => {
  const PARAGRAPHS = ['Supply slopes upwards', LONG_TEXT, 'Surplus'];
  const SAVED_TEXT = PARAGRAPHS.join('\n');
  let page;

  beforeEach(async () => {
    page = await openInEditor(context, ECONOMICS_KEY);
    await saveSplice(0, 1, PARAGRAPHS);
  });

  async function saveSplice(startIndex, deleteCount, texts) {
    page.spliceBlocks(startIndex, deleteCount, texts.map(createParagraph));
    await context.noteSessions.flush();
  }

  it.each([
    ['deleted', 0, 1, []],
    ['cleared', 0, 1, ['']],
    ['overwritten', 0, 1, ['A contract needs an offer']],
    ['a single word that is deleted', 2, 1, []],
  ])('get a version when one is %s', async (_description, startIndex, deleteCount, texts) => {
    await saveSplice(startIndex, deleteCount, texts);

    expect(await getVersionTexts(context, ECONOMICS_KEY)).toEqual([SAVED_TEXT]);
  });

  it.each([
    ['extended', 0, 1, ['Supply slopes upwards in the short run']],
    ['split', 0, 1, ['Supply', 'slopes upwards']],
    ['joined to the next', 1, 2, [`${LONG_TEXT}Surplus`]],
    ['moved', 0, 2, [LONG_TEXT, 'Supply slopes upwards']],
    ['a single word that is retyped', 2, 1, ['Tax']],
  ])('get no version when one is %s', async (_description, startIndex, deleteCount, texts) => {
    await saveSplice(startIndex, deleteCount, texts);

    expect(await getVersionTexts(context, ECONOMICS_KEY)).toEqual([]);
  });

  it('get one complete version when a deletion spans many saves', async () => {
    for (let length = 55; length >= 0; length -= 5) {
      await saveSplice(1, 1, [LONG_TEXT.slice(0, length)]);
    }

    expect(await getVersionTexts(context, ECONOMICS_KEY)).toEqual([SAVED_TEXT]);
  });

  it('get no second version for a paragraph that the latest one holds', async () => {
    await saveSplice(0, 1, []);
    await saveSplice(2, 0, ['A new paragraph']);

    await saveSplice(0, 1, []);

    expect(await getVersionTexts(context, ECONOMICS_KEY)).toEqual([SAVED_TEXT]);
  });

  it('get their version when the save of a deletion is retried', async () => {
    context.services.sqlDriver.failures.inject('write');
    page.spliceBlocks(0, 1, []);

    await jest.advanceTimersByTimeAsync(10_000);

    expect(await getVersionTexts(context, ECONOMICS_KEY)).toEqual([SAVED_TEXT]);
  });
});

it('adds a version before an edit that deletes 20 words of a long paragraph', async () => {
  const words = Array.from({ length: 100 }, (_, index) => `word${index}`);
  const page = await openWithSavedText(words.join(' '));
  page.replaceText(words.slice(20).join(' '));

  await context.noteSessions.flush();

  expect(await getVersionTexts(context, ECONOMICS_KEY)).toEqual([words.join(' ')]);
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

  expect(texts).toHaveLength(50);
  expect(texts.at(0)).toBe('Draft 52');
  expect(texts.at(-1)).toBe('Draft 3');
});

describe('an emptied note', () => {
  beforeEach(async () => {
    await saveNoteText(context, ECONOMICS_KEY, 'Draft');
    await openWithSavedText('');
    await context.noteSessions.close();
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
