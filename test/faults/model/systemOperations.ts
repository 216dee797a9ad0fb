import { BRIDGE_LATENCY_MS, waitForTimeout } from './SimulatedDevice';

/** Longer than the autosave delay and the delay before a failed save is retried. */
const IDLE_DURATION_MS = 5100;

export const systemOperations = {
  waitForAutosave: (simulation) =>
    simulation.expectAllSaved(() => waitForTimeout(IDLE_DURATION_MS)),

  /** The system stops timers in the background, so the wait is too short for an autosave. */
  async moveToBackground(simulation) {
    const { appLifecycle } = simulation.context.services;
    simulation.device.setPageSuspended(false);
    await simulation.expectAllSaved(async () => {
      appLifecycle.setState('background');
      await waitForTimeout(2 * BRIDGE_LATENCY_MS);
    });
    appLifecycle.setState('foreground');
  },

  async suspendPage({ device }) {
    device.setPageSuspended(true);
  },

  async terminatePage({ device }) {
    await waitForTimeout(BRIDGE_LATENCY_MS);
    device.mountPage();
  },

  async killApp({ device }) {
    device.faults.hasCrashed = true;
  },
};
