import { isDeepStrictEqual } from 'node:util';

/** An assignment has one plan, a source has one grade item, and a part has one grade. */
function getUniqueKey({ todoId, sourceId, gradeItemId, occurrenceId }) {
  if (todoId) return `plan ${todoId}`;
  if (sourceId) return `gradeItem ${sourceId}`;
  return gradeItemId && `grade ${gradeItemId} ${occurrenceId}`;
}

/**
 * The expected fields of every row outside a note, such as an exam, grade or calendar link, by id.
 * A plan has the `todoId` of its assignment, and `stepStates` by the title of each step. A step or
 * term has a record only while it is deleted. A record is replaced, never mutated.
 */
export class PlannerModel {
  #records;

  constructor(records = []) {
    this.#records = new Map(records);
  }

  clone() {
    return new PlannerModel(this.#records);
  }

  hasRecord(id) {
    return this.#records.has(id);
  }

  getRecord(id) {
    return this.#records.get(id);
  }

  /** Returns `id` and the later occurrences of its series. */
  listOccurrenceIdsFrom(id) {
    const first = this.#records.get(id);
    return [...this.#records]
      .filter(
        ([, { seriesId, dueDate }]) => seriesId === first.seriesId && dueDate >= first.dueDate,
      )
      .map(([occurrenceId]) => occurrenceId);
  }

  listIdsDeletedWith(id) {
    return [...this.#records.keys()].filter(
      (otherId) => this.#records.get(otherId).deletedWithId === id,
    );
  }

  updateRecord(id, changes) {
    this.#records.set(id, { ...this.#records.get(id), ...changes });
    if (!changes.moduleId) return;
    // A grade item follows its source to another module.
    for (const [itemId, { sourceId }] of this.#records) {
      if (sourceId === id) this.updateRecord(itemId, { moduleId: changes.moduleId });
    }
  }

  /** A `state` of null deletes the step. */
  setStepState(planId, title, state) {
    const stepStates = { ...this.#records.get(planId).stepStates, [title]: state };
    if (state === null) delete stepStates[title];
    this.updateRecord(planId, { stepStates });
  }

  restoreRecord(id) {
    const { planId, title, state, termName } = this.#records.get(id) ?? {};
    if (planId) this.setStepState(planId, title, state);
    if (planId || termName) this.#records.delete(id);
  }

  /** Restored later classes rejoin their series, unless `deletionTimes` has it or it is purged. */
  rejoinClassSeries(id, deletionTimes) {
    const { splitFromId, classesByDate } = this.#records.get(id) ?? {};
    if (!splitFromId) return;
    const source = this.#records.get(splitFromId);
    if (!source || deletionTimes.has(splitFromId)) {
      this.updateRecord(id, { splitFromId: null });
      return;
    }
    this.updateRecord(splitFromId, {
      classesByDate: { ...source.classesByDate, ...classesByDate },
    });
    this.#records.delete(id);
  }

  /** Returns the other records with the same unique key. */
  listSiblingIds(id) {
    const uniqueKey = getUniqueKey(this.#records.get(id) ?? {});
    return [...this.#records]
      .filter(
        ([otherId, record]) => uniqueKey && otherId !== id && getUniqueKey(record) === uniqueKey,
      )
      .map(([otherId]) => otherId);
  }

  mergeModules(sourceId, targetId) {
    for (const id of this.#listChildIds(sourceId)) this.updateRecord(id, { moduleId: targetId });
  }

  /** Also purges the record's children and the records that were deleted with it. */
  purgeRecord(id) {
    this.#records.delete(id);
    for (const childId of this.#listChildIds(id)) this.purgeRecord(childId);
    for (const otherId of this.listIdsDeletedWith(id)) this.purgeRecord(otherId);
  }

  listViolations(storedRecords, deletionTimes) {
    const ids = new Set([...this.#records.keys(), ...storedRecords.keys()]);
    return [...ids].flatMap((id) => {
      const record = this.#records.get(id);
      const expected = record && { ...record, isDeleted: deletionTimes.has(id) };
      const actual = storedRecords.get(id);
      return isDeepStrictEqual(actual, expected)
        ? []
        : `${id}: expected ${JSON.stringify(expected)}, received ${JSON.stringify(actual)}`;
    });
  }

  #listChildIds(parentId) {
    return [...this.#records]
      .filter(([, { moduleId, termId, todoId, planId, gradeItemId }]) =>
        [moduleId, termId, todoId, planId, gradeItemId].includes(parentId),
      )
      .map(([id]) => id);
  }
}
