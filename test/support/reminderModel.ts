// A second statement of the reminder rules, for the property test. It shares no code with the app.

const HOUR_MS = 3_600_000;
const OFFSET_DAYS = { assignment: [14, 7, 3, 1, 0], task: [1], reading: [0], revision: [0] };

function getLocalTime(day, dayOffset, hour, minute = 0) {
  return new Date(
    day.getFullYear(),
    day.getMonth(),
    day.getDate() + dayOffset,
    hour,
    minute,
  ).getTime();
}

function listTodoReminders({ id, type, title, dueDate, dueAt }) {
  const dueDay = dueAt ?? new Date(`${dueDate}T12:00`);
  return OFFSET_DAYS[type].map((offsetDays) => {
    const isEarlyDeadline = offsetDays === 0 && dueAt?.getHours() < 10;
    const time = isEarlyDeadline ? dueAt - HOUR_MS : getLocalTime(dueDay, -offsetDays, 9);
    return { kind: type, targetId: id, time, title };
  });
}

function listExamReminders({ id, startsAt }, hasRevision) {
  const countdown = (hasRevision ? [7, 6, 5, 4, 3, 2, 1] : []).map((offsetDays) => ({
    kind: 'revision',
    targetId: id,
    time: getLocalTime(startsAt, -offsetDays, 9),
  }));
  return [...countdown, { kind: 'exam', targetId: id, time: getLocalTime(startsAt, -1, 18) }];
}

function listRecallReminders({ id, createdAt }) {
  const minuteOfDay = createdAt.getHours() * 60 + createdAt.getMinutes();
  const clampedMinute = Math.min(Math.max(minuteOfDay, 9 * 60), 21 * 60);
  return [7, 14, 28].map((offsetDays) => ({
    kind: 'recall',
    targetId: id,
    time: getLocalTime(createdAt, offsetDays, 0, clampedMinute),
  }));
}

export function createReminderModel() {
  return {
    todos: [],
    exams: [],
    notes: [],
    deletedModuleIds: new Set(),
    disabledKinds: new Set(['recall']),
  };
}

/** Returns every future reminder of `model` in order of priority, without the limit. */
export function listModelReminders(model, now) {
  const isVisible = ({ isDeleted, moduleId }) =>
    !isDeleted && !model.deletedModuleIds.has(moduleId);
  const exams = model.exams.filter(isVisible);
  const todos = model.todos.filter((todo) => isVisible(todo) && !todo.isCompleted);
  const isRevisionFor = (todo, exam) => todo.type === 'revision' && todo.examId === exam.id;

  return [
    ...todos
      .filter((todo) => todo.dueDate && !exams.some((exam) => isRevisionFor(todo, exam)))
      .flatMap(listTodoReminders),
    ...exams.flatMap((exam) =>
      listExamReminders(
        exam,
        todos.some((todo) => isRevisionFor(todo, exam)),
      ),
    ),
    ...model.notes.filter(isVisible).flatMap(listRecallReminders),
  ]
    .filter(({ kind, time }) => time > now && !model.disabledKinds.has(kind))
    .sort(
      (first, second) =>
        (first.kind === 'recall') - (second.kind === 'recall') || first.time - second.time,
    );
}
