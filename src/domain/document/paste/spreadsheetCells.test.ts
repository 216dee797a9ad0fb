import { parseSingleRowOrColumn } from './spreadsheetCells';

describe('parseSingleRowOrColumn', () => {
  it.each([
    ['90\n72', [['90'], ['72']]],
    ['\ufeff90\r\n\r\n72\r\n', [['90'], [''], ['72']]],
    ['"Flat\nwhite"\rTea\r', [['Flat white'], ['Tea']]],
    ['£4\t\t48\r\n', [['£4', '', '48']]],
  ])('reads %j as %j', (text, expectedRows) => {
    expect(parseSingleRowOrColumn(text)).toEqual(expectedRows);
  });

  it.each(['90\r\n', '•\tCoffee', 'Prices rose.\nDemand fell.', ''])(
    'returns null for %j',
    (text) => {
      expect(parseSingleRowOrColumn(text)).toBeNull();
    },
  );
});
