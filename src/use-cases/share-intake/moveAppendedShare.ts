import { getNoteBody } from '@/database/noteBodies';
import { removeNoteIfEmpty } from '@/database/notes';
import { removeBlocks } from '@/domain/share-intake/removeBlocks';
import { UserFacingError } from '@/domain/UserFacingError';

import type { AppContext } from '../AppContext';
import type { AppendedShare } from './appendShare';
import { getOrCreateNoteId, writeNoteBody } from '../note-storage/noteStorage';
import { applyNoteEdit } from '../notes/applyNoteEdit';

export type ShareDestination = Omit<AppendedShare, 'nodes'>;

export function moveAppendedShare(
  context: AppContext,
  { module, week, nodes }: AppendedShare,
  destination: ShareDestination,
): Promise<AppendedShare> {
  const { database, services, noteSessions } = context;
  const sourceKey = { moduleId: module.id, weekId: week.id };
  const targetKey = { moduleId: destination.module.id, weekId: destination.week.id };

  return noteSessions.runWithNotesUnloaded([sourceKey], () =>
    database.runTransaction(async (transaction) => {
      const remainingBody = removeBlocks(await getNoteBody(transaction, sourceKey), nodes);
      if (!remainingBody) {
        throw new UserFacingError('The source body no longer contains nodes', {
          userMessage: 'It has been edited since, so it wasn’t moved. Cut and paste it instead.',
        });
      }
      const sourceId = await getOrCreateNoteId(context, transaction, sourceKey);
      await writeNoteBody(transaction, sourceId, remainingBody, services.clock.getCurrentTime());
      await removeNoteIfEmpty(transaction, sourceId);

      const targetId = await getOrCreateNoteId(context, transaction, targetKey);
      await applyNoteEdit(context, transaction, targetId, { type: 'appendNodes', nodes });
      return { ...destination, nodes };
    }),
  );
}
