import { defineScreenStates } from '../support/defineScreenStates';
import { getEditorFrame, openNote } from '../support/notePage';
import { pressButtons } from '../support/pressButtons';

const REVIEW = /^Review \d+ cards?$/;
const OVERVIEW = /^Today’s cards/;

function buildState(name, scenario, ...buttonNames) {
  async function preparePage(page) {
    await page.getByRole('tab', { name: 'Exams' }).click();
    await pressButtons(page, buttonNames);
  }
  return { name, scenario, prepare: preparePage };
}

/** Waits until the flashcard's page shows `selector`. */
function buildReviewState(name, scenario, selector, ...buttonNames) {
  const state = buildState(name, scenario, REVIEW, ...buttonNames);
  async function preparePage(page) {
    await state.prepare(page);
    await page.frameLocator('iframe[title="Flashcard"]').locator(selector).waitFor();
  }
  return { ...state, prepare: preparePage };
}

defineScreenStates('flashcards', [
  buildReviewState('answer', 'flashcards', 'mark', 'Show answer'),
  buildReviewState('question', 'flashcards', 'mark'),
  {
    ...buildReviewState('landscape', 'large-text,flashcards', 'mark', 'Show answer'),
    viewport: { width: 844, height: 390 },
  },
  buildReviewState('math-and-image', 'flashcards-image', '.katex', 'Show answer'),
  buildState('finished', 'flashcards-image', REVIEW, 'Show answer', /^Good/),
  buildState('exams-tab', 'flashcards,plus'),
  buildState('exams-tab-finished', 'flashcards-finished'),
  buildState('exam', 'flashcards', /^Statistics exam/),
  buildState('overview', 'flashcards', OVERVIEW),
  buildState('module', 'flashcards', OVERVIEW, /^Contract Law/),
  buildState('export', 'flashcards', OVERVIEW, /^Contract Law/, 'Export cards'),
  buildState(
    'empty',
    'mid-term',
    /^Statistics exam/,
    'All notes for this module',
    'Module options',
    'Flashcards',
  ),
  { name: 'this-week', scenario: 'flashcards' },
  {
    name: 'note',
    scenario: 'flashcards',
    prepare: async (page) => {
      await openNote(page, 'Contract Law');
      await getEditorFrame(page).getByText('High Trees').click();
      await pressButtons(page, [/^Insert$/, /^Flashcard$/, /^Insert$/]);
    },
  },
]);
