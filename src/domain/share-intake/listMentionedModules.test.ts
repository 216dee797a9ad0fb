import { listMentionedModules } from './listMentionedModules';

const MODULES = [{ code: null }, { code: 'ECON201' }, { code: 'CS 61A' }, { code: '6.006' }];

function listCodes(item) {
  return listMentionedModules(MODULES, { items: [item] }).map(({ code }) => code);
}

it.each([
  ['ECON201_Lecture4.pdf', ['ECON201']],
  ['week4-econ-201slides.pdf', ['ECON201']],
  ['ECON%20201.pdf', ['ECON201']],
  ['cs61a.md', ['CS 61A']],
  ['MIT6_006S20.pdf', ['6.006']],
  ['ECON2010.pdf', []],
  ['physics61a.pdf', []],
])('finds in %s the codes %j', (fileName, expectedCodes) => {
  expect(listCodes({ kind: 'pdf', fileName })).toEqual(expectedCodes);
});

it('finds a code in the title of shared text', () => {
  expect(listCodes({ kind: 'text', text: 'Econ 201: Reading\nChapter 4' })).toEqual(['ECON201']);
});
