import { listReviewLog } from '@/database/flashcardReviews';
import { RECALL_RATINGS } from '@/domain/flashcards/schedule';
import {
  answerFlashcard,
  setFlashcardSuspended,
  undoFlashcardAnswer,
} from '@/use-cases/flashcards/reviewFlashcard';

import { insertBlock } from './editingOperations';
import { buildParagraph, buildText } from '../../support/documentBuilders';
import { listAllFlashcards } from '../../support/flashcardFixtures';

async function chooseFlashcard(simulation) {
  return simulation.chooseFrom(await listAllFlashcards(simulation.context));
}

async function expectLogEntry(simulation, flashcardId, operation) {
  const { length } = await listReviewLog(simulation.context.database, flashcardId);
  await operation();
  simulation.model.planner.updateRecord(`log of ${flashcardId}`, { entryCount: length + 1 });
}

export const flashcardOperations = {
  async typeFlashcard(simulation) {
    const token = simulation.createToken();
    const highlight = { type: 'highlight', attrs: { flashcardId: token } };
    insertBlock(simulation, token, buildParagraph(token, buildText(' answer', highlight)));
  },

  async answerFlashcard(simulation) {
    const flashcard = await chooseFlashcard(simulation);
    await expectLogEntry(simulation, flashcard.id, () =>
      answerFlashcard(simulation.context, flashcard, simulation.chooseFrom(RECALL_RATINGS)),
    );
  },

  async undoFlashcardAnswer(simulation) {
    const { id } = await chooseFlashcard(simulation);
    await expectLogEntry(simulation, id, () => undoFlashcardAnswer(simulation.context, id));
  },

  async toggleFlashcardSuspension(simulation) {
    const { id, isSuspended } = await chooseFlashcard(simulation);
    await setFlashcardSuspended(simulation.context, id, !isSuspended);
    if (isSuspended) simulation.model.planner.purgeRecord(`suspension of ${id}`);
    else simulation.model.planner.updateRecord(`suspension of ${id}`, {});
  },
};
