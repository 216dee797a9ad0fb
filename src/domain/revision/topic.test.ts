import { formatTopicTitle } from './topic';

const TOPIC = {
  heading: 'Regression',
  week: { termId: 'autumn', termName: 'Autumn', label: 'Week 7' },
};

describe('formatTopicTitle', () => {
  it('omits the current term', () => {
    expect(formatTopicTitle(TOPIC, { termId: 'autumn' })).toBe('Week 7: Regression');
  });

  it('names an earlier term', () => {
    expect(formatTopicTitle(TOPIC, { termId: 'spring' })).toBe('Autumn, Week 7: Regression');
  });
});
