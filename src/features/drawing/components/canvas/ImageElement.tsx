import { FilterMode, Image, MipmapMode, Rect, useImage } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import type { PlacedImage } from '@/domain/drawing/drawingElement';
import { DEFAULT_PALETTES } from '@/theme/colors';
import type { Selection } from '@/use-cases/note-sessions/DrawingEditor';

import { DragGroup } from './DragGroup';
import type { SelectionDrag } from '../../hooks/selectionDrag';

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

interface ImageElementProps {
  element: PlacedImage;
  /** Undefined while it loads, and if the file is missing. */
  uri: string | undefined;
  selection: Selection | null;
  drag: SelectionDrag;
}

export function ImageElement({ element, uri, selection, drag }: ImageElementProps): ReactElement {
  const image = useImage(uri);
  // Ink over an image has its light colors, so a transparent or missing image needs a light fill.
  const { surface, controlBackground } = DEFAULT_PALETTES.light;
  const content = (
    <>
      <Rect rect={element.bounds} color={image ? surface : controlBackground} />
      {image && <Image image={image} rect={element.bounds} fit="fill" sampling={SAMPLING} />}
    </>
  );
  if (!selection?.elements.includes(element)) return content;
  return (
    <DragGroup key={selection.id} selectionId={selection.id} drag={drag}>
      {content}
    </DragGroup>
  );
}
