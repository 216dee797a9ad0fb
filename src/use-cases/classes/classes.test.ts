import { lightFormat } from 'date-fns/lightFormat';

import { listClassesBetween, listTimetableClasses } from '@/database/classes';
import { getNoteBody } from '@/database/noteBodies';
import { listTerms } from '@/database/terms';
import { listWeeks } from '@/database/weeks';
import { findWeekContaining } from '@/domain/calendar/week';
import { getPlainText } from '@/domain/document/documentText';
import { findNoteKey } from '@dev/scenarios/midTerm';
import { buildClassPattern } from '@test/support/classFixtures';
import { createManualSetupContext } from '@test/support/createManualSetupContext';
import { buildTerm, findModuleByCode } from '@test/support/timetableFixtures';

import { deleteSeriesClasses, restoreClasses } from './deleteClasses';
import {
  addClassSeries,
  editClassSeries,
  moveClass,
  resetMovedClass,
  setClassCancelled,
} from './editClasses';
import { listDeletedItems } from '../deleted-items/deletedItems';
import { deleteModule } from '../modules/deleteModule';
import { mergeModules } from '../modules/mergeModules';
import { processShares } from '../share-intake/processShares';
import { saveTerm } from '../terms/editTerms';

const RANGE = [new Date(2026, 0, 1), new Date(2028, 0, 1)];
/** Four teaching weeks. The clocks go back on 25 October, at the end of the break. */
const TERM = buildTerm('2026-10-05', 5, { breakStartDates: ['2026-10-19'] });
const ALL_WEDNESDAYS = ['10-07 09:00', '10-14 09:00', '10-28 09:00', '11-04 09:00'];
const AFTERNOON = { startMinute: 840, endMinute: 900 };

let context;
let term;
let moduleId;

beforeEach(async () => {
  context = await createManualSetupContext(TERM, new Date(2026, 9, 5, 8));
  [term] = await listTerms(context.database);
  moduleId = (await findModuleByCode(context, 'ECON201')).id;
});

function buildInput(overrides) {
  return { moduleId, termId: term.id, pattern: buildClassPattern(overrides) };
}

function addSeries(overrides) {
  return addClassSeries(context, buildInput(overrides));
}

function listClasses() {
  return listClassesBetween(context.database, ...RANGE);
}

async function listStartTimes() {
  return (await listClasses()).map(({ startsAt }) => lightFormat(startsAt, 'MM-dd HH:mm'));
}

async function addSeriesWithMove() {
  const key = { seriesId: await addSeries(), originalDate: '2026-10-14' };
  await moveClass(context, key, { ...buildClassPattern(AFTERNOON), date: '2026-10-20' });
  return key;
}

describe('addClassSeries', () => {
  it('schedules each teaching week at the same wall-clock time', async () => {
    await addSeries();

    expect(await listStartTimes()).toEqual(ALL_WEDNESDAYS);
  });

  it('schedules several weekdays', async () => {
    await addSeries({ weekdays: [1, 3, 5] });

    expect(await listClasses()).toHaveLength(12);
  });

  it.each([
    [{ kind: 'oddWeeks' }, ['10-07 09:00', '10-28 09:00']],
    [{ kind: 'evenWeeks' }, ['10-14 09:00', '11-04 09:00']],
    [{ kind: 'selectedWeeks', weekNumbers: [2, 3] }, ['10-14 09:00', '10-28 09:00']],
    [{ kind: 'once', date: '2026-10-24' }, ['10-24 09:00']],
  ])('follows the recurrence %j', async (recurrence, expectedTimes) => {
    await addSeries({ recurrence });

    expect(await listStartTimes()).toEqual(expectedTimes);
  });

  it('creates the week of a single class after the last term', async () => {
    await addSeries({ recurrence: { kind: 'once', date: '2027-01-05' } });

    expect(findWeekContaining(await listWeeks(context.database), '2027-01-05')).toBeDefined();
  });

  it.each([
    [{ weekdays: [] }, 'Choose at least one day.'],
    [{ endMinute: 540 }, 'The class must end after it starts.'],
    [{ recurrence: { kind: 'selectedWeeks', weekNumbers: [] } }, 'Choose at least one week.'],
  ])('refuses %j', async (overrides, userMessage) => {
    await expect(addSeries(overrides)).rejects.toMatchObject({ userMessage });
  });

  it('stores a blank room as none', async () => {
    await addSeries({ location: '  ' });

    expect((await listClasses())[0].location).toBeNull();
  });
});

describe('a series', () => {
  it('follows an edit of its term', async () => {
    await addSeries();

    await saveTerm(context, { ...term, weekCount: 3, breakStartDates: ['2026-10-12'] });

    expect(await listStartTimes()).toEqual(['10-07 09:00', '10-21 09:00']);
  });

  it('is hidden with its deleted module', async () => {
    await addSeries();

    await deleteModule(context, moduleId);

    expect(await listClasses()).toEqual([]);
  });

  it('follows its module into a merge', async () => {
    await addSeries();
    const targetId = (await findModuleByCode(context, 'LAW204')).id;

    await mergeModules(context, { sourceId: moduleId, targetId });

    expect((await listClasses()).map((item) => item.moduleId)).toEqual(Array(4).fill(targetId));
  });
});

