import { buildDocument, buildParagraph, buildText } from '@test/support/documentBuilders';

import { applyDocumentChange } from './documentChange';

function buildBody(...texts) {
  return buildDocument(...texts.map((text) => buildParagraph(text)));
}

describe('applyDocumentChange', () => {
  const TEXT_CHANGE = { path: [1, 0], startIndex: 1, deleteCount: 2, nodes: [buildText('en')] };

  it('splices blocks', () => {
    const change = { path: [], startIndex: 1, deleteCount: 0, nodes: [buildParagraph('new')] };

    expect(applyDocumentChange(buildBody('one', 'two'), change)).toEqual(
      buildBody('one', 'new', 'two'),
    );
  });

  it('splices the characters of a text node', () => {
    expect(applyDocumentChange(buildBody('one', 'two'), TEXT_CHANGE)).toEqual(
      buildBody('one', 'ten'),
    );
  });

  it('omits the content of an emptied node', () => {
    const change = { path: [0], startIndex: 0, deleteCount: 1, nodes: [] };

    expect(applyDocumentChange(buildBody('one'), change).content).toEqual([{ type: 'paragraph' }]);
  });

  it('does not modify its input', () => {
    const body = buildBody('one', 'two');

    applyDocumentChange(body, TEXT_CHANGE);

    expect(body).toEqual(buildBody('one', 'two'));
  });

  it.each([{ path: [2, 0] }, { deleteCount: 3 }])('rejects a change with %j', (overrides) => {
    const change = { ...TEXT_CHANGE, ...overrides };

    expect(() => applyDocumentChange(buildBody('one', 'two'), change)).toThrow(RangeError);
  });
});
