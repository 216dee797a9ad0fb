import { FakeIdGenerator } from '@dev/fakes/FakeIdGenerator';
import { buildStroke, parsePoints, PEN } from '@test/support/buildDrawingElements';

import { DrawingEditor } from './DrawingEditor';

const PAGE = { x: 0, y: 0, width: 720, height: 1000 };
const UPPER_AREA = { ...PAGE, height: 150 };

let editor;
beforeEach(() => {
  const strokes = [
    buildStroke('upper', '100,100 200,100'),
    { ...buildStroke('lower', '100,200 200,200'), sortIndex: 1 },
  ];
  editor = new DrawingEditor(strokes, new FakeIdGenerator(), () => {});
});

const getStaticIds = () => editor.findStaticElements(PAGE).map(({ id }) => id);

function eraseBothStrokes() {
  editor.eraseAlongSegment(parsePoints('150,250 150,150'), 5);
  editor.eraseAlongSegment(parsePoints('150,150 150,50'), 5);
}

it('hides erased strokes before the gesture ends', () => {
  eraseBothStrokes();

  expect(getStaticIds()).toEqual([]);
});

it('restores the strokes of a canceled erase', () => {
  eraseBothStrokes();

  editor.cancelErase();

  expect(getStaticIds()).toEqual(['upper', 'lower']);
});

it('undoes one eraser gesture in one step', () => {
  eraseBothStrokes();
  editor.commitErase();

  editor.undoChange();

  expect(getStaticIds()).toEqual(['upper', 'lower']);
});

it('records no undo step for an erase that touches nothing', () => {
  editor.eraseAlongSegment(parsePoints('500,500 600,500'), 5);

  editor.commitErase();

  expect(editor.store.getState().canUndo).toBe(false);
});

it('redoes an undone deletion', () => {
  editor.selectInRect(UPPER_AREA);
  editor.deleteSelection();
  editor.undoChange();

  editor.redoChange();

  expect(getStaticIds()).toEqual(['lower']);
});

it('cannot redo after a new stroke', () => {
  editor.addStroke(PEN, parsePoints('1,1'));
  editor.undoChange();

  editor.addStroke(PEN, parsePoints('2,2'));

  expect(editor.store.getState().canRedo).toBe(false);
});

it('keeps the latest 200 undo steps', () => {
  for (let index = 0; index < 201; index += 1) editor.addStroke(PEN, parsePoints('1,1'));

  while (editor.store.getState().canUndo) editor.undoChange();

  expect(editor.store.getState().elementCount).toBe(3);
});

describe('duplicateSelection', () => {
  beforeEach(() => {
    editor.selectInRect(UPPER_AREA);
    editor.duplicateSelection();
  });

  it('deselects the original', () => {
    expect(getStaticIds()).toEqual(['upper', 'lower']);
  });

  it('selects an offset copy', () => {
    expect(editor.store.getState().selection.elements).toMatchObject([
      { points: parsePoints('132,132 232,132') },
    ]);
  });
});

it('grows the page below a new stroke', () => {
  editor.addStroke(PEN, parsePoints('10,3000'));

  expect(editor.store.getState().contentHeight).toBe(3072);
});

it('notifies no subscriber when an empty selection is cleared', () => {
  const listener = jest.fn();
  editor.store.subscribe(listener);

  editor.clearSelection();

  expect(listener).not.toHaveBeenCalled();
});
