import { getSchema } from '@tiptap/core';

import { SCHEMA_EXTENSIONS } from '../../webview/editor/schema/schemaExtensions';

const schema = getSchema(SCHEMA_EXTENSIONS);

/** Throws if `body` is invalid in the editor's schema. */
export function assertEditorAccepts(body) {
  schema.nodeFromJSON(body).check();
}
