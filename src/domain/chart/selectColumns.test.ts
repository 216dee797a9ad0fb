import { chooseColumnRole } from './selectColumns';

const ROWS = [
  ['Price', 'Coffee', 'Tea', 'Cocoa'],
  ['2', '90', '70', ''],
];

it.each([
  ['bar', 2, 'ignored', ['label', 'value', 'ignored', null]],
  ['bar', 1, 'label', ['ignored', 'label', 'value', null]],
  ['pie', 2, 'value', ['label', 'ignored', 'value', null]],
  ['scatter', 1, 'label', ['value', 'label', 'value', null]],
])('in a %s chart, making column %i %s gives %j', (type, columnIndex, role, expectedRoles) => {
  expect(chooseColumnRole({ type, rows: ROWS, chosenRoles: [] }, columnIndex, role)).toEqual(
    expectedRoles,
  );
});
