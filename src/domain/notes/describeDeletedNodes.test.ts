import { describeDeletedNodes } from './describeDeletedNodes';

it.each([
  [['table'], 'Table'],
  [['image', 'image'], '2 pictures'],
  [['image', 'attachment', 'table'], '3 items'],
])('describes %j as "%s"', (types, expectedDescription) => {
  expect(describeDeletedNodes(types.map((type) => ({ type })))).toBe(expectedDescription);
});
