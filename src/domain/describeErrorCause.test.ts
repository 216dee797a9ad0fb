import { describeErrorCause } from './describeErrorCause';

it.each([
  ['database or disk is full', 'This device’s storage is full, so free some up.'],
  ['database disk image is malformed', 'The notes file on this device is damaged.'],
  ['disk I/O error', 'This device’s storage isn’t responding.'],
  ['FOREIGN KEY constraint failed', 'The app ran into an unexpected problem.'],
])('describes "%s"', (message, expectedDescription) => {
  expect(describeErrorCause(new Error(message))).toBe(expectedDescription);
});

it('ignores note text in the parameters of a failed query', () => {
  const error = new Error('Failed query, params: the cache ran out of space', {
    cause: new Error('disk I/O error'),
  });

  expect(describeErrorCause(error)).toBe('This device’s storage isn’t responding.');
});
