import fc from 'fast-check';

import { createDocument, createParagraph } from '@/domain/document/documentContent';
import { normalizeSearchText } from '@/domain/search/searchText';
import { editNote } from '@dev/scenarios/editNote';
import { findNoteKey, seedTimetable } from '@dev/scenarios/midTerm';
import { createTestContext } from '@test/support/createTestContext';

import { searchNotes } from './searchNotes';
import { suggestQueries } from './suggestQueries';
import { deleteModule } from '../modules/deleteModule';
import { deleteNote } from '../notes/deleteNote';

let context;

beforeEach(async () => {
  context = await createTestContext();
  await seedTimetable(context);
});

async function writeNote(text, moduleCode = 'ECON201') {
  const noteKey = await findNoteKey(context, moduleCode);
  await editNote(context, noteKey, createDocument([createParagraph(text)]));
  return noteKey;
}

/** Returns each result's snippet with its matches in square brackets. */
async function getSnippets(query, moduleId = null) {
  const results = await searchNotes(context, { query, moduleId });
  return results.map(({ snippet }) =>
    snippet.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join(''),
  );
}

describe('searchNotes', () => {
  it.each([
    ['elast', 'Elasticity of demand', '[Elast]icity of demand'],
    ['CAFE', 'Un café noir', 'Un [café] noir'],
    ['résumé', 'Send a resume', 'Send a [resume]'],
    ['cafe', 'Un cafe\u0301 noir', 'Un [cafe\u0301] noir'],
    ['москва', 'Город Москва', 'Город [Москва]'],
    ['demand price', 'Price moves demand', '[Price] moves [demand]'],
    ['elastic', 'Inelastic or elastic', 'Inelastic or [elastic]'],
    ['log-lin', 'A log-linear model', 'A [log-lin]ear model'],
    ['"price floor"', 'A price floor', 'A [price] [floor]'],
    ["hume's", 'Hume’s fork', '[Hume’s] fork'],
    ['c++', 'Pointers in C++', 'Pointers in [C++]'],
    ['A*', 'The A* algorithm', 'The [A*] algorithm'],
    ['-', 'x - y', 'x [-] y'],
    ['NOT AND', 'NOT and AND gates', '[NOT] [and] [AND] gates'],
    ['経済', 'ミクロ経済学', 'ミクロ[経済]学'],
    ['CO2', 'Rising CO₂ levels', 'Rising [CO₂] levels'],
    ['CO₂', 'Rising CO2 levels', 'Rising [CO2] levels'],
    ['firm', 'A ﬁrm sets prices', 'A [ﬁrm] sets prices'],
    ['f', 'A ﬁrm', 'A [ﬁ]rm'],
    ['monopoly', 'A mono\u00adpoly price', 'A [mono\u00adpoly] price'],
    ['memory', '🧠memory', '🧠[memory]'],
    ['🧠', '🧠memory', '[🧠]memory'],
    ['DNA', '細胞のDNAを複製', '細胞の[DNA]を複製'],
    ['"DNAを"', '細胞のＤＮＡを複製', '細胞の[ＤＮＡ][を]複製'],
    ['경제', '미시경제학은', '미시[경제]학은'],
    ['كتب', 'كَتَبَ', '[كَتَبَ]'],
    ['שלום', 'שָׁלוֹם', '[שָׁלוֹם]'],
    ['كتاب', 'قرأت الكتاب', 'قرأت ال[كتاب]'],
    ['اقتصاد؟', 'مقدمة للاقتصاد', 'مقدمة لل[اقتصاد]'],
    ['ספר', 'והספר', 'וה[ספר]'],
    ['किताब', 'एक किताब', 'एक [किताब]'],
    ['strasse', 'Die Straße', 'Die [Straße]'],
    ['lodz', 'In Łódź', 'In [Łódź]'],
    ['ΛΟΓΟΣ', 'Ο λόγος', 'Ο [λόγος]'],
    ['δ+', 'Charge Δ+', 'Charge [Δ+]'],
    ['500', 'Costs ₽500', 'Costs ₽[500]'],
    ['marginal cost', 'Fixed cost.\nThe marginal cost', 'The [marginal] [cost]'],
  ])('highlights %j in %j', async (query, text, expectedSnippet) => {
    await writeNote(text);

    expect(await getSnippets(query)).toEqual([expectedSnippet]);
  });

  it('does not treat C++ as the prefix C', async () => {
    await writeNote('Consumers in C');

    expect(await getSnippets('C++')).toEqual([]);
  });

  it('does not treat 3.14 as two numbers', async () => {
    await writeNote('Chapter 3, 14 pages');

    expect(await getSnippets('3.14')).toEqual([]);
  });

  it('starts the snippet of a late match at a word boundary', async () => {
    await writeNote(
      'In every market that we have studied so far this year the tax falls on buyers',
    );

    expect(await getSnippets('tax')).toEqual([
      '…we have studied so far this year the [tax] falls on buyers',
    ]);
  });

  it('ends a long snippet between words', async () => {
    await writeNote(`Tax ${'incidence '.repeat(30)}`);

    expect(await getSnippets('tax')).toEqual([`[Tax]${' incidence'.repeat(10)}…`]);
  });

  it('ranks the note with more matches first', async () => {
    await writeNote('tax and other things', 'ECON201');
    await writeNote('tax on tax', 'LAW204');

    expect(await getSnippets('tax')).toEqual(['[tax] on [tax]', '[tax] and other things']);
  });

  it('continues a snippet to the first line that ends a sentence', async () => {
    await writeNote('Tax\nIt shifts supply.\nPrice Coffee');

    expect(await getSnippets('tax')).toEqual(['[Tax] · It shifts supply.']);
  });

  it('filters by moduleId', async () => {
    await writeNote('tax incidence', 'ECON201');
    const { moduleId } = await writeNote('tax law', 'LAW204');

    expect(await getSnippets('tax', moduleId)).toEqual(['[tax] law']);
  });

  it('omits text that was replaced', async () => {
    await writeNote('tax');
    await writeNote('subsidy');

    expect(await getSnippets('tax')).toEqual([]);
  });

  it('omits a deleted note', async () => {
    await deleteNote(context, await writeNote('tax'));

    expect(await getSnippets('tax')).toEqual([]);
  });

  it('omits the notes of a deleted module', async () => {
    await deleteModule(context, (await writeNote('tax')).moduleId);

    expect(await getSnippets('tax')).toEqual([]);
  });

  it('finds a note by its own text, whatever characters it has', async () => {
    const textArbitrary = fc
      .oneof(fc.string({ maxLength: 20 }), fc.string({ unit: 'grapheme', maxLength: 8 }))
      .filter((text) => normalizeSearchText(text).trim() !== '');

    await fc.assert(
      fc.asyncProperty(textArbitrary, async (text) => {
        await writeNote(text);

        expect(await getSnippets(text)).toHaveLength(1);
      }),
    );
  });
});

describe('suggestQueries', () => {
  it('offers a close spelling from the notes', async () => {
    await writeNote('Price elasticity');

    expect(await suggestQueries(context, { query: 'price elastisity', moduleId: null })).toEqual([
      'price elasticity',
    ]);
  });

  it('offers no word that appears only in a deleted note', async () => {
    await deleteNote(context, await writeNote('Price elasticity'));

    expect(await suggestQueries(context, { query: 'elastisity', moduleId: null })).toEqual([]);
  });
});
