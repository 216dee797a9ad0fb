import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { buildChartFromLines } from '@test/support/chartFixtures';

import { CHART_TYPES } from './chartType';
import { describeChart } from './describeChart';

const SALES = ['Price|Coffee|Tea', '£2|90|70', '£3||62', '||'];

it.each(['bar', 'line', 'area', 'stackedBar', 'scatter'])(
  'takes the axis titles of a %s chart from the headings',
  (type) => {
    expect(buildChartFromLines(type, SALES)).toMatchObject({
      xTitle: 'Price',
      yTitle: 'Coffee, Tea',
    });
  },
);

it('leaves a gap for an empty cell', () => {
  expect(buildChartFromLines('line', SALES).series[0].values).toEqual([90, null]);
});

it('omits a scatter point with an empty cell', () => {
  expect(buildChartFromLines('scatter', SALES).series[0].points).toEqual([[2, 90]]);
});

it('ignores a row of totals', () => {
  expect(buildChartFromLines('bar', ['A|B', 'x|1', 'y|2', 'Total|3']).categories).toEqual([
    'x',
    'y',
  ]);
});

it('ignores an empty column', () => {
  expect(buildChartFromLines('bar', ['A|B|', 'x|1|']).yTitle).toBe('B');
});

it.each(CHART_TYPES)('ignores a column of words between numbers in a %s chart', (type) => {
  const chart = buildChartFromLines(type, ['Dose|Class|Hours', '5|Type 2|6', '20|Selective|4']);

  expect(chart).toEqual(buildChartFromLines(type, ['Dose|Hours', '5|6', '20|4']));
});

it('positions uneven x values of a line numerically', () => {
  expect(buildChartFromLines('line', ['t|v', '0|1', '1|2', '30|3']).positions).toEqual([0, 1, 30]);
});

it('skips a column of names in a scatter chart', () => {
  expect(buildChartFromLines('scatter', ['Name|Height|Mass', 'Ada|160|55']).xTitle).toBe('Height');
});

it('computes the share of each pie slice', () => {
  expect(buildChartFromLines('pie', ['Cost|£', 'Rent|300', 'Food|100']).slices).toEqual([
    { name: 'Rent', value: 300, percentage: 75 },
    { name: 'Food', value: 100, percentage: 25 },
  ]);
});

it('bins the values beside a column of row numbers', () => {
  expect(
    buildChartFromLines('histogram', ['No.|Mark', '1|42', '2|48', '3|55', '4|68']),
  ).toMatchObject({
    categories: ['40–50', '50–60', '60–70'],
    series: [{ name: 'Mark', values: [2, 1, 1] }],
  });
});

it('makes a box for each numeric column', () => {
  expect(buildChartFromLines('boxPlot', ['A|B', '1|10', '3|30']).series).toMatchObject([
    { name: 'A', median: 2 },
    { name: 'B', median: 20 },
  ]);
});

it('makes no box for a column of row numbers', () => {
  const { series } = buildChartFromLines('boxPlot', ['Trial|Time', '1|42', '2|48', '3|55']);

  expect(series).toMatchObject([{ name: 'Time', median: 48 }]);
});

it('describes a chart for a screen reader', () => {
  expect(describeChart(buildChartFromLines('bar', SALES))).toBe(
    'Bar chart of Coffee, Tea by Price. Coffee: £2, 90; £3, no value. Tea: £2, 70; £3, 62.',
  );
});

