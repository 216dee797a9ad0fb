import { buildTodo } from '@test/support/buildTodo';

import { parseQuickAdd } from './parseQuickAdd';
import {
  createDraftFromTodo,
  resolveTodoDraft,
  setDraftDeadline,
  setDraftExam,
  setDraftModule,
  setDraftRepeatRule,
} from './todoDraft';
import { NO_DEADLINE } from '../todos/todo';

const LAW = { id: 'law', code: 'LAW204', title: 'Contract Law' };
const LAW_EXAM = { id: 'lawExam', module: LAW };

function parseDraft({ text }) {
  const now = new Date(2027, 1, 3);
  return parseQuickAdd(text, { now, locale: 'en-GB', weeks: [], modules: [LAW] });
}

function resolveDraft(draft, defaults = {}) {
  return resolveTodoDraft(draft, parseDraft(draft), {
    defaults,
    upcomingExams: [LAW_EXAM],
  });
}

describe('resolveTodoDraft', () => {
  it('capitalizes a title from which spans were removed', () => {
    expect(resolveDraft({ text: 'LAW204 essay fri' }).title).toBe('Essay');
  });

  it('prefers a chosen type to an inferred one', () => {
    expect(resolveDraft({ text: 'essay', type: 'task' }).type).toBe('task');
  });

  it('prefers a typed module to the default', () => {
    expect(resolveDraft({ text: 'essay law204' }, { moduleId: 'statistics' }).moduleId).toBe('law');
  });

  it('links revision to the next exam of its module', () => {
    expect(resolveDraft({ text: 'past paper law204' }).examId).toBe('lawExam');
  });

  it('keeps the default exam whatever type the text implies', () => {
    const input = resolveDraft({ text: 'read notes' }, { moduleId: 'law', examId: 'resit' });

    expect(input.examId).toBe('resit');
  });

  it('unlinks the exam when the type is not revision', () => {
    expect(resolveDraft({ text: 'a', type: 'task', examId: 'lawExam' }).examId).toBeNull();
  });

  it('does not read a date in a saved title', () => {
    const draft = createDraftFromTodo(buildTodo({ title: 'Essay on Black Friday' }));

    expect(resolveDraft(draft)).toMatchObject({ title: 'Essay on Black Friday', dueDate: null });
  });
});

describe('setDraftDeadline', () => {
  it.each([
    ['moves a typed', { text: 'quiz weekly' }, [1]],
    [
      'keeps a saved',
      createDraftFromTodo(buildTodo({ repeatRule: { kind: 'weekly', weekdayIndexes: [5] } })),
      [5],
    ],
  ])('%s weekly rule when a Monday is chosen', (_, draft, expectedIndexes) => {
    const deadline = { dueDate: '2027-03-01', dueAt: null };

    const input = resolveDraft(setDraftDeadline(draft, parseDraft(draft), deadline));

    expect(input.repeatRule.weekdayIndexes).toEqual(expectedIndexes);
  });

  it('keeps the typed date in the title when no date is chosen', () => {
    const draft = { text: 'Essay on Black Friday' };

    const input = resolveDraft(setDraftDeadline(draft, parseDraft(draft), NO_DEADLINE));

    expect(input).toMatchObject({ title: 'Essay on Black Friday', dueDate: null });
  });

  it.each([
    ['essay on 9/11', 'essay on 9/11'],
    ['Essay due fri', 'Essay'],
    ['Essay 1 march', 'Essay'],
  ])('titles "%s" as "%s" when 1 March is chosen', (text, title) => {
    const deadline = { dueDate: '2027-03-01', dueAt: null };

    const input = resolveDraft(setDraftDeadline({ text }, parseDraft({ text }), deadline));

    expect(input).toMatchObject({ title, dueDate: '2027-03-01' });
  });
});

describe('setDraftRepeatRule', () => {
  it('keeps the typed word in the title when no rule is chosen', () => {
    const draft = { text: 'weekly report fri' };

    const input = resolveDraft(setDraftRepeatRule(draft, parseDraft(draft), null));

    expect(input).toMatchObject({
      title: 'Weekly report',
      dueDate: '2027-02-05',
      repeatRule: null,
    });
  });

  it('keeps the time of a typed rule when another rule is chosen', () => {
    const draft = { text: 'Quiz every friday at 5' };
    const repeatRule = { kind: 'weekly', intervalWeekCount: 2, weekdayIndexes: [5] };

    const input = resolveDraft(setDraftRepeatRule(draft, parseDraft(draft), repeatRule));

    expect(input).toMatchObject({ title: 'Quiz', dueAt: new Date(2027, 1, 3, 17) });
  });
});

describe('setDraftModule', () => {
  it('unlinks the exam of the previous module', () => {
    const draft = { text: 'a', type: 'revision', moduleId: 'law', examId: 'lawExam' };

    expect(resolveDraft(setDraftModule(draft, parseDraft(draft), 'statistics')).examId).toBeNull();
  });
});

describe('setDraftExam', () => {
  it('selects the module of the exam', () => {
    const draft = { text: 'revise' };

    expect(resolveDraft(setDraftExam(draft, parseDraft(draft), LAW_EXAM)).moduleId).toBe('law');
  });
});
