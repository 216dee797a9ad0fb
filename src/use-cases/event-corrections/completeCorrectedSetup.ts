import type { SetupDraft } from '@/domain/setup/setupDraft';

import { listEventGroups, loadCorrectionState } from './loadEventGroups';
import { moveGroupAssessments } from './moveGroupAssessments';
import type { AppContext } from '../AppContext';
import { completeSetup } from '../timetable/completeSetup';

/** Completes set-up, then adds the exams and deadlines that the student has named as such. */
export async function completeCorrectedSetup(
  context: AppContext,
  draft: SetupDraft,
): Promise<void> {
  await completeSetup(context, draft);
  const { sourceTimetable } = draft;
  if (!sourceTimetable?.corrections.size) return;

  const feed = sourceTimetable.source === 'calendar' ? sourceTimetable.uncorrected : undefined;
  await context.database.runTransaction(async (transaction) => {
    for (const group of listEventGroups(await loadCorrectionState(transaction), feed)) {
      if (group.isCorrected)
        await moveGroupAssessments(transaction, context.services, group, group);
    }
  });
}
