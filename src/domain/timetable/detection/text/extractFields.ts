import { listPatternMatches } from './listPatternMatches';
import { FIELD_LABELS, type FieldName } from '../../vocabulary/fieldLabels';
import { splitWords, WORD_PATTERN } from '../../vocabulary/Vocabulary';

export interface Field {
  name: FieldName;
  value: string;
}

/** A colon that is not part of a time or a URL. */
const COLON_PATTERN = /[:：](?!\/\/|\d\d\b)/g;
/** The text before a label that starts a line or follows punctuation. */
const LABEL_BOUNDARY_PATTERN = /(^|[-.,;|([])\s*$/;
const EDGE_PUNCTUATION_PATTERN = /^\s+|[-\s.,;|([]{1,6}$/g;
const MAX_LABEL_WORD_COUNT = 3;

/** Returns the longest known label at the end of `text`. */
function findLabel(text: string): { name: FieldName; index: number } | null {
  for (const { index } of listPatternMatches(text, WORD_PATTERN).slice(-MAX_LABEL_WORD_COUNT)) {
    const words = splitWords(text.slice(index));
    const name = FIELD_LABELS.getValue(words);
    if (!name) continue;
    // "Access code:" and "Modern Art:" only end with a label.
    const isUnambiguous = words.length > 1 || name === 'room' || name === 'detail';
    if (isUnambiguous || LABEL_BOUNDARY_PATTERN.test(text.slice(0, index))) return { name, index };
  }
  return null;
}

/** Splits `line` at its labels. Text before the first label is a `text` field. */
export function extractFields(line: string): Field[] {
  const fields: Field[] = [];
  let name: FieldName = 'text';
  let valueIndex = 0;
  let searchIndex = 0;
  for (const colon of listPatternMatches(line, COLON_PATTERN)) {
    const label = findLabel(line.slice(searchIndex, colon.index));
    if (label) {
      fields.push({ name, value: line.slice(valueIndex, searchIndex + label.index) });
      name = label.name;
      valueIndex = colon.index + 1;
    }
    searchIndex = colon.index + 1;
  }
  fields.push({ name, value: line.slice(valueIndex) });
  return fields
    .map((field) => ({
      name: field.name,
      value: field.value.replace(EDGE_PUNCTUATION_PATTERN, ''),
    }))
    .filter(({ value }) => value !== '');
}
