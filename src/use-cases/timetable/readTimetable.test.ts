import { listCachedClasses } from '@/database/classes';
import {
  buildEconomicsEvents,
  buildWeeklyEvents,
  createTimetableContext,
  syncEvents,
} from '@test/support/timetableFixtures';

const TOPICS = ['Cells', 'Blood', 'Nerves', 'Lungs', 'Kidneys', 'Skin', 'Bones', 'Glands'];

function buildTopicEvents(moduleTitle, start) {
  return buildWeeklyEvents(moduleTitle, start, TOPICS.length).map((event, index) => ({
    ...event,
    title: `${TOPICS[index]} - ${moduleTitle} - Lecture`,
  }));
}

describe('a repeated sync', () => {
  it('reuses the detected timetable of equal events', async () => {
    const context = await createTimetableContext(buildEconomicsEvents());
    const previousState = await syncEvents(context);

    const state = await syncEvents(context, buildEconomicsEvents());

    expect(state.sourceTimetable.detected).toBe(previousState.sourceTimetable.detected);
  });

  it('offers no module when a topic-first feed has only its last weeks', async () => {
    const events = buildTopicEvents('Physiology', '2026-10-05T10:00');
    const context = await createTimetableContext(events);

    const { offer } = await syncEvents(context, events.slice(-2));

    expect(offer.modules).toEqual([]);
  });
});

describe('a cancelled sync', () => {
  let context;
  beforeEach(async () => {
    context = await createTimetableContext(buildEconomicsEvents());
    context.timetableSync.store.subscribe(({ readTask }) => readTask?.cancel());
  });

  it('changes no class', async () => {
    await syncEvents(context, buildEconomicsEvents(11));

    expect(await listCachedClasses(context.database)).toHaveLength(10);
  });

  it('ends without a problem', async () => {
    expect(await syncEvents(context)).toMatchObject({ isSyncing: false, problem: null });
  });
});
