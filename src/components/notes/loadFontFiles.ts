import type { FileStorage } from '@/services/FileStorage';
import type { FontId } from '@/theme/appearance';
import type { FontFile } from '@/theme/noteAppearance';
import { FONT_ASSETS } from '@/ui/fontAssets';

/** Reads the regular, bold and italic faces, because a page cannot load a bundled file itself. */
export function loadFontFiles(fileStorage: FileStorage, fontId: FontId): Promise<FontFile[]> {
  async function readFace(moduleId: number, weight: number, isItalic = false): Promise<FontFile> {
    return { fontId, weight, isItalic, base64: await fileStorage.readBundledAssetBase64(moduleId) };
  }

  const faces = FONT_ASSETS[fontId];
  return Promise.all([
    readFace(faces[400], 400),
    readFace(faces[700], 700),
    ...(faces.italic === null ? [] : [readFace(faces.italic, 400, true)]),
  ]);
}
