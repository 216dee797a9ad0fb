import { UserFacingError } from '@/domain/UserFacingError';

import type { AppContext } from '../AppContext';
import type { AppendedShare } from './appendShare';
import { getOrCreateNoteId } from '../note-storage/noteStorage';
import { applyNoteEdit } from '../notes/applyNoteEdit';
import { removeAppendedNodes } from '../notes/removeAppendedNodes';

export type ShareDestination = Omit<AppendedShare, 'nodes'>;

export function moveAppendedShare(
  context: AppContext,
  { module, week, nodes }: AppendedShare,
  destination: ShareDestination,
): Promise<AppendedShare> {
  const { database, noteSessions } = context;
  const sourceKey = { moduleId: module.id, weekId: week.id };
  const targetKey = { moduleId: destination.module.id, weekId: destination.week.id };

  return noteSessions.runWithNotesUnloaded([sourceKey], () =>
    database.runTransaction(async (transaction) => {
      if (!(await removeAppendedNodes(context, transaction, sourceKey, nodes))) {
        throw new UserFacingError('The source body no longer contains nodes', {
          userMessage: 'It has been edited since, so it wasn’t moved. Cut and paste it instead.',
        });
      }
      const targetId = await getOrCreateNoteId(context, transaction, targetKey);
      await applyNoteEdit(context, transaction, targetId, { type: 'appendNodes', nodes });
      return { ...destination, nodes };
    }),
  );
}
