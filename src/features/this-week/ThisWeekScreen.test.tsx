import { screen } from '@testing-library/react-native';

import { setModuleTermIds } from '@/database/moduleTerms';
import { listTerms } from '@/database/terms';
import { addModule } from '@/use-cases/modules/editModules';
import { saveTerm } from '@/use-cases/terms/editTerms';
import { findNoteKey, seedTimetable } from '@dev/scenarios/midTerm';
import { seedExams } from '@dev/scenarios/seedExams';
import { seedTodos } from '@dev/scenarios/seedTodos';
import { findButton } from '@test/support/appButtons';
import { renderApp } from '@test/support/renderApp';

async function renderWeek(editTimetable) {
  await renderApp({
    scenario: async (context) => {
      await seedTimetable(context);
      await editTimetable(context);
    },
  });
  await findButton(/^Statistics note/);
}

it('hides a module that has classes but was removed from the term', async () => {
  await renderWeek(async (context) => {
    const { moduleId } = await findNoteKey(context, 'ECON201');
    await setModuleTermIds(context.database, moduleId, []);
  });

  expect(screen.queryByText('Microeconomics')).toBeNull();
});

it('says on a card that its module has no classes this week', async () => {
  await renderWeek((context) => addModule(context, { code: null, title: 'Dissertation' }));

  expect(await findButton(/^Dissertation note/)).toHaveTextContent(/No classes this week$/);
});

it('links to the classes of a break week', async () => {
  await renderWeek(async (context) => {
    const [, spring] = await listTerms(context.database);
    await saveTerm(context, { ...spring, breakStartDates: ['2027-02-01'] });
  });

  expect(await findButton('Timetable, 9 classes')).toBeOnTheScreen();
});

it('names the module of a deadline in the agenda', async () => {
  await renderWeek(seedTodos);

  expect(await findButton(/^Thu · Problem set 3 · STAT210/)).toBeOnTheScreen();
});

it('dates an exam that is a week or more away in the agenda', async () => {
  await renderWeek(seedExams);

  expect(await findButton(/^15 Feb · Statistics exam/)).toBeOnTheScreen();
});
