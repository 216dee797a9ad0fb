import { buildChartFromLines, getSeriesNames } from '@test/support/chartFixtures';

const SALES = ['Price|Coffee|Tea', '£2|90|70', '£3||62', '||'];

describe('default columns', () => {
  it.each([
    ['boxPlot', ['Group|Score', 'A|1', 'B|5', 'A|3', 'B|7'], ['A', 'B']],
    ['boxPlot', ['Score|Group', '10|1', '50|2', '30|1', '70|2'], ['1', '2']],
    ['boxPlot', ['Name|Sex|Score', 'Al|M|1', 'Bo|F|5', 'Cy|M|3', 'Di|F|7'], ['M', 'F']],
    ['boxPlot', ['Before|After', '3|4', '4|5', '3|5', '4|4'], ['Before', 'After']],
    ['boxPlot', ['Year|Inflation', '2020|0.9', '2015|0.4', '2010|3.3'], ['Inflation']],
    ['boxPlot', ['Census|People', '1991|57', '2001|59', '2011|63'], ['People']],
    ['histogram', ['Student ID|Mark', '20417|62', '20093|48', '20588|71'], ['Mark']],
    ['histogram', ['Mark|Midpoint|Frequency', '0-20|10|2', '20-40|30|5'], ['Frequency']],
    ['bar', ['Name|Student ID|Mark', 'Al|20417|62'], ['Mark']],
    [
      'line',
      ['Year|Country|GDP', '2020|UK|1', '2020|US|2', '2021|UK|3', '2021|US|4'],
      ['UK', 'US'],
    ],
    ['scatter', ['ID|Height|Mass', '7|160|55', '9|170|65'], ['Mass']],
    ['stackedBar', ['Year|Rent|Food|Total', '2026|5|3|8'], ['Rent', 'Food']],
    ['stackedBar', ['Year|GDP|C|I', '2025|8|5|3', '2026|10|6|4'], ['C', 'I']],
    ['stackedBar', ['Year|A|B|C', '2025|1|2|3', '2026|2|2|5'], ['A', 'B', 'C']],
    ['line', ['Q|Fixed|Variable|Total', '1|5|3|8', '2|5|6|11'], ['Fixed', 'Variable', 'Total']],
  ])('a %s chart of %j has the series %j', (type, lines, expectedNames) => {
    expect(getSeriesNames(type, lines)).toEqual(expectedNames);
  });

  it.each([
    '3 Feb',
    '3rd February 2027',
    '03-Feb-27',
    '03/02/2027',
    '2027-02-03',
    '3.2.27',
    '03/02',
  ])('omits a column of dates such as %s', (date) => {
    expect(getSeriesNames('bar', ['Test|Date|Mark', `Quiz|${date}|62`])).toEqual(['Mark']);
  });

  it.each([
    ['Frequency', '0-20', '20-40'],
    ['Students', '0 to 19', '20+'],
    ['Students', '0 ≤ x < 20', '20 ≤ x < 40'],
    ['Frequency', '1', '2'],
  ])('draws a histogram of %s with one bar each for %s and %s', (heading, first, second) => {
    const chart = buildChartFromLines('histogram', [
      `Mark|${heading}`,
      `${first}|2`,
      `${second}|9`,
    ]);

    expect(chart).toMatchObject({
      xTitle: 'Mark',
      categories: [first, second],
      series: [{ values: [2, 9] }],
    });
  });

  it('positions descending x values of a line numerically', () => {
    const chart = buildChartFromLines('line', ['x|y', '100|9', '50|7', '25|4', '12.5|2', '0|0']);

    expect(chart.positions).toEqual([100, 50, 25, 12.5, 0]);
  });
});

describe('chosen columns', () => {
  it('labels a chart with any column', () => {
    expect(buildChartFromLines('bar', SALES, ['value', 'ignored', 'label'])).toMatchObject({
      categories: ['70', '62'],
      series: [{ name: 'Price', values: [2, 3] }],
    });
  });

  it('charts a numeric column that was added after the choice', () => {
    expect(getSeriesNames('bar', SALES, ['label', null, 'value'])).toEqual(['Coffee', 'Tea']);
  });

  it.each([
    ['boxPlot', 'bar', ['label', 'value', 'ignored', 'value'], { yTitle: 'Quiz, Exam' }],
    ['scatter', 'bar', ['label', 'value', 'ignored', 'value'], { xTitle: 'Quiz', yTitle: 'Exam' }],
    [
      'bar',
      'histogram',
      ['ignored', 'ignored', 'ignored', 'value'],
      { xTitle: 'Name', yTitle: 'Exam' },
    ],
  ])(
    'a %s chart omits the columns switched off in a %s chart',
    (type, chosenRolesType, roles, expected) => {
      const lines = ['Name|Quiz|Essay|Exam', 'Al|5|60|70', 'Bo|8|55|62'];

      expect(buildChartFromLines(type, lines, roles, { chosenRolesType })).toMatchObject(expected);
    },
  );

  it('leaves a gap where a group has no row', () => {
    const lines = ['Year|Country|GDP', '2020|UK|1', '2020|US|2', '2021|US|4'];

    expect(buildChartFromLines('bar', lines, ['label', 'group', 'value']).series).toEqual([
      { name: 'UK', values: [1, null] },
      { name: 'US', values: [2, 4] },
    ]);
  });

  it.each([
    [['label', 'group', 'value'], 'The “Year” column has “2020” more than once for “UK”.'],
    [['label', 'ignored', 'ignored'], 'Choose a column of numbers in the chart’s Columns.'],
  ])('explains why %j cannot be charted', (chosenRoles, userMessage) => {
    const lines = ['Year|Country|GDP', '2020|UK|1', '2020|UK|2'];

    expect(() => buildChartFromLines('bar', lines, chosenRoles)).toThrow(
      expect.objectContaining({ userMessage }),
    );
  });
});
