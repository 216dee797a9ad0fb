import { getDeviceState } from '@/database/deviceState';
import { PENDING_NOTE_LINKS, PENDING_SHARES } from '@/database/shareInbox';
import { createNoteLink } from '@/domain/share-link/noteLink';
import { buildLinkedNote } from '@test/support/buildLinkedNote';
import { createTestContext, restartTestContext } from '@test/support/createTestContext';

import { deferNoteLink } from './pendingNoteLinks';
import { processShares } from './processShares';

const LINK = createNoteLink(buildLinkedNote(), 'https://notes.example.com');

it.each([
  ['a URL', { kind: 'url', url: LINK }, []],
  ['text', { kind: 'text', text: `${LINK}\n` }, []],
  [
    'part of a message',
    { kind: 'text', text: `My notes: ${LINK}` },
    [{ kind: 'text', text: 'My notes:' }],
  ],
])('separates a note link that is shared as %s', async (_name, payload, expectedItems) => {
  const context = await createTestContext();
  context.services.share.receiveShare([payload]);

  await processShares(context);

  const shares = await getDeviceState(context.database, PENDING_SHARES);
  expect(await getDeviceState(context.database, PENDING_NOTE_LINKS)).toEqual([LINK]);
  expect(shares.flatMap(({ items }) => items)).toEqual(expectedItems);
});

it('keeps a deferred link through a restart', async () => {
  const context = await createTestContext();
  await deferNoteLink(context, LINK);

  const { database } = await restartTestContext(context);

  expect(await getDeviceState(database, PENDING_NOTE_LINKS)).toEqual([LINK]);
});
