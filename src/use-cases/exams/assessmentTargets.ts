import type { QueryExecutor } from '@/database/Database';
import { listAllExams, updateExam } from '@/database/exams';
import { listTodos, updateTodo } from '@/database/todos';
import {
  type Assessment,
  type AssessmentRecord,
  type AssessmentTarget,
  type Booking,
  parseStart,
  serializeStart,
} from '@/domain/exams/assessment';
import { formatExamTitle, toDeadline } from '@/domain/exams/exam';
import { MAX_TODO_TITLE_LENGTH } from '@/domain/todos/todo';

/** Returns every exam, every dated to-do except revision, and any other that one of `records` links to. */
export async function listTargets(
  executor: QueryExecutor,
  records: readonly AssessmentRecord[],
): Promise<AssessmentTarget[]> {
  const examTargets = (await listAllExams(executor)).map((exam): AssessmentTarget => ({
    kind: 'exam',
    id: exam.id,
    title: formatExamTitle(exam),
    moduleId: exam.module.id,
    start: serializeStart(exam),
    location: exam.location,
    isCancelled: exam.isCancelled,
    isCompleted: false,
    todoType: null,
  }));
  const recordsByTargetId = new Map(records.map((record) => [record.targetId, record]));
  const todoTargets = (await listTodos(executor))
    .filter(({ id, type }) => type !== 'revision' || recordsByTargetId.has(id))
    .flatMap((todo): AssessmentTarget | [] => {
      const start =
        todo.dueAt?.toISOString() ?? todo.dueDate ?? recordsByTargetId.get(todo.id)?.start;
      if (!start) return [];
      return {
        kind: 'deadline',
        id: todo.id,
        title: todo.title,
        moduleId: todo.moduleId,
        start,
        location: null,
        isCancelled: todo.isCancelled,
        isCompleted: todo.completedAt !== null,
        todoType: todo.type,
      };
    });
  return [...examTargets, ...todoTargets];
}

export function moveTarget(
  transaction: QueryExecutor,
  { kind, id }: AssessmentTarget,
  { start, location }: Booking,
): Promise<void> {
  const time = parseStart(start);
  return kind === 'exam'
    ? updateExam(transaction, id, { ...time, location })
    : updateTodo(transaction, id, toDeadline(time));
}

export function setTargetCancelled(
  transaction: QueryExecutor,
  { kind, id }: AssessmentTarget,
  isCancelled: boolean,
): Promise<void> {
  return (kind === 'exam' ? updateExam : updateTodo)(transaction, id, { isCancelled });
}

export function getTodoTitle({ title }: Assessment): string {
  return title.slice(0, MAX_TODO_TITLE_LENGTH) || 'Hand-in';
}
