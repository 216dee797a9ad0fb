import { isSameNoteKey } from '@/domain/notes/note';

import { PlannerModel } from './PlannerModel';

const SHARE_CONTAINERS = ['shareSlot', 'shareInbox'];
const SAVED_STATE = { previousContainers: [], previousSortKeys: [] };
const ABSENT_ITEM = { container: 'absent', sortKey: 0, ...SAVED_STATE };

function formatLocation({ container, moduleId, weekId, deletedNoteId }) {
  const isInNote = container === 'note' || container === 'undoEntry';
  return isInNote ? `${container} ${moduleId}/${weekId}/${deletedNoteId ?? 'live'}` : container;
}

/**
 * The expected location of every item: a block, image, stroke or share with a unique token.
 * Its `container` is `note`, `undoEntry`, `pdfInk`, `pdfSelection`,
 * `shareSlot`, `shareInbox` or `absent`, and its `sortKey`
 * orders the blocks of a note. Until a change is known to be saved, storage may instead match one
 * of the item's `previousContainers` and `previousSortKeys`.
 */
export class ContentModel {
  items = new Map();
  planner = new PlannerModel();
  /** By the id of each deleted item. */
  deletionTimes = new Map();

  clone() {
    const model = new ContentModel();
    model.items = new Map([...this.items].map(([token, item]) => [token, { ...item }]));
    model.planner = this.planner.clone();
    model.deletionTimes = new Map(this.deletionTimes);
    return model;
  }

  /** Records a change in the open note that may not be saved yet. */
  editItem(token, changes) {
    const item = this.items.get(token) ?? { ...ABSENT_ITEM, sortKey: changes.sortKey ?? 0 };
    const previousContainers = [...item.previousContainers, item.container];
    const previousSortKeys = [...item.previousSortKeys, item.sortKey];
    this.items.set(token, { ...item, ...changes, previousContainers, previousSortKeys });
  }

  /** Returns a key that sorts just before the block with `nextToken`, or by default after all. */
  createSortKey(nextToken) {
    const sortKeys = [...this.items.values()].map(({ sortKey }) => sortKey);
    if (!nextToken) return Math.max(0, ...sortKeys) + 1;
    const nextKey = this.items.get(nextToken).sortKey;
    return (Math.max(0, ...sortKeys.filter((sortKey) => sortKey < nextKey)) + nextKey) / 2;
  }

  addShare(token) {
    this.items.set(token, { ...ABSENT_ITEM, container: 'shareSlot' });
  }

  /** Records a saved change that moves the items, in order, to the end of a note. */
  appendItems(predicate, changes) {
    const entries = [...this.items].filter(([token, item]) => predicate(item, token));
    entries.sort(([, first], [, second]) => first.sortKey - second.sortKey);
    for (const [, item] of entries) {
      Object.assign(item, changes, SAVED_STATE, { sortKey: this.createSortKey() });
    }
  }

  updateNote(noteKey, changes) {
    this.appendItems((item) => isSameNoteKey(noteKey, item) && !item.deletedNoteId, changes);
  }

  markAllSaved() {
    for (const item of this.items.values()) Object.assign(item, SAVED_STATE);
  }

  mergeModules(sourceId, targetId) {
    this.appendItems(({ moduleId }) => moduleId === sourceId, { moduleId: targetId });
    this.planner.mergeModules(sourceId, targetId);
  }

  /** Of the records that share a unique key, at most one is not deleted. */
  deleteSiblings(id, now) {
    for (const siblingId of this.planner.listSiblingIds(id)) {
      if (!this.deletionTimes.has(siblingId)) this.deletionTimes.set(siblingId, now);
    }
  }

  restoreDeletedItem(id, now) {
    this.deletionTimes.delete(id);
    this.planner.restoreRecord(id);
    this.planner.rejoinClassSeries(id, this.deletionTimes);
    for (const occurrenceId of this.planner.listIdsDeletedWith(id)) {
      this.deletionTimes.delete(occurrenceId);
      this.planner.updateRecord(occurrenceId, { deletedWithId: null });
    }
    this.deleteSiblings(id, now);
    this.appendItems((item) => item.deletedNoteId === id, { deletedNoteId: null });
    this.appendItems((item) => item.entryId === id && item.attachmentToken, {
      container: 'pdfInk',
      entryId: null,
    });
    this.appendItems((item) => item.entryId === id, {
      container: 'note',
      entryId: null,
      deletedNoteId: null,
    });
  }