describe('dates on the x-axis of a line', () => {
  function getDayOffsets(dates) {
    const { positions } = buildChartFromLines('line', [
      'Date|Mass',
      ...dates.map((date) => `${date}|1`),
    ]);
    return positions?.map((position) => differenceInCalendarDays(position, positions[0]));
  }

  it.each([
    ['1 Feb', '2 Feb', '15 Feb'],
    ['1st Sept 2027', '2nd Sept 2027', '15th of September 2027'],
    ['Feb 1, 2027', 'Feb 2, 2027', 'Feb 15, 2027'],
    ['01/02/2027', '02/02/2027', '15/02/2027'],
    ['2/1/27', '2/2/27', '2/15/27'],
    ['2027-02-01', '2027-02-02', '2027-02-15'],
    ['30 Dec', '31 Dec', '13 Jan'],
  ])('positions %s, %s and %s by their days', (...dates) => {
    expect(getDayOffsets(dates)).toEqual([0, 1, 14]);
  });

  it.each([
    ['Jan', 'Feb', 'Mar'],
    ['1 Feb', '2 Feb', 'Later'],
    ['1/2', '1/4', '1/8'],
  ])('spaces %s, %s and %s equally', (...labels) => {
    expect(getDayOffsets(labels)).toBeUndefined();
  });
});

describe('rows of totals', () => {
  it.each(['Total', 'Total cost'])('charts the row %j if the student includes totals', (name) => {
    const lines = ['Item|Cost', 'Rent|4', 'Food|2', `${name}|6`];

    expect(buildChartFromLines('bar', lines, [], { includesTotals: true })).toMatchObject({
      categories: ['Rent', 'Food', name],
      omittedTotals: [],
    });
  });

  it('omits the mean of a sample from a box plot', () => {
    const chart = buildChartFromLines('boxPlot', [
      'Name|Mark',
      'Al|10',
      'Bo|20',
      'Cy|90',
      'Mean|40',
    ]);

    expect(chart).toMatchObject({ series: [{ median: 20 }], omittedTotals: ['Mean'] });
  });

  it.each([
    [['Rent|400', 'Food|200', 'Total cost|600'], ['Total cost']],
    [['All regions|100', 'North|33', 'South|33', 'East|33'], ['All regions']],
    [
      ['A|1', 'B|2', 'Subtotal|3', 'C|4', 'D|5', 'Subtotal|9', 'Overall|12'],
      ['Subtotal', 'Subtotal', 'Overall'],
    ],
    [['C|610', 'I|170', 'G|200', 'NX|15', 'GDP|995'], ['GDP']],
    [['Total fixed cost|4', 'Total variable cost|6', 'Total cost|10'], ['Total cost']],
    [['Shell|40', 'BP|30', 'Total Energies|20'], []],
    [['Shell|40', 'BP|30', 'Total|20'], ['Total']],
    [['A|10', 'B|20', 'C|30'], []],
    [['A|5', 'B|10', 'C|15', 'D|20', 'E|50'], []],
  ])('a pie of %j omits %j', (lines, expectedNames) => {
    const { slices, omittedTotals } = buildChartFromLines('pie', ['Item|Cost', ...lines]);

    expect(omittedTotals).toEqual(expectedNames);
    expect(slices).toHaveLength(lines.length - expectedNames.length);
  });
});

describe('a table that cannot be charted', () => {
  it.each(CHART_TYPES)('names the column that has text, for a %s chart', (type) => {
    const userMessage = 'The “Cups” column needs numbers, but it has “lots”.';

    expect(() => buildChartFromLines(type, ['Price|Cups', '2|lots'])).toThrow(
      expect.objectContaining({ userMessage }),
    );
  });

  it.each([
    ['bar', ['A|B'], 'The “B” column has no numbers yet.'],
    ['bar', ['A', '1'], 'This chart needs another column of numbers. Add one on the right.'],
    ['line', ['A|B|C', 'x|120/80|1'], 'The “B” column needs numbers, but it has “120/80”.'],
    ['scatter', ['A|B', 'x|1'], 'The “A” column needs numbers, but it has “x”.'],
    ['pie', ['A|B', 'x|-1'], 'The “B” column has a negative number, which a pie chart can’t show.'],
    ['pie', ['A|', 'x|0'], 'The “Column 2” column needs a number above zero.'],
  ])('explains a %s chart of %j', (type, lines, userMessage) => {
    expect(() => buildChartFromLines(type, lines)).toThrow(
      expect.objectContaining({ userMessage }),
    );
  });
});
