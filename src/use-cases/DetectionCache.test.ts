import { createTestContext } from '@test/support/createTestContext';
import { setTimeZone } from '@test/support/setTimeZone';

import { DetectionCache } from './DetectionCache';

const STORED_RESULT = [{ title: 'Optics', startsAt: new Date('2027-02-03T10:00Z') }];
const NEW_RESULT = [{ title: 'Logic' }];

let services;

function readAfterRestart(inputs) {
  return new DetectionCache(services, 'test').getOrCompute(inputs, async () => NEW_RESULT);
}

beforeEach(async () => {
  ({ services } = await createTestContext());
  await new DetectionCache(services, 'test').getOrCompute('feed', async () => STORED_RESULT);
});

it('reuses a result with its dates after a restart', async () => {
  expect(await readAfterRestart('feed')).toEqual(STORED_RESULT);
});

it('computes again for other inputs', async () => {
  expect(await readAfterRestart('changed feed')).toEqual(NEW_RESULT);
});

it('computes again in another time zone', async () => {
  setTimeZone('Asia/Tokyo');

  expect(await readAfterRestart('feed')).toEqual(NEW_RESULT);
});

it('computes again once Date adopts the zone that the device already reports', async () => {
  services.deviceSettings.getTimeZone = () => 'Europe/London';
  setTimeZone('Asia/Tokyo');

  expect(await readAfterRestart('feed')).toEqual(NEW_RESULT);
});

it('computes again in another version of the app', async () => {
  services.configuration = { ...services.configuration, version: '99.0.0' };

  expect(await readAfterRestart('feed')).toEqual(NEW_RESULT);
});

it('computes again if the file cannot be read', async () => {
  jest.spyOn(services.fileStorage, 'readText').mockRejectedValue(new Error('I/O error'));

  expect(await readAfterRestart('feed')).toEqual(NEW_RESULT);
});

it('returns a result that cannot be written', async () => {
  jest.spyOn(services.fileStorage, 'writeFile').mockRejectedValue(new Error('Disk full'));

  expect(await readAfterRestart('changed feed')).toEqual(NEW_RESULT);
});
