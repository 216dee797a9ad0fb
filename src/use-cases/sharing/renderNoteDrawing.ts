import { listDrawingElements } from '@/database/drawingElements';
import type { Computation } from '@/domain/computation';
import type { DrawingElement } from '@/domain/drawing/drawingElement';

import type { AppContext } from '../AppContext';
import { runInTimeSlices, type TaskOptions } from '../runInTimeSlices';

/** Runs `renderElements` on the note's elements, in time slices. */
export async function renderNoteDrawing<Result>(
  { database }: AppContext,
  noteId: string,
  renderElements: (elements: DrawingElement[]) => Computation<Result>,
  task: TaskOptions,
): Promise<Result> {
  const elements = await database.runTransaction((transaction) =>
    listDrawingElements(transaction, noteId),
  );
  return runInTimeSlices(renderElements(elements), task);
}
