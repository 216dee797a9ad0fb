import { getCardLayout } from './cardLayout';

it.each([
  ['Microeconomics', 145, 2, 'headline'],
  ['Microeconomics', 129, 2, 'section'],
  ['Immunopharmacology', 145, 1, 'headline'],
  ['Patient-Centred Care', 129, 2, 'headline'],
  ['Law', 110, 1, 'headline'],
])(
  'lays out %s at text width %d in %d columns as %s',
  (title, textWidth, columnCount, titleVariant) => {
    const layout = getCardLayout([title], textWidth, { fontId: 'inter', fontScale: 1 });

    expect(layout).toEqual({ columnCount, titleVariant });
  },
);

it('uses one column at a large font scale', () => {
  expect(getCardLayout(['Law'], 145, { fontId: 'inter', fontScale: 1.3 }).columnCount).toBe(1);
});
