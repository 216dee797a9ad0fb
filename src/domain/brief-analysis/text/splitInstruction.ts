import { getImperativeActivity, type Instruction } from './instructions';
import { listWords } from './sentences';
import { findInflectedVerb } from '../vocabulary/verbs';
import { findArtifactNoun } from '../vocabulary/workNouns';

/** ", and then ", "; ", " and " or " in which you ". The capture group keeps separators in a split. */
const CLAUSE_SEPARATOR_PATTERN =
  /([,;] (?:and )?(?:then |finally |(?<=and )to )?| and (?:then )?|,? (?:in which|where) you (?:will |should )?(?:\w+ly )?)/;
/** " that examines ", ", and critically comparing ", capturing the verb. */
const INFLECTED_CLAUSE_PATTERN =
  /(?:,? (?:that|which|and)|,|(?<=report|essay|paper|memo|words)) (?:\w+ly )?(\w+(?:ing|s)) (?=(?:the|an?|its|their|your|how|why|what|whether|one|two|three) )/g;
const MIN_CLAUSE_WORD_COUNT = 3;

/** "evaluate it", which needs the clause before it. */
const DEPENDENT_CLAUSE_PATTERN = /^\w+ (?:it|its|them|why)\b/;

/** Rewrites "Write a report examining X and comparing Y" as "Write a report; examine X; compare Y". */
function convertContentsToCommands(text: string): string {
  const clauses = [...text.matchAll(INFLECTED_CLAUSE_PATTERN)].filter(([, word = '']) =>
    findInflectedVerb(word),
  );
  // A single clause is the topic of the whole work.
  if (clauses.length < 2 || !findArtifactNoun(text)) return text;
  return text.replace(INFLECTED_CLAUSE_PATTERN, (match, word: string) => {
    const verb = findInflectedVerb(word);
    return verb ? `; ${verb} ` : match;
  });
}

/** Splits "Read the case and write a summary" at each further imperative verb. */
export function splitInstruction(instruction: Instruction): Instruction[] {
  if (instruction.activity === 'question') return [instruction];
  const [firstClause = '', ...tokens] = convertContentsToCommands(instruction.text).split(
    CLAUSE_SEPARATOR_PATTERN,
  );
  let current = { ...instruction, text: firstClause };
  const instructions = [current];
  for (let index = 0; index < tokens.length; index += 2) {
    const [separator = '', clause = ''] = tokens.slice(index, index + 2);
    const activity = getImperativeActivity(clause);
    const areComplete = [current.text, clause].every(
      (text) => listWords(text).length >= MIN_CLAUSE_WORD_COUNT,
    );
    if (activity && areComplete && !DEPENDENT_CLAUSE_PATTERN.test(clause)) {
      current = { text: clause, activity };
      instructions.push(current);
    } else {
      current.text += separator + clause;
    }
  }
  return instructions;
}
