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

const getDueDay = ({ dueDate, dueAt }) => dueAt ?? new Date(`${dueDate}T12:00`);
const getDueMorning = (day, dueAt) =>
  dueAt?.getHours() < 10 ? dueAt - HOUR_MS : getLocalTime(day, 0, 9);

/** `times` and `fallbacks` hold `[name, time]` pairs. */
function buildTodoSequence(todo, allTodos) {
  const { id, type, title, dueDate, dueAt, seriesId } = todo;
  const dueDay = getDueDay(todo);
  const earlierDayEnds = allTodos
    .filter((other) => seriesId && other.seriesId === seriesId && other.dueDate)
    .map((other) => getLocalTime(getDueDay(other), 1, 0))
    .filter((dayEnd) => dayEnd <= getLocalTime(dueDay, 0, 0));
  const morning = [0, getDueMorning(dueDay, dueAt)];
  const times = OFFSET_DAYS[type]
    .map((offset) => (offset === 0 ? morning : [offset, getLocalTime(dueDay, -offset, 9)]))
    .filter(([offset, time]) => offset === 0 || time >= Math.max(...earlierDayEnds));
  const lateTimes = dueAt
    ? [['lastHour', dueAt - HOUR_MS]]
    : [18, 23].map((hour) => [`hour${hour}`, getLocalTime(dueDay, 0, hour)]);
  const date = dueAt?.getTime() ?? dueDate;
  return { kind: type, targetId: id, title, date, times, fallbacks: [morning, ...lateTimes] };
}

function buildExamSequences({ id, startsAt }, hasRevision) {
  const subject = { targetId: id, date: startsAt.getTime() };
  const countdown = [7, 6, 5, 4, 3, 2, 1].map((offset) => [
    offset,
    getLocalTime(startsAt, -offset, 9),
  ]);
  return [
    { ...subject, kind: 'revision', times: hasRevision ? countdown : [] },
    {
      ...subject,
      kind: 'exam',
      times: [[1, getLocalTime(startsAt, -1, 18)]],
      fallbacks: [
        [0, getDueMorning(startsAt, startsAt)],
        ['lastHour', startsAt - HOUR_MS],
      ],
    },
  ];
}

function buildRecallSequence({ id, createdAt }) {
  const minuteOfDay = createdAt.getHours() * 60 + createdAt.getMinutes();
  const clampedMinute = Math.min(Math.max(minuteOfDay, 9 * 60), 21 * 60);
  const times = [7, 14, 28].map((offset) => [
    offset,
    getLocalTime(createdAt, offset, 0, clampedMinute),
  ]);
  return { kind: 'recall', targetId: id, date: createdAt.getTime(), times };
}

export function createReminderModel() {
  return {
    todos: [],
    exams: [],
    notes: [],
    deletedModuleIds: new Set(),
    disabledKinds: new Set(['recall']),
    pendingReminders: [],
    deliveredKeys: new Set(),
  };
}

function listSequences(model) {
  const isVisible = ({ isDeleted, moduleId }) =>
    !isDeleted && !model.deletedModuleIds.has(moduleId);
  const todos = model.todos.filter(isVisible);
  const openTodos = todos.filter(({ isCompleted }) => !isCompleted);
  const hasRevision = ({ id }) =>
    openTodos.some(({ type, examId }) => type === 'revision' && examId === id);

  return [
    ...openTodos.filter(({ dueDate }) => dueDate).map((todo) => buildTodoSequence(todo, todos)),
    ...model.exams.filter(isVisible).flatMap((exam) => buildExamSequences(exam, hasRevision(exam))),
    ...model.notes.filter(isVisible).map(buildRecallSequence),
  ].filter(({ kind }) => !model.disabledKinds.has(kind));
}

function listFutureReminders(model, { times, fallbacks = [], ...subject }, now) {
  const getKey = (name) => [subject.kind, subject.targetId, subject.date, name].join();
  const selectFuture = (namedTimes) =>
    namedTimes.flatMap(([name, time]) => {
      const key = getKey(name);
      if (model.deliveredKeys.has(key)) return [];
      if (time > now) return { ...subject, key, time };
      const missed = model.pendingReminders.find((reminder) => reminder.key === key);
      return missed ? { ...missed, time: Math.min(missed.time, now.getTime() + HOUR_MS / 4) } : [];
    });
  const reminders = selectFuture(times);
  const isFallbackDelivered = fallbacks.some(
    ([name]) => !new Map(times).has(name) && model.deliveredKeys.has(getKey(name)),
  );
  return reminders.length > 0 || isFallbackDelivered
    ? reminders
    : selectFuture(fallbacks).slice(0, 1);
}

/** Advances `model` to `now`. Returns every future reminder, and the time of each notification. */
export function reconcileModel(model, now) {
  for (const { key, time } of model.pendingReminders) {
    if (time <= now) model.deliveredKeys.add(key);
  }
  const reminders = listSequences(model)
    .flatMap((sequence) => listFutureReminders(model, sequence, now))
    .sort((first, second) => first.time - second.time);
  const times = reminders.map(({ time }) => time);
  const notificationTimes = times
    .filter(
      (time, index) =>
        times.lastIndexOf(time) - times.indexOf(time) < 2 || times.indexOf(time) === index,
    )
    .slice(0, 60);
  model.pendingReminders = reminders.filter(({ time }) => notificationTimes.includes(time));
  return { reminders, notificationTimes };
}
