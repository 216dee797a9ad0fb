import { describeDeletedNodes, getDeletedNodeTitle } from './describeDeletedNodes';
import { createTable } from '../document/documentContent';

it.each([
  [['table'], 'Table'],
  [['image', 'image'], '2 pictures'],
  [['image', 'attachment', 'table'], '3 items'],
])('describes %j as "%s"', (types, expectedDescription) => {
  expect(describeDeletedNodes(types.map((type) => ({ type })))).toBe(expectedDescription);
});

it.each([
  ['Drug, Dose', createTable([['Drug', '', 'Dose']])],
  ['Table', createTable([['', '']])],
  ['Slides.pdf', { type: 'attachment', attrs: { fileName: 'Slides.pdf' } }],
  ['Picture', { type: 'image' }],
])('titles a deleted node "%s"', (expectedTitle, node) => {
  expect(getDeletedNodeTitle(node)).toBe(expectedTitle);
});
