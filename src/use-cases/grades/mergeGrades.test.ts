import { listGradeItems } from '@/database/grades';
import { createManualItem, listScores } from '@/domain/grades/gradeItem';
import { buildTodo } from '@test/support/buildTodo';
import { saveGrade } from '@test/support/saveGrade';
import { createSeriesTestContext } from '@test/support/seriesFixtures';

import { saveCredits, saveGradeItem } from './editGrades';
import { moduleGradesQuery } from './gradeQueries';
import { mergeModules } from '../modules/mergeModules';
import { addTodo } from '../todos/editTodos';

let context;
beforeEach(async () => {
  context = await createSeriesTestContext();
});

async function addGradedEssay(overrides = {}, points = 64) {
  const essay = buildTodo({ title: 'Essay', type: 'assignment', moduleId: 'law', ...overrides });
  await saveGrade(context, await addTodo(context, essay), points);
}

const readModule = () => moduleGradesQuery.read(context, 'law');
const listPoints = async () =>
  (await listGradeItems(context.database)).flatMap(listScores).map(({ points }) => points);

describe('merging modules', () => {
  const mergeIntoLaw = () => mergeModules(context, { sourceId: 'statistics', targetId: 'law' });

  it('moves an item that was added by hand', async () => {
    await saveGradeItem(context, createManualItem('statistics'), {
      title: 'Viva',
      weight: 5,
      parts: [],
    });

    await mergeIntoLaw();

    expect((await readModule()).items).toMatchObject([{ title: 'Viva' }]);
  });

  it.each([
    ['counts a result recorded in both once', 64, [64]],
    ['keeps different results with the same title', 58, [64, 58]],
  ])('%s', async (_, points, expectedPoints) => {
    await addGradedEssay();
    await addGradedEssay({ moduleId: 'statistics' }, points);

    await mergeIntoLaw();

    expect(await listPoints()).toEqual(expectedPoints);
  });

  it('keeps equal results of work due on different dates', async () => {
    await addGradedEssay({ dueDate: '2027-02-05' });
    await addGradedEssay({ dueDate: '2027-03-05', moduleId: 'statistics' });

    await mergeIntoLaw();

    expect(await listPoints()).toEqual([64, 64]);
  });

  it('takes the source credits if the target has none', async () => {
    await saveCredits(context, [{ id: 'statistics', credits: 15 }]);

    await mergeIntoLaw();

    expect((await readModule()).credits).toBe(15);
  });
});
