import { addDays } from 'date-fns/addDays';

import { listAssessmentRecords } from '@/database/assessmentRecords';
import { listExams } from '@/database/exams';
import { listTodos } from '@/database/todos';
import { addCalendarDays, toCalendarDate } from '@/domain/calendar/calendarDate';
import { importAssessments } from '@/use-cases/exams/importAssessments';
import { syncFeed } from '@/use-cases/exams/syncAssessments';

import { chooseModule } from './noteOperations';
import { listCandidates } from '../../support/examFixtures';

const DAYS_UNTIL_DUE = 21;
const PLATFORM_SOURCE = { sourceId: 'platform:canvas', platform: 'canvas' };
const EXAM_SOURCE = { sourceId: 'examCalendar' };

/** Lists all that the source has ever published, so that no deleted or purged item may return. */
async function loadFeed({ context }, source) {
  const assessments = (await listAssessmentRecords(context.database))
    .filter(({ sourceId }) => sourceId === source.sourceId)
    .map(({ kind, eventId, title, module, start, location }) => ({
      kind,
      eventId,
      durationMinutes: null,
      title,
      module,
      start,
      location,
    }));
  return { ...source, assessments, cancellations: [] };
}

/** Runs without faults, because the import is already committed and the model must record it. */
async function findTargetId({ context, device }, { eventId }) {
  const records = await device.faults.runWithoutFaults(() =>
    listAssessmentRecords(context.database),
  );
  return records.find((record) => record.eventId === eventId).targetId;
}

/** Returns an imported one of `targets`, and its entry in `feed`. */
async function chooseImportedTarget(simulation, feed, targets) {
  const records = await listAssessmentRecords(simulation.context.database);
  return simulation.chooseFrom(
    records.flatMap(({ targetId, eventId }) => {
      const target = targets.find(({ id }) => id === targetId);
      const assessment = feed.assessments.find((entry) => entry.eventId === eventId);
      return target && assessment ? { target, assessment } : [];
    }),
  );
}

function buildDeadline(simulation) {
  const token = simulation.createToken();
  return {
    kind: 'deadline',
    eventId: token,
    durationMinutes: null,
    title: `Essay ${token}`,
    module: { matchKey: token, code: null, title: token },
    start: toCalendarDate(addDays(simulation.now, DAYS_UNTIL_DUE)),
    location: null,
  };
}

async function importNewEntry(simulation, source, assessment, moduleId, courses) {
  const feed = await loadFeed(simulation, source);
  feed.assessments.push(assessment);
  const choices = (await listCandidates(simulation.context, feed)).map((candidate) =>
    candidate.assessment === assessment ? { ...candidate, isSelected: true, moduleId } : candidate,
  );
  await importAssessments(simulation.context, [feed], choices, courses);
}

async function expectDeadline(simulation, deadline, moduleId) {
  const fields = { moduleId, title: deadline.title, dueDate: deadline.start };
  simulation.model.planner.updateRecord(await findTargetId(simulation, deadline), fields);
}

/** Each of these is one transaction, so one that rejects must change nothing. */
export const importOperations = {
  async importDeadline(simulation) {
    const { id: moduleId } = await chooseModule(simulation);
    const deadline = buildDeadline(simulation);
    const course = {
      sourceId: PLATFORM_SOURCE.sourceId,
      courseKey: deadline.module.matchKey,
      moduleId,
      isAccepted: true,
    };
    await importNewEntry(simulation, PLATFORM_SOURCE, deadline, moduleId, [course]);
    await expectDeadline(simulation, deadline, moduleId);
  },

  /** One deadline moves, and its course gains another. */
  async syncDeadlines(simulation) {
    const feed = await loadFeed(simulation, PLATFORM_SOURCE);
    const todos = await listTodos(simulation.context.database);
    const { target, assessment } = await chooseImportedTarget(simulation, feed, todos);
    const deadline = { ...buildDeadline(simulation), module: assessment.module };
    assessment.start = addCalendarDays(assessment.start, 1);
    feed.assessments.push(deadline);
    await syncFeed(simulation.context, feed);
    simulation.model.planner.updateRecord(target.id, { dueDate: assessment.start });
    await expectDeadline(simulation, deadline, target.moduleId);
  },

  async importExam(simulation) {
    const { id: moduleId } = await chooseModule(simulation);
    const startsAt = addDays(simulation.now, DAYS_UNTIL_DUE);
    const location = simulation.createToken();
    const exam = {
      ...buildDeadline(simulation),
      kind: 'exam',
      start: startsAt.toISOString(),
      location,
    };
    await importNewEntry(simulation, EXAM_SOURCE, exam, moduleId);
    simulation.model.planner.updateRecord(await findTargetId(simulation, exam), {
      moduleId,
      startsAt,
      location,
    });
  },

  async syncExamRoom(simulation) {
    const feed = await loadFeed(simulation, EXAM_SOURCE);
    const exams = await listExams(simulation.context.database);
    const { target, assessment } = await chooseImportedTarget(simulation, feed, exams);
    assessment.location = simulation.createToken();
    await syncFeed(simulation.context, feed);
    simulation.model.planner.updateRecord(target.id, { location: assessment.location });
  },
};
