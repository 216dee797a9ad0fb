import { cleanUpRestoreFiles } from '@/use-cases/backup/restoreFiles';
import { launchApp } from '@/use-cases/launch/launchApp';
import { FakeAppLifecycle } from '@dev/fakes/FakeAppLifecycle';

import { FaultInjector } from './FaultInjector';
import { FakeEditorPage } from '../../support/FakeEditorPage';

/** A page's message is still in transit when the next operation starts. */
export const BRIDGE_LATENCY_MS = 5;
const MAX_TIMER_COUNT = 1000;

/** Every fake resolves in microtasks, so only timers remain afterwards. */
function flushMicrotasks() {
  return new Promise(setImmediate);
}

/** Fires Jest's fake timers in order until `promise` settles. Rejects if it never does. */
export async function runUntilSettled(promise) {
  let isSettled = false;
  void Promise.allSettled([promise]).then(() => (isSettled = true));
  for (let timerCount = 0; timerCount < MAX_TIMER_COUNT; timerCount += 1) {
    await flushMicrotasks();
    if (isSettled) return promise;
    jest.advanceTimersToNextTimer();
  }
  throw new DeadlockError(`promise is still pending after ${MAX_TIMER_COUNT} timers`);
}

export class DeadlockError extends Error {}

export function waitForTimeout(delayMs) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** The app without its screens: it connects the open note to an editor page, as the note pane does. */
export class SimulatedDevice {
  faults = new FaultInjector();
  isPageSuspended = false;

  constructor(context) {
    this.context = context;
    for (const name of ['sqlDriver', 'fileStorage', 'share']) {
      context.services[name].failures = this.faults;
    }
  }

  get session() {
    return this.context.noteSessions.store.getState().session;
  }

  /** Discards everything in memory without saving, then launches the app on the same files. */
  async restartApp() {
    const { database, services } = this.context;
    jest.clearAllTimers();
    await database.close();
    this.faults.reset();

    this.context = await launchApp({ ...services, appLifecycle: new FakeAppLifecycle() });
    await cleanUpRestoreFiles(this.context);
    this.mountPage();
    this.context.noteSessions.store.subscribe(({ session }, { session: previousSession }) => {
      if (session === previousSession) return;
      previousSession?.editor.sendMessage({ type: 'close' });
      session?.attachEditor(this.page.postMessage, {});
    });
  }

  mountPage() {
    const { noteSessions } = this.context;
    noteSessions.closeEditorInstances();
    this.isPageSuspended = false;
    this.page = new FakeEditorPage((message) =>
      setTimeout(() => noteSessions.receivePageMessage(message), BRIDGE_LATENCY_MS),
    );
    this.session?.attachEditor(this.page.postMessage, {});
  }

  setPageSuspended(isSuspended) {
    if (isSuspended === this.isPageSuspended) return;
    this.isPageSuspended = isSuspended;
    if (isSuspended) this.page.suspend();
    else this.page.resume();
  }
}
