import { storePageSizes } from '@/database/pdfDocuments';
import type { StrokeContent } from '@/domain/drawing/drawingElement';
import type { Size } from '@/domain/drawing/geometry';
import { type Asset, createAssetNode } from '@/domain/notes/asset';
import type { NoteKey } from '@/domain/notes/noteEdit';
import { createPdfLayout } from '@/domain/pdf/pdfLayout';
import { importPdf } from '@/use-cases/assets/importAsset';
import { createPdfInkStorage } from '@/use-cases/note-storage/pdfInkStorage';
import { appendToNote } from '@/use-cases/notes/applyNoteEdit';

import type { ScenarioContext } from './scenario';
import type { ExternalFile } from '../fakes/FakeFileStorage';

export async function seedAttachment(
  context: ScenarioContext,
  noteKey: NoteKey,
  file: ExternalFile,
): Promise<Asset> {
  const asset = await importPdf(context, context.services.fileStorage.addPickedFile(file));
  await appendToNote(context, noteKey, [createAssetNode(asset)]);
  return asset;
}

export async function seedPdfInk(
  context: ScenarioContext,
  assetId: string,
  pageSizes: Size[],
  contents: readonly StrokeContent[],
): Promise<void> {
  const { idGenerator } = context.services;
  const strokes = contents.map((content, sortIndex) => ({
    ...content,
    sortIndex,
    id: idGenerator.createId(),
  }));
  await storePageSizes(context.database, assetId, pageSizes);
  await createPdfInkStorage(context, assetId, createPdfLayout(pageSizes)).saveElements(
    strokes,
    [],
    [],
  );
}
