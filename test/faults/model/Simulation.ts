import { ContentModel } from './ContentModel';
import { readStorage } from './readStorage';
import { DeadlockError, runUntilSettled, SimulatedDevice } from './SimulatedDevice';
import { createTimetableContext } from '../../support/timetableFixtures';

/** During an ECON201 lecture, so that a share needs no choice of module. */
export const START_TIME = new Date(2026, 9, 26, 10, 5);

/** The operation does not apply to the current state, for example because no note is open. */
class PreconditionError extends Error {}

export function assertPrecondition(isMet) {
  if (!isMet) throw new PreconditionError();
}

/** Runs operations on a device and on the model, and compares the two after each. */
export class Simulation {
  model = new ContentModel();
  /** Each exported file, with the model at that time. */
  backups = [];
  /** The model that each restore replaced, by the time of the restore. */
  replacedModels = new Map();
  lastDeletion = null;
  #storage;
  #choices = [];
  #tokenCount = 0;
  /** The model if the current operation took effect although it rejected. */
  #alternativeModel = null;

  static async create() {
    const context = await createTimetableContext();
    context.services.clock.setCurrentTime(START_TIME);
    const simulation = new Simulation();
    simulation.device = new SimulatedDevice(context);
    await simulation.device.restartApp();
    return simulation;
  }

  get context() {
    return this.device.context;
  }

  get now() {
    return this.context.services.clock.getCurrentTime();
  }

  get assetTokens() {
    return this.#storage.assetTokens;
  }

  createToken() {
    this.#tokenCount += 1;
    return `token${this.#tokenCount}`;
  }

  /** Consumes one of the step's random numbers. */
  chooseFrom(candidates) {
    assertPrecondition(candidates.length > 0);
    return candidates[this.#choices.pop() % candidates.length];
  }

  /** If `promise` rejects, storage must hold either all of `updateModel`'s change or none. */
  async expectAtomicChange(promise, updateModel) {
    try {
      const result = await promise;
      updateModel(this.model, result);
    } catch (error) {
      this.#alternativeModel = this.model.clone();
      updateModel(this.#alternativeModel);
      throw error;
    }
  }

  /** Everything must be in storage after `operation`, unless a fault occurs during it. */
  async expectAllSaved(operation) {
    const { failedCallCount } = this.device.faults;
    await operation();
    if (this.device.faults.failedCallCount === failedCallCount) this.model.markAllSaved();
  }

  /** Returns `skipped`, `completed`, `failedWrite` or `crashed`. Rejects on a violation. */
  async runStep(operation, { choices = [], fault = null } = {}) {
    const { faults } = this.device;
    this.#choices = [...choices];
    this.#alternativeModel = null;
    this.context.services.clock.advanceTime(1000);
    if (fault) faults.armFault(fault);

    const status = await this.#runOperation(operation);
    this.#storage = await faults.runWithoutFaults(() => readStorage(this.context));
    this.#assertStorageMatches({ isRefusalAllowed: status === 'failedWrite' });
    if (status === 'crashed') {
      this.model.discardUnsavedChanges(this.#storage.items, this.now);
      await this.device.restartApp();
    }
    return status;
  }

  async #runOperation(operation) {
    const { faults } = this.device;
    const { failedCallCount } = faults;
    const [{ reason: error }] = await Promise.allSettled([runUntilSettled(operation(this))]);
    const [reportedError] = this.context.services.diagnostics.reportedErrors.splice(0);

    if (error instanceof DeadlockError) throw error;
    if (faults.hasCrashed) return 'crashed';
    if (faults.failedCallCount > failedCallCount) return 'failedWrite';
    if (error instanceof PreconditionError) return 'skipped';
    if (error || reportedError) throw error ?? reportedError;
    return 'completed';
  }

  #assertStorageMatches(options) {
    const { items, inconsistencies } = this.#storage;
    const candidates = [this.model, this.#alternativeModel].filter(Boolean);
    for (const model of candidates) model.adoptShareLocations(items, options);
    const matchingModel = candidates.find(
      (model) => model.listViolations(this.#storage).length === 0,
    );
    if (!matchingModel) throw new Error(this.model.listViolations(this.#storage).join('\n'));
    if (inconsistencies.length > 0) throw new Error(inconsistencies.join('\n'));
    this.model = matchingModel;
    this.model.markStoredItems(items);
  }
}
