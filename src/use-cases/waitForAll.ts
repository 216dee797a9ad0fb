/** Unlike `Promise.all`, rejects only after every operation has ended, so none outlives its caller. */
export async function waitForAll(operations: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(operations);
  await Promise.all(operations);
}
