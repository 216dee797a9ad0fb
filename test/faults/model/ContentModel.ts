import { isSameNoteKey } from '@/domain/notes/note';

const SHARE_CONTAINERS = ['shareSlot', 'shareInbox'];

function formatLocation({ container, moduleId, weekId, deletedNoteId }) {
  const isInNote = container === 'note' || container === 'undoEntry';
  return isInNote ? `${container} ${moduleId}/${weekId}/${deletedNoteId ?? 'live'}` : container;
}

/**
 * The expected location of every item: a block, picture, stroke or share with a unique token.
 * Its `container` is `note`, `undoEntry`, `shareSlot`, `shareInbox` or `absent`. Until a change is
 * known to be saved, storage may instead hold the item in one of its `previousContainers`.
 */
export class ContentModel {
  items = new Map();
  /** By the id of a deleted module, note or undo entry. */
  deletionTimes = new Map();

  clone() {
    const model = new ContentModel();
    model.items = new Map([...this.items].map(([token, item]) => [token, { ...item }]));
    model.deletionTimes = new Map(this.deletionTimes);
    return model;
  }

  /** Records a change in the open note that may not be saved yet. */
  editItem(token, changes) {
    const item = this.items.get(token) ?? { container: 'absent', previousContainers: [] };
    const previousContainers = [...item.previousContainers, item.container];
    this.items.set(token, { ...item, ...changes, previousContainers });
  }

  addShare(token) {
    this.items.set(token, { container: 'shareSlot', previousContainers: [] });
  }

  /** Records a change that must be in storage. */
  updateItems(predicate, changes) {
    for (const [token, item] of this.items) {
      if (predicate(item, token)) Object.assign(item, changes, { previousContainers: [] });
    }
  }

  updateNote(noteKey, changes) {
    this.updateItems((item) => isSameNoteKey(noteKey, item) && !item.deletedNoteId, changes);
  }

  markAllSaved() {
    this.updateItems(() => true, {});
  }

  restoreDeletedItem(id) {
    this.deletionTimes.delete(id);
    this.updateItems((item) => item.deletedNoteId === id, { deletedNoteId: null });
    this.updateItems((item) => item.entryId === id, {
      container: 'note',
      entryId: null,
      deletedNoteId: null,
    });
  }

  purgeDeletedItem(id) {
    this.deletionTimes.delete(id);
    for (const [token, { moduleId, deletedNoteId, entryId }] of this.items) {
      if ([moduleId, deletedNoteId, entryId].includes(id)) this.items.delete(token);
    }
  }

  /** A share that is in no note yet belongs to the device, not to a backup. */
  restoreBackup(backupModel) {
    const isHeldShare = ([, { container }]) => SHARE_CONTAINERS.includes(container);
    const { items, deletionTimes } = backupModel.clone();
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
      if (location) Object.assign(item, location);
      else if (isRefusalAllowed && item.container === 'shareSlot') this.items.delete(token);
    }
  }

  /** Call it after a restart, once `listViolations` has accepted `storedItems`. */
  discardUnsavedChanges(storedItems, now) {
    for (const [token, item] of this.items) {
      const [location = { container: 'absent' }] = storedItems.get(token) ?? [];
      Object.assign(item, { entryId: null }, location, { previousContainers: [] });
      if (item.entryId && !this.deletionTimes.has(item.entryId)) {
        this.deletionTimes.set(item.entryId, now);
      }
    }
  }

  /** Describes each item that is lost, duplicated, misplaced or back after its deletion. */
  listViolations(storedItems) {
    const tokens = new Set([...this.items.keys(), ...storedItems.keys()]);
    return [...tokens].flatMap((token) => {
      const item = this.items.get(token) ?? { container: 'absent', previousContainers: [] };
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
