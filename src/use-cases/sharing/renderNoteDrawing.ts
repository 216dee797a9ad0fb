import { listDrawingRows, parseDrawingRow } from '@/database/drawingElements';
import { type Computation, mapInSteps, scaleProgress } from '@/domain/computation';
import type { DrawingElement } from '@/domain/drawing/drawingElement';

import type { AppContext } from '../AppContext';
import { runInTimeSlices, type TaskOptions } from '../runInTimeSlices';

const PARSING_FRACTION = 0.05;

/** Parses the note's elements and runs `renderElements` on them, in time slices. */
export async function renderNoteDrawing<Result>(
  { database }: AppContext,
  noteId: string,
  renderElements: (elements: DrawingElement[]) => Computation<Result>,
  task: TaskOptions,
): Promise<Result> {
  const rows = await listDrawingRows(database, noteId);
  function* renderRows(): Computation<Result> {
    const elements = yield* scaleProgress(mapInSteps(rows, parseDrawingRow), 0, PARSING_FRACTION);
    return yield* scaleProgress(renderElements(elements), PARSING_FRACTION, 1);
  }
  return runInTimeSlices(renderRows(), task);
}