  purgeDeletedItem(id) {
    this.deletionTimes.delete(id);
    this.planner.purgeRecord(id);
    for (const [token, { moduleId, deletedNoteId, entryId }] of this.items) {
      if ([moduleId, deletedNoteId, entryId].includes(id)) this.items.delete(token);
    }
  }

  /** A share that is in no note yet belongs to the device, not to a backup. */
  restoreBackup(backupModel) {
    const isHeldShare = ([, { container }]) => SHARE_CONTAINERS.includes(container);
    const { items, planner, deletionTimes } = backupModel.clone();
    this.planner = planner;
    this.deletionTimes = deletionTimes;
    this.items = new Map([
      ...[...items].filter((entry) => !isHeldShare(entry)),
      ...[...this.items].filter(isHeldShare),
    ]);
    this.markAllSaved();
  }

  /** The timetable decides where a share goes, so the model follows it until it is in a note. */
  adoptShareLocations(storedItems, { isRefusalAllowed }) {
    for (const [token, item] of this.items) {
      if (!SHARE_CONTAINERS.includes(item.container)) continue;
      const [location] = storedItems.get(token) ?? [];
      if (location) Object.assign(item, location, { sortKey: this.createSortKey() });
      else if (isRefusalAllowed && item.container === 'shareSlot') this.items.delete(token);
    }
  }

  /** Call it after a restart, once `listViolations` has accepted `storedItems`. */
  discardUnsavedChanges(storedItems, now) {
    for (const [token, item] of this.items) {
      const [location = { container: 'absent' }] = storedItems.get(token) ?? [];
      Object.assign(item, { entryId: null }, location, SAVED_STATE);
      if (item.entryId && !this.deletionTimes.has(item.entryId)) {
        this.deletionTimes.set(item.entryId, now);
      }
    }
  }

  listViolations({ items, blockLists, records }) {
    const violations = this.#listLocationViolations(items);
    if (violations.length > 0) return violations;
    return [
      ...blockLists.flatMap((tokens) => this.#listOrderViolations(tokens)),
      ...this.planner.listViolations(records, this.deletionTimes),
    ];
  }

  #listOrderViolations(tokens) {
    let lastKey = 0;
    for (const token of tokens) {
      const { sortKey, previousSortKeys } = this.items.get(token);
      const laterKeys = [sortKey, ...previousSortKeys].filter((key) => key > lastKey);
      if (laterKeys.length === 0) return [`${token}: out of order in ${tokens.join(', ')}`];
      lastKey = Math.min(...laterKeys);
    }
    return [];
  }

  /** Describes each item that is lost, duplicated, misplaced or back after its deletion. */
  #listLocationViolations(storedItems) {
    const tokens = new Set([...this.items.keys(), ...storedItems.keys()]);
    return [...tokens].flatMap((token) => {
      const item = this.items.get(token) ?? ABSENT_ITEM;
      // The app deletes a PDF's ink some time after the last note that can show it.
      const attachment = this.items.get(item.attachmentToken) ?? ABSENT_ITEM;
      if (item.attachmentToken && attachment.container === 'absent') return [];
      const expected = [item.container, ...item.previousContainers].map((container) =>
        formatLocation({ ...item, container }),
      );
      const actual = storedItems.get(token)?.map(formatLocation).join(' and ') ?? 'absent';
      return expected.includes(actual)
        ? []
        : `${token}: expected ${expected.join(' or ')}, received ${actual}`;
    });
  }

  /** An item that has been in storage once must never be absent again. */
  markStoredItems(storedItems) {
    for (const token of storedItems.keys()) {
      const item = this.items.get(token);
      item.previousContainers = item.previousContainers.filter((name) => name !== 'absent');
    }
  }
}
