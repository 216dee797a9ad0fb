import { createManualDraft } from '@/domain/setup/manualSetup';
import { completeSetup } from '@/use-cases/timetable/completeSetup';

import { createTestContext } from './createTestContext';
import { buildSystemProfile } from './timetableFixtures';

/** Returns a context after manual set-up of `term` with the modules ECON201 and LAW204. */
export async function createManualSetupContext(term, now) {
  const context = await createTestContext({ now });
  const profile = buildSystemProfile('general-semesters', { numberedBreaks: 'none' });
  await completeSetup(
    context,
    createManualDraft(profile, [term], ['ECON201 Microeconomics', 'LAW204 Contract Law']),
  );
  return context;
}
