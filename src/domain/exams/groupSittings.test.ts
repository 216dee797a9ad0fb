import { indexExcludedSittings } from './groupSittings';

function buildSitting(title, matchKey = 'code:med201') {
  return { kind: 'exam', title, module: { matchKey } };
}

function listExcludedTitles(sittings, groupName) {
  return [...(indexExcludedSittings(sittings).get(groupName) ?? [])].map(({ title }) => title);
}

it.each([
  'OSCE',
  'OSCE Group B',
  'OSCE group b',
  'OSCE (Group A, B)',
  'OSCE Groups A & B',
  'OSCE Groups A, C, and B',
  'OSCE Groups A-C',
  'Group Theory exam',
])('keeps "%s" for group B', (title) => {
  const sittings = [title, 'Viva Group B', 'OSCE Group D'].map((text) => buildSitting(text));

  expect(listExcludedTitles(sittings, 'B')).toEqual(['OSCE Group D']);
});

it('excludes nothing in a module where the group has no sitting', () => {
  const sittings = [buildSitting('OSCE Group B'), buildSitting('Oral Group 3', 'code:fre101')];

  expect(indexExcludedSittings(sittings).size).toBe(0);
});
