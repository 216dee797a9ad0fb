import {
  createStrokeContent,
  type ElementContent,
  type StrokeContent,
  type StrokePoint,
} from '@/domain/drawing/drawingElement';
import type { InkColor } from '@/domain/drawing/ink';
import { getShapePoints } from '@/domain/drawing/shape';
import type { NoteKey } from '@/domain/notes/noteEdit';
import type { AppContext } from '@/use-cases/AppContext';
import { saveDrawingElements } from '@/use-cases/note-storage/drawingStorage';

import { createCurve, generateHandwriting } from './handwriting';

const AXES = [
  '104,210 104,690',
  '104,690 620,690',
  '104,210 91,232',
  '104,210 117,232',
  '620,690 598,677',
  '620,690 598,703',
];

export function createPenStrokes(
  color: InkColor,
  size: number,
  strokes: StrokePoint[][],
): StrokeContent[] {
  return strokes.map((points) => createStrokeContent({ tool: 'pen', color, size }, points));
}

/** A supply and demand diagram with a highlighted title and a caption. */
export function createSampleDrawing(): StrokeContent[] {
  const dashes = Array.from({ length: 9 }, (_, index) => index * 22).flatMap((offset) => [
    `${116 + offset},496 ${124 + offset},496`,
    `344,${678 - offset} 344,${670 - offset}`,
  ]);
  return [
    createStrokeContent(
      { tool: 'highlighter', color: 'yellow', size: 44 },
      createCurve('66,108 260,106 456,107'),
    ),
    ...createPenStrokes('black', 4.5, generateHandwriting('Market equilibrium', 62, 124, 2.6)),
    ...createPenStrokes('black', 4.5, AXES.map(createCurve)),
    ...createPenStrokes('black', 3, dashes.map(createCurve)),
    ...createPenStrokes('black', 4, [
      ...generateHandwriting('P', 48, 262, 2),
      ...generateHandwriting('Q', 584, 754, 2),
    ]),
    ...createPenStrokes('blue', 6, [createCurve('152,258 230,388 344,496 460,580 572,632')]),
    ...createPenStrokes('blue', 4, generateHandwriting('D', 588, 644, 2)),
    ...createPenStrokes('red', 6, [createCurve('156,640 250,576 344,496 460,384 556,266')]),
    ...createPenStrokes('red', 4, generateHandwriting('S', 572, 264, 2)),
    ...createPenStrokes('green', 4.5, [
      getShapePoints({ kind: 'circle', center: [344, 496], radius: 36 }),
    ]),
    ...createPenStrokes(
      'black',
      3.5,
      generateHandwriting('a tax shifts supply left', 100, 956, 2.1),
    ),
  ];
}

export function seedDrawing(
  context: AppContext,
  noteKey: NoteKey,
  contents: readonly ElementContent[],
): Promise<void> {
  const elements = contents.map((content, sortIndex) => ({
    ...content,
    id: context.services.idGenerator.createId(),
    sortIndex,
  }));
  return saveDrawingElements(context, noteKey, elements);
}
