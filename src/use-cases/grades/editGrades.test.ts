import { listGradeItems } from '@/database/grades';
import { listOpenTodos } from '@/database/todos';
import { listScores } from '@/domain/grades/gradeItem';
import { exportBackupBytes, restoreBackupBytes } from '@test/support/backupFixtures';
import { buildTodo } from '@test/support/buildTodo';
import { saveGrade } from '@test/support/saveGrade';
import {
  addSeries,
  createSeriesTestContext,
  EVERY_FRIDAY,
  listSortedTodos,
  setWeeks,
} from '@test/support/seriesFixtures';

import { deleteGradeItem, restoreGrade, restoreGradeItem } from './editGrades';
import { gradedYearsQuery, gradeSourcesQuery, moduleGradesQuery } from './gradeQueries';
import {
  listDeletedItems,
  purgeDeletedItems,
  restoreDeletedItem,
} from '../deleted-items/deletedItems';
import { deleteExam } from '../exams/deleteExam';
import { saveExam } from '../exams/saveExam';
import { deleteModule } from '../modules/deleteModule';
import { deleteTodoAndLater, editTodoAndLater } from '../todos/editSeries';
import { addTodo, deleteTodo, editTodo, restoreTodo } from '../todos/editTodos';
import { loadActiveTodoItems } from '../todos/loadTodoListItems';
import { refreshAllSeries } from '../todos/refreshSeries';
import { setTodoCompleted } from '../todos/setTodoCompleted';

const ESSAY = { title: 'Essay', type: 'assignment', moduleId: 'law' };
const EXAM = { moduleId: 'law', startsAt: new Date(2027, 4, 21), isAllDay: true, format: 'essay' };

let context;
beforeEach(async () => {
  context = await createSeriesTestContext();
});

async function addGradedEssay(overrides = {}, points = 64) {
  const todoId = await addTodo(context, buildTodo({ ...ESSAY, ...overrides }));
  return { todoId, ...(await saveGrade(context, todoId, points)) };
}

const editEssay = (id, overrides) =>
  editTodo(context, id, buildTodo({ ...ESSAY, id, ...overrides }));
const readModule = (moduleId = 'law') => moduleGradesQuery.read(context, moduleId);
const purgeAll = async () => purgeDeletedItems(context, await listDeletedItems(context));
const listDeletedTitles = async () => (await listDeletedItems(context)).map(({ title }) => title);
const listPoints = async () =>
  (await listGradeItems(context.database)).flatMap(listScores).map(({ points }) => points);

describe('a graded assignment', () => {
  let todoId;
  beforeEach(async () => {
    ({ todoId } = await addGradedEssay());
  });

  it('shows its weight in the to-do list', async () => {
    expect(await loadActiveTodoItems(context)).toMatchObject([{ description: '40%' }]);
  });

  it('is completed', async () => {
    expect(await listOpenTodos(context.database)).toEqual([]);
  });

  it('stays reopened when its grade is corrected', async () => {
    await setTodoCompleted(context, todoId, false);

    await saveGrade(context, todoId, 66);

    expect(await listOpenTodos(context.database)).toMatchObject([{ id: todoId }]);
  });

  it('keeps its last title after the to-do is purged', async () => {
    await editEssay(todoId, { title: 'Report' });
    await deleteTodo(context, todoId);

    await purgeAll();

    expect(await readModule()).toMatchObject({
      items: [{ title: 'Report' }],
      result: { average: 64 },
    });
  });

  it('survives the purge of a module that it has left', async () => {
    await editEssay(todoId, { moduleId: 'statistics' });
    await deleteModule(context, 'law');

    await purgeAll();

    expect((await readModule('statistics')).result.average).toBe(64);
  });

  it('stays in its module if the to-do becomes a task without one', async () => {
    await editEssay(todoId, { moduleId: null, type: 'task' });

    expect((await readModule()).result.average).toBe(64);
  });

  it('has its backed-up title and module after a restore over a later edit', async () => {
    const backupBytes = await exportBackupBytes(context);
    await editEssay(todoId, { title: 'Report', moduleId: 'statistics' });

    await restoreBackupBytes(context, backupBytes);

    expect((await readModule('law')).items).toMatchObject([{ title: 'Essay' }]);
  });

  it('is not offered again after the to-do is restored', async () => {
    await deleteTodo(context, todoId);

    await restoreTodo(context, todoId);

    expect(await gradeSourcesQuery.read(context, 'law')).toEqual([]);
  });

  it('takes no share of a series that it starts', async () => {
    await editEssay(todoId, { repeatRule: EVERY_FRIDAY });

    await saveGrade(context, (await listSortedTodos(context))[1].id, 80, 30);

    expect((await readModule()).result).toMatchObject({ totalWeight: 70, gradedShare: 50 });
  });

  it('leaves the year while its module is deleted', async () => {
    await deleteModule(context, 'law');

    expect(await gradedYearsQuery.read(context)).toMatchObject([
      { modules: [{ id: 'statistics' }] },
    ]);
  });
});

