import { mapInSteps, scaleProgress } from '@/domain/computation';

import { runInTimeSlices, TaskAbortedError } from './runInTimeSlices';

/** Returns a mock that doubles its argument and takes longer than one slice. */
function createSlowMapper() {
  let time = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => time);
  return jest.fn((value) => {
    time += 100;
    return 2 * value;
  });
}

afterEach(() => jest.restoreAllMocks());

describe('runInTimeSlices', () => {
  it('resolves to the result of the computation', async () => {
    expect(await runInTimeSlices(mapInSteps([1, 2], createSlowMapper()))).toEqual([2, 4]);
  });

  it('reports the progress of a part as a fraction of the whole', async () => {
    const onProgress = jest.fn();
    const computation = scaleProgress(mapInSteps([1, 2], createSlowMapper()), 0.5, 1);

    await runInTimeSlices(computation, { onProgress });

    expect(onProgress.mock.calls).toEqual([[0.75], [1]]);
  });

  it('stops after the slice during which an abort was queued', async () => {
    const mapItem = createSlowMapper();
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 0);

    const result = runInTimeSlices(mapInSteps([1, 2, 3], mapItem), { signal: controller.signal });

    await expect(result).rejects.toThrow(TaskAbortedError);
    expect(mapItem).toHaveBeenCalledTimes(1);
  });
});
