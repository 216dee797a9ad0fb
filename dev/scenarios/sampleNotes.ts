import type { CalendarDate } from '@/domain/calendar/calendarDate';

const ELASTICITY_NOTE = `
## Key ideas

**Elasticity** measures how far demand moves when price changes. <mark>Above 1, a price rise lowers revenue.</mark>

- [x] Redo the midpoint example
- [ ] Read chapter 5

## Cups sold per day

| Price | Coffee | Tea |
| --- | --- | --- |
| £2 | 90 | 70 |
| £3 | 72 | 62 |
| £4 | 48 | 55 |
| £5 | 26 | 47 |

<!-- chart: bar -->

> The more substitutes a good has, the more elastic its demand.
`;

const INTERVAL_NOTE = String.raw`
## Confidence intervals

A 95% interval describes the method, not one result: 95 in 100 such intervals contain the true mean.

$$\bar{x} \pm 1.96 \frac{\sigma}{\sqrt{n}}$$

## Sample size

Four times the sample halves the width.
`;

const CONSIDERATION_NOTE = `
## Consideration

Consideration must be sufficient but need not be adequate.

- *Chappell v Nestlé*: chocolate wrappers counted
- Past consideration is no consideration

## Existing duties

A practical benefit can support a promise to pay more.
`;

export const SAMPLE_NOTES: [moduleCode: string, date: CalendarDate, markdown: string][] = [
  ['STAT210', '2026-11-16', '## Regression\n\nIn a log-log model the slope is an elasticity.'],
  [
    'ECON201',
    '2026-11-30',
    '## Tax incidence\n\nThe side of the market that is less elastic carries more of the tax.',
  ],
  [
    'ECON201',
    '2027-01-11',
    '## Scarcity and choice\n\nThe cost of anything is the best alternative given up.',
  ],
  [
    'STAT210',
    '2027-01-11',
    '## Describing data\n\nThe median resists outliers. The mean does not.',
  ],
  [
    'LAW204',
    '2027-01-12',
    '## Offer and acceptance\n\nA display of goods is only an invitation to treat.',
  ],
  [
    'PSY230',
    '2027-01-14',
    '## Attention\n\nWe miss large changes when we are looking for something else.',
  ],
  [
    'ECON201',
    '2027-01-18',
    '## Supply and demand\n\nA price change moves along the curve. Anything else shifts it.',
  ],
  [
    'STAT210',
    '2027-01-18',
    '## Sampling distributions\n\nSample means are roughly normal once the sample is large.',
  ],
  ['LAW204', '2027-01-19', '## Intention\n\nDomestic agreements are presumed not to be binding.'],
  ['PSY230', '2027-01-21', '## Working memory\n\nWords and images use separate, limited stores.'],
  ['ECON201', '2027-01-25', '## Consumer surplus\n\nThe area under demand and above the price.'],
  [
    'STAT210',
    '2027-01-25',
    '## Estimators\n\nAn unbiased estimator is right on average, not every time.',
  ],
  ['ECON201', '2027-02-01', ELASTICITY_NOTE],
  ['STAT210', '2027-02-01', INTERVAL_NOTE],
  ['LAW204', '2027-02-02', CONSIDERATION_NOTE],
];
