/** Calls `startTask(page)`, and pauses the task once the progress bar with `label` passes 20%. */
export async function pauseProgress(page, label, startTask) {
  await page.evaluate((selector) => {
    const { setTimeout } = window;
    // A time slice resumes from a timer with no delay.
    window.setTimeout = (callback, delayMs) => {
      window.isTaskPaused ||= Number(document.querySelector(selector)?.ariaValueNow) > 20;
      return window.isTaskPaused && delayMs === 0 ? 0 : setTimeout(callback, delayMs);
    };
  }, `[aria-valuenow][aria-label="${label}"]`);
  await startTask(page);
  await page.waitForFunction(() => window.isTaskPaused);
}
