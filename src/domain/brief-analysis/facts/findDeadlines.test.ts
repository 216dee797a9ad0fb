import { DATE_OPTIONS, listBlocks } from '@test/support/planningFixtures';

import { findDeadlines } from './findDeadlines';

const parseDeadlines = (text, options) =>
  findDeadlines(listBlocks(text), { ...DATE_OPTIONS, ...options });

describe('findDeadlines', () => {
  it.each([
    'Due: 5 March 2027',
    'Submit by 5pm, March 5.',
    '| Hand-in date | 05/03/2027 |',
    '**Deadline**\n\nFriday 5th March, 12 noon',
    'Due in week 7 (Fri, Mar. 5)',
    'Due Friday 3/5/2027',
    'Submit by 11:59 p.m. (ET) on March 5, 2027.',
    'The feedback control report is due 5 March 2027.',
    'Submit the essay on Late Antiquity by 5 March 2027.',
    'Revised version due 5 March 2027',
    'Due: 5 March 2027\n\nThe loan is due on 30 June 2027.',
    '## Submission\nFirst attempt: 5 March 2027\n\nSecond attempt: 9 July 2027',
    '## Key dates\n- Report: 5 March 2027\n- Showcase: 9 March 2027',
    'Issued: 1 Feb 2027   Due: 5 Mar 2027',
    'Due 5 March 2027. Late work can be submitted until 9 March 2027.',
    '## Key dates\n- Submission: 5 March 2027\n- Feedback: 26 March 2027',
  ])('reads 5 March from %j', (text) => {
    expect(parseDeadlines(text).dueDate).toBe('2027-03-05');
  });

  it.each([
    ['Due 5 March 2027 at 9:00am', 9, 0],
    ['Submit by 11.59 p.m. on 5 March', 23, 59],
    ['Due 5 March, 17:30', 17, 30],
    ['Due 5 March, 12 noon', 12, 0],
    ['Due at midnight on 5 March', 23, 59],
  ])('reads the time in %j', (text, hours, minutes) => {
    expect(parseDeadlines(text).dueTime).toEqual({ hours, minutes });
  });

  it('reads an ambiguous numeric date in the locale’s order', () => {
    expect(parseDeadlines('Due 05/03/2027', { isMonthFirst: true }).dueDate).toBe('2027-05-03');
  });

  it.each([
    ['2 December', '2022-12-02'],
    ['2 March', '2023-03-02'],
  ])('places %s in the academic year of the heading', (day, expectedDate) => {
    expect(parseDeadlines(`# Coursework 2022/23\nDue ${day}`).dueDate).toBe(expectedDate);
  });

  it('does not read a module number as a year', () => {
    expect(parseDeadlines('# HIST 2010\nDue 5 March').dueDate).toBe('2027-03-05');
  });

  it('ignores the dates in a scenario', () => {
    expect(parseDeadlines('On 3 January Tom offered to buy the piano.').dueDate).toBeNull();
  });

  it('lists earlier hand-ins by name', () => {
    const { interimDeadlines } = parseDeadlines(
      'Your proposal is due on 19 February.\n\nThe report is due 5 March.',
    );

    expect(interimDeadlines).toEqual([{ title: 'Proposal', date: '2027-02-19', time: null }]);
  });

  it('names a hand-in after its heading', () => {
    const { interimDeadlines } = parseDeadlines(
      '## Proposal\nDue 19 February\n## Report\nDue 5 March',
    );

    expect(interimDeadlines).toEqual([{ title: 'Proposal', date: '2027-02-19', time: null }]);
  });
});
