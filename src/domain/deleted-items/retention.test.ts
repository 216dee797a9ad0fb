import { countRemainingDays, EMPTY_RETENTION_LEDGER, evaluateRetention } from './retention';

const getTime = (dayOffset) => new Date(2027, 1, 3 + dayOffset, 10);

/** Each number is a clock reading, in days from 3 February 2027. */
function simulateReadings({ before = [], deletedOn, after }) {
  const items = [{ id: 'item', deletedAt: getTime(deletedOn) }];
  let result = { ledger: EMPTY_RETENTION_LEDGER };
  for (const day of before) result = evaluateRetention(result.ledger, [], getTime(day));
  for (const day of after) result = evaluateRetention(result.ledger, items, getTime(day));

  if (result.purgeableItems.length > 0) return 'purgeable';
  const [item] = result.unexpiredItems;
  return item ? countRemainingDays(item.expiresAt, getTime(after.at(-1))) : 'hidden';
}

describe('evaluateRetention', () => {
  it.each([
    ['counts down from the deletion', { before: [0], deletedOn: 0, after: [10] }, 20],
    ['hides an item after 30 days', { deletedOn: 0, after: [31] }, 'hidden'],
    ['keeps the data after two expired dates', { deletedOn: 0, after: [31, 32] }, 'hidden'],
    ['purges on the third expired date', { deletedOn: 0, after: [31, 32, 33] }, 'purgeable'],
    ['counts readings on one date once', { deletedOn: 0, after: [35, 35, 35] }, 'hidden'],
    ['lists an item again when a fast clock is corrected', { deletedOn: 0, after: [35, 1] }, 29],
    [
      'does not add up separate forward jumps',
      { deletedOn: 0, after: [35, 1, 36, 2, 37] },
      'hidden',
    ],
    [
      'restarts an item deleted while the clock was behind',
      { before: [0, -365], deletedOn: -365, after: [-365, 0, 1, 2, 3] },
      27,
    ],
    [
      'restarts an item when no reading was taken while the clock was behind',
      { before: [0], deletedOn: -365, after: [0] },
      30,
    ],
    [
      'restarts an item when the correction comes months after the last correct reading',
      { before: [0, -365], deletedOn: -365, after: [90] },
      30,
    ],
    [
      'detects a slow clock after an earlier forward jump',
      { before: [400, 0, -365], deletedOn: -365, after: [1] },
      30,
    ],
    [
      'purges a restarted item after its second period',
      { before: [0], deletedOn: -365, after: [0, 31, 32, 33] },
      'purgeable',
    ],
    [
      'keeps the countdown across a later backward jump',
      { deletedOn: 0, after: [10, -365, 11] },
      19,
    ],
    [
      'purges on schedule after an earlier forward jump',
      { before: [400, 0], deletedOn: 0, after: [31, 32, 33] },
      'purgeable',
    ],
    [
      'restarts an item when the clock had always been a year behind',
      { before: [-365], deletedOn: -365, after: [-364, 0, 1, 2] },
      28,
    ],
    [
      'does not keep an item for a year after a jump of a year',
      { deletedOn: 0, after: [365, 1, 32, 33, 34] },
      'purgeable',
    ],
    ['shows at most 30 days for an item deleted in the future', { deletedOn: 365, after: [0] }, 30],
  ])('%s', (_title, readings, expected) => {
    expect(simulateReadings(readings)).toBe(expected);
  });
});
