import { defineScreenStates } from '../support/defineScreenStates';
import {
  CAPTION_LASSO,
  dragStylus,
  dragThrough,
  openDrawing,
  startDrag,
} from '../support/drawingPage';
import { selectRadio } from '../support/notePage';
import { pressExactButtons } from '../support/pressButtons';

const DRAWING_SCENARIO = 'mid-term,plus,drawing,drawing-dots';

function buildState(name, scenario, prepareDrawing) {
  async function prepareState(page) {
    await openDrawing(page);
    await prepareDrawing?.(page);
  }
  return { name, scenario, prepare: prepareState };
}

async function selectCaption(page) {
  await selectRadio(page, 'Lasso');
  await dragThrough(page, CAPTION_LASSO);
}

defineScreenStates('pad', [
  buildState('drawing', DRAWING_SCENARIO),
  buildState('empty', 'mid-term,plus'),
  buildState('tool-options', DRAWING_SCENARIO, (page) =>
    pressExactButtons(page, 'Colour and width'),
  ),
  buildState('stylus-options', DRAWING_SCENARIO, async (page) => {
    await dragStylus(page, '70,160 200,156 350,160 480,156', 0.8);
    await selectRadio(page, 'Highlighter');
    await pressExactButtons(page, 'Colour and width');
  }),
  buildState('lasso-selection', DRAWING_SCENARIO, selectCaption),
  buildState('recolor', DRAWING_SCENARIO, async (page) => {
    await selectCaption(page);
    await pressExactButtons(page, 'Colour');
  }),
  buildState('selection-deleted', DRAWING_SCENARIO, async (page) => {
    await selectCaption(page);
    await pressExactButtons(page, 'Delete');
  }),
  buildState('zoomed', 'mid-term,plus,drawing,drawing-grid', async (page) => {
    await selectRadio(page, 'Scroll and zoom');
    await pressExactButtons(page, 'Zoom in', 'Zoom in');
  }),
  buildState('reuse-picture', 'note-images,plus', (page) =>
    pressExactButtons(page, 'Reuse picture'),
  ),
  buildState('annotated-picture', 'note-images,plus', async (page) => {
    await pressExactButtons(page, 'Reuse picture', /Week 3/);
    await selectRadio(page, 'Pen');
    await dragThrough(page, '200,250 330,280 400,400 390,600');
    await startDrag(page, '560,250 600,330 580,450 500,560');
  }),
  buildState('read-only', 'mid-term,drawing'),
  buildState('save-failed', DRAWING_SCENARIO, async (page) => {
    await page.evaluate(() =>
      window.preview.services.sqlDriver.failures.inject('write', { failureCount: Infinity }),
    );
    await dragThrough(page, '70,160 480,156');
  }),
]);
