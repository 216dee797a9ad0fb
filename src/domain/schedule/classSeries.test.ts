import { buildClass } from '@test/support/classFixtures';

import { mergeClasses } from './classSeries';

const FEED_CLASS = buildClass('2027-02-03T10:00', { id: 'feed' });

describe('mergeClasses', () => {
  it('orders classes entered by hand among those of a feed', () => {
    const seriesClass = buildClass('2027-02-03T09:00');

    expect(mergeClasses([FEED_CLASS], [seriesClass])).toEqual([seriesClass, FEED_CLASS]);
  });

  it('lists once a class that a feed also has', () => {
    expect(mergeClasses([FEED_CLASS], [buildClass('2027-02-03T10:00')])).toEqual([FEED_CLASS]);
  });
});
