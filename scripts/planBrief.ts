// Usage: npm run --silent plan:brief -- <file.pdf|docx|md|txt> [--month-first]
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { analyzeBrief } from '@/domain/brief-analysis/analyzeBrief';
import { findPastedBriefError } from '@/domain/brief-analysis/pastedBriefErrors';
import { composeSteps } from '@/domain/brief-analysis/steps/composeSteps';
import { toCalendarDate } from '@/domain/calendar/calendarDate';
import { runToCompletion } from '@/domain/computation';
import { UserFacingError } from '@/domain/UserFacingError';

const USAGE = 'Usage: npm run plan:brief -- <file.pdf|docx|md|txt> [--month-first]';
const TEXT_FILE_PATTERN = /\.(?:md|markdown|txt)$/i;

async function readBriefText(inputPath: string): Promise<string> {
  const bytes = new Uint8Array(readFileSync(inputPath));
  if (TEXT_FILE_PATTERN.test(inputPath)) {
    const text = new TextDecoder().decode(bytes);
    const error = findPastedBriefError(text);
    if (error) throw error;
    return text;
  }
  const { extractBriefText } = await import('../webview/document-reader/brief/extractBriefText');
  return extractBriefText(bytes);
}

async function printPlan(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { 'month-first': { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  const [inputPath] = positionals;
  if (inputPath === undefined || positionals.length > 1) throw new Error(USAGE);

  const analysis = runToCompletion(
    analyzeBrief(await readBriefText(inputPath), {
      today: toCalendarDate(new Date()),
      isMonthFirst: values['month-first'],
    }),
  );
  const { title, dueDate, dueTime, interimDeadlines, outline } = analysis;
  const steps = composeSteps(analysis, outline);
  console.log(
    JSON.stringify({ title, dueDate, dueTime, interimDeadlines, ...outline, steps }, null, 2),
  );
}

printPlan().catch((error: unknown) => {
  if (!(error instanceof Error)) throw error;
  console.error(error instanceof UserFacingError ? error.userMessage : error.message);
  process.exitCode = 1;
});