it('leaves an assignment open when it has only a weight', async () => {
  const { todoId } = await addGradedEssay({}, null);

  expect(await listOpenTodos(context.database)).toMatchObject([{ id: todoId }]);
});

describe('a graded exam', () => {
  let examId;
  beforeEach(async () => {
    examId = await saveExam(context, EXAM);
    await saveGrade(context, examId, 71);
  });

  it('follows an edit of the exam', async () => {
    await saveExam(context, { ...EXAM, moduleId: 'statistics', name: 'Paper 2' }, examId);

    expect((await readModule('statistics')).items).toMatchObject([{ title: 'Paper 2' }]);
  });

  it('outlives the exam', async () => {
    await deleteExam(context, examId);

    await purgeAll();

    expect(await listPoints()).toEqual([71]);
  });
});

describe('a series of four with two grades', () => {
  let occurrences;
  beforeEach(async () => {
    occurrences = await addSeries(context);
    await saveGrade(context, occurrences[0].id, 60);
    await saveGrade(context, occurrences[1].id, 80);
  });

  it('has two open occurrences', async () => {
    expect(await listOpenTodos(context.database)).toHaveLength(2);
  });

  it('has half of its weight graded', async () => {
    expect((await readModule()).result).toMatchObject({ average: 70, gradedShare: 20 });
  });

  it('shows the share of each occurrence in the to-do list', async () => {
    expect((await loadActiveTodoItems(context))[0].description).toBe('10%');
  });

  it('shares the weight of deleted ungraded occurrences between the rest', async () => {
    await deleteTodoAndLater(context, occurrences[2].id);

    expect((await readModule()).result.gradedShare).toBe(40);
  });

  it('keeps the grade of an occurrence that a new break cancels', async () => {
    await setWeeks(context, 'TBBTT-NN');

    await refreshAllSeries(context);

    expect(await listPoints()).toEqual([60, 80]);
  });

  it('follows the series to another module', async () => {
    await editTodoAndLater(context, occurrences[0].id, {
      ...occurrences[0],
      moduleId: 'statistics',
    });

    expect((await readModule('statistics')).result.average).toBe(70);
  });

  it('outlives the series', async () => {
    await deleteTodoAndLater(context, occurrences[0].id);

    await purgeAll();

    expect(await listPoints()).toEqual([60, 80]);
  });
});

describe('Recently deleted', () => {
  let todoId;
  let itemId;
  beforeEach(async () => {
    ({ todoId, itemId } = await addGradedEssay());
  });

  it('lists a cleared grade', async () => {
    await saveGrade(context, todoId, null);

    expect(await listDeletedTitles()).toEqual(['Essay: 64%']);
  });

  it.each([
    ['grade', () => saveGrade(context, todoId, null), 'Essay: 70%'],
    ['item', () => deleteGradeItem(context, itemId), 'Essay'],
  ])('exchanges a restored %s for its replacement', async (_, deleteOriginal, expectedTitle) => {
    await deleteOriginal();
    await saveGrade(context, todoId, 70);

    await restoreDeletedItem(context, (await listDeletedItems(context))[0]);

    expect(await listPoints()).toEqual([64]);
    expect(await listDeletedTitles()).toEqual([expectedTitle]);
  });

  it('counts a restored item instead of its later grade within a series', async () => {
    await deleteGradeItem(context, itemId);
    await editEssay(todoId, { repeatRule: EVERY_FRIDAY });
    await saveGrade(context, todoId, 70);

    await restoreGradeItem(context, itemId);

    expect(await listPoints()).toEqual([64]);
  });

  it('keeps a grade that is restored twice', async () => {
    const { deletedGradeIds } = await saveGrade(context, todoId, null);
    await restoreGrade(context, deletedGradeIds[0]);

    await restoreGrade(context, deletedGradeIds[0]);

    expect(await listPoints()).toEqual([64]);
  });
});
