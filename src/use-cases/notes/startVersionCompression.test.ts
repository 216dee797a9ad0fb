import { findNoteVersion } from '@/database/noteVersions';
import { noteVersions } from '@/database/schema/notes';
import { createDocument, createParagraph } from '@/domain/document/documentContent';
import { createNoteTestContext, ECONOMICS_KEY } from '@test/support/noteFixtures';

import { startVersionCompression } from './startVersionCompression';
import { replaceNoteBody } from '../note-storage/saveWorkingCopy';

/** Each is about 160 KB of JSON. */
const LONG_BODIES = ['Café 需求', 'Supply 📈'].map((text) =>
  createDocument(Array.from({ length: 2000 }, (_, index) => createParagraph(`${text} ${index}`))),
);

let context;
let stopCompression;

beforeEach(async () => {
  context = await createNoteTestContext();
  jest.useFakeTimers();
  stopCompression = startVersionCompression(context);
  for (const body of LONG_BODIES) await replaceNoteBody(context, ECONOMICS_KEY, body);
});

afterEach(() => {
  stopCompression();
  jest.useRealTimers();
});

function listVersionRows() {
  return context.database.select().from(noteVersions).orderBy(noteVersions.id);
}

async function listVersionBodies() {
  const rows = await listVersionRows();
  return Promise.all(
    rows.map(async ({ id }) => (await findNoteVersion(context.database, id)).body),
  );
}

it('reads long versions before they are compressed', async () => {
  expect(await listVersionBodies()).toEqual(LONG_BODIES);
});

it('reads long versions after they are compressed', async () => {
  await jest.runAllTimersAsync();

  expect(await listVersionBodies()).toEqual(LONG_BODIES);
});

it('compresses every long version', async () => {
  await jest.runAllTimersAsync();

  const byteCounts = (await listVersionRows()).map(({ compressedBody }) => compressedBody.length);
  expect(Math.max(...byteCounts)).toBeLessThan(20_000);
});
