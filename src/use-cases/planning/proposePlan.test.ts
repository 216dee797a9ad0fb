import { listWeeks } from '@/database/weeks';
import { ESSAY_BRIEF } from '@dev/scenarios/sampleBriefs';
import { analyzeLines } from '@test/support/planningFixtures';
import { createTimetableContext } from '@test/support/timetableFixtures';

import { acceptPlan } from './acceptPlan';
import { proposePlan } from './proposePlan';

const ANALYSIS = analyzeLines(ESSAY_BRIEF);
// Today is 28 October 2026.
const REQUEST = {
  todoId: null,
  title: 'Essay',
  moduleId: null,
  dueDate: '2027-11-18',
  briefText: ESSAY_BRIEF,
  analysis: ANALYSIS,
  outline: ANALYSIS.outline,
};

describe('a proposal that is due after the last stored week', () => {
  it('stores no weeks', async () => {
    const context = await createTimetableContext();
    const weeks = await listWeeks(context.database);

    await proposePlan(context, REQUEST);

    expect(await listWeeks(context.database)).toEqual(weeks);
  });

  it('stores the weeks that it showed once it is accepted', async () => {
    const context = await createTimetableContext();
    const proposal = await proposePlan(context, REQUEST);

    await acceptPlan(context, proposal);

    expect(await listWeeks(context.database)).toMatchObject(
      proposal.weeks.map(({ startDate, label }) => ({ startDate, label })),
    );
  });
});