it('files a share under the module of a class in progress', async () => {
  await addSeries();
  context.services.clock.setCurrentTime(new Date(2026, 9, 7, 9, 30));
  context.services.share.receiveShare([{ kind: 'text', text: 'Elasticity' }]);

  await processShares(context);

  const body = await getNoteBody(
    context.database,
    await findNoteKey(context, 'ECON201', '2026-10-07'),
  );
  expect(getPlainText(body)).toBe('Elasticity');
});

describe('one class', () => {
  it('moves into another week', async () => {
    await addSeriesWithMove();

    expect(await listStartTimes()).toEqual(ALL_WEDNESDAYS.with(1, '10-20 14:00'));
  });

  it('moves back', async () => {
    const key = await addSeriesWithMove();

    await resetMovedClass(context, key);

    expect(await listStartTimes()).toEqual(ALL_WEDNESDAYS);
  });

  it('stays moved when the room of its series changes', async () => {
    const { seriesId } = await addSeriesWithMove();

    await editClassSeries(context, { seriesId, fromDate: null }, buildInput({ location: 'LT 2' }));

    expect(await listStartTimes()).toContain('10-20 14:00');
  });

  it('is not listed twice when its series changes weekday', async () => {
    const { seriesId } = await addSeriesWithMove();

    await editClassSeries(context, { seriesId, fromDate: null }, buildInput({ weekdays: [4] }));

    expect(await listClasses()).toHaveLength(4);
  });

  describe('that is cancelled', () => {
    let key;

    beforeEach(async () => {
      key = { seriesId: await addSeries(), originalDate: '2026-10-07' };
      await setClassCancelled(context, key, true);
    });

    it('is omitted from the classes that other features read', async () => {
      expect(await listStartTimes()).toEqual(ALL_WEDNESDAYS.slice(1));
    });

    it('stays in the timetable', async () => {
      const [firstClass] = await listTimetableClasses(context.database, ...RANGE);

      expect(firstClass.occurrence.status).toBe('cancelled');
    });

    it('can be reinstated', async () => {
      await setClassCancelled(context, key, false);

      expect(await listStartTimes()).toEqual(ALL_WEDNESDAYS);
    });
  });
});

describe('a class and all later ones', () => {
  let range;

  beforeEach(async () => {
    range = { seriesId: await addSeries(), fromDate: '2026-10-28' };
  });

  it('move without the earlier ones', async () => {
    await editClassSeries(context, range, buildInput({ ...AFTERNOON, weekdays: [4] }));

    expect(await listStartTimes()).toEqual([
      '10-07 09:00',
      '10-14 09:00',
      '10-29 14:00',
      '11-05 14:00',
    ]);
  });

  it('move to an earlier weekday without losing the first', async () => {
    await editClassSeries(context, range, buildInput({ weekdays: [1] }));

    expect(await listStartTimes()).toEqual([
      '10-07 09:00',
      '10-14 09:00',
      '10-26 09:00',
      '11-02 09:00',
    ]);
  });

  it('are deleted without the earlier ones', async () => {
    await deleteSeriesClasses(context, range);

    expect(await listStartTimes()).toEqual(['10-07 09:00', '10-14 09:00']);
  });

  it('are one item in Recently deleted', async () => {
    await deleteSeriesClasses(context, range);

    expect(await listDeletedItems(context)).toMatchObject([{ title: 'Microeconomics lecture' }]);
  });

  it('rejoin their series when restored', async () => {
    await restoreClasses(context, await deleteSeriesClasses(context, range));

    await editClassSeries(context, { ...range, fromDate: '2026-10-14' }, buildInput(AFTERNOON));

    expect(await listStartTimes()).toEqual([
      '10-07 09:00',
      '10-14 14:00',
      '10-28 14:00',
      '11-04 14:00',
    ]);
  });

  it('can be edited after two deletions are restored in the order of deletion', async () => {
    const lastId = await deleteSeriesClasses(context, { ...range, fromDate: '2026-11-04' });
    const middleId = await deleteSeriesClasses(context, { ...range, fromDate: '2026-10-14' });
    await restoreClasses(context, lastId);
    await restoreClasses(context, middleId);

    await editClassSeries(context, range, buildInput(AFTERNOON));

    expect(await listStartTimes()).toEqual([
      '10-07 09:00',
      '10-14 09:00',
      '10-28 14:00',
      '11-04 14:00',
    ]);
  });

  it('leave nothing for an earlier term start when deleted from the first', async () => {
    await deleteSeriesClasses(context, { ...range, fromDate: '2026-10-07' });

    await saveTerm(context, { ...term, startDate: '2026-09-28' });

    expect(await listClasses()).toEqual([]);
  });
});

it('restores a whole deleted series', async () => {
  const deletedId = await deleteSeriesClasses(context, {
    seriesId: await addSeries(),
    fromDate: null,
  });

  await restoreClasses(context, deletedId);

  expect(await listStartTimes()).toEqual(ALL_WEDNESDAYS);
});
