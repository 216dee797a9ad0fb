import { getSchema } from '@tiptap/core';
import * as fc from 'fast-check';

import { parseMarkdown } from '@/domain/document/markdown/parseMarkdown';
import { MARK_TYPES, NODE_TYPES } from '@/domain/document/noteDocument';
import { MARKDOWN_FRAGMENTS } from '@test/support/documentArbitrary';

import { SCHEMA_EXTENSIONS } from './schemaExtensions';

const schema = getSchema(SCHEMA_EXTENSIONS);

describe('SCHEMA_EXTENSIONS', () => {
  it('defines exactly the node types of a note', () => {
    expect(new Set(Object.keys(schema.nodes))).toEqual(new Set(NODE_TYPES));
  });

  it('defines exactly the mark types of a note', () => {
    expect(new Set(Object.keys(schema.marks))).toEqual(new Set(MARK_TYPES));
  });

  it('accepts whatever the Markdown reader produces', () => {
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(...MARKDOWN_FRAGMENTS), { minLength: 20 }),
        (fragments) => {
          const doc = schema.nodeFromJSON(parseMarkdown(fragments.join('')));

          expect(() => doc.check()).not.toThrow();
        },
      ),
    );
  });
});
