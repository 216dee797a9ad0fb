import { defineScreenStates } from '../support/defineScreenStates';
import { getDrawing } from '../support/drawingPage';
import { openNote, selectRadio } from '../support/notePage';
import { openSlides, pressAttachment } from '../support/pdfPage';
import { pressExactButtons } from '../support/pressButtons';

const TABLET_LANDSCAPE = { width: 1180, height: 820 };
const SLIDES = 'mid-term,plus,slides';
const INKED_SLIDES = 'mid-term,plus,slides-with-ink';

function buildState(name, scenario, prepareSlides, viewport) {
  async function prepareState(page) {
    await openSlides(page);
    await prepareSlides?.(page);
  }
  return { name, scenario, prepare: prepareState, viewport };
}

function suspendReads(page) {
  return page.evaluate(() => {
    window.preview.services.fileStorage.readBytes = () => new Promise(() => {});
  });
}

defineScreenStates('pdf', [
  buildState('reading', SLIDES),
  buildState('page-list', INKED_SLIDES, async (page) => {
    await pressExactButtons(page, 'Pages');
    await page.getByRole('button', { name: 'Page 10' }).locator('img').waitFor();
  }),
  buildState('find', SLIDES, async (page) => {
    await pressExactButtons(page, 'Find in PDF');
    await page.getByPlaceholder('Find in PDF').fill('elastic');
    await page.getByText(/^1 of \d+$/).waitFor();
  }),
  buildState('ink', INKED_SLIDES, (page) => pressExactButtons(page, 'Colour and width')),
  buildState('zoomed', 'mid-term,slides-with-ink', (page) =>
    pressExactButtons(page, ...Array(2).fill('Zoom in')),
  ),
  buildState('menu', SLIDES, (page) => pressExactButtons(page, 'PDF options')),
  buildState('beside-note', INKED_SLIDES, (page) => selectRadio(page, 'Pen'), TABLET_LANDSCAPE),
  {
    name: 'pad-beside-note',
    scenario: 'mid-term,plus,drawing,drawing-dots',
    viewport: TABLET_LANDSCAPE,
    prepare: async (page) => {
      await openNote(page, 'Microeconomics');
      await selectRadio(page, 'Both');
      await getDrawing(page).hover();
    },
  },
  buildState('without-plus', 'mid-term,slides-with-ink'),
  buildState('scanned', 'mid-term,plus,slides-scanned', async (page) => {
    await pressExactButtons(page, 'Find in PDF');
    await page.getByText('no text to search').waitFor();
  }),
  {
    name: 'loading',
    scenario: SLIDES,
    prepare: async (page) => {
      await suspendReads(page);
      await pressAttachment(page);
    },
  },
  ...['locked', 'damaged'].map((name) => ({
    name,
    scenario: `mid-term,slides-${name}`,
    prepare: async (page) => {
      await pressAttachment(page);
      await page.getByText('This PDF didn’t open').waitFor();
    },
  })),
  buildState('page-failed', SLIDES, async (page) => {
    await page.evaluate(() => (window.preview.services.fileStorage.freeByteCount = 0));
    await pressExactButtons(page, 'Pages', 'Page 9');
    await page.getByText('A page didn’t load').waitFor();
  }),
  buildState('exporting', INKED_SLIDES, async (page) => {
    await pressExactButtons(page, 'PDF options', 'Export PDF');
    await suspendReads(page);
    await pressExactButtons(page, /^With your writing/);
  }),
  {
    name: 'search-results',
    scenario: SLIDES,
    prepare: async (page) => {
      await pressExactButtons(page, 'Search');
      await page.getByPlaceholder(/^Search/).fill('substitutes');
      await page.getByText('Page 13').waitFor();
    },
  },
]);
