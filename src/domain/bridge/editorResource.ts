import type { FontId } from '@/theme/appearance';
import type { FontFile } from '@/theme/noteAppearance';

import type { LibraryName } from '../document/libraries';

/** The page requests a resource when it first needs it. It keeps libraries and fonts across notes. */
export type EditorResourceRequest =
  | { type: 'library'; name: LibraryName }
  | { type: 'font'; fontId: FontId }
  /** `maxWidth` is the displayed width in device pixels. */
  | { type: 'image'; assetId: string; maxWidth: number };

export type EditorResource =
  | { type: 'library'; name: LibraryName; script: string }
  | { type: 'font'; fontId: FontId; files: FontFile[] }
  /** `dataUri` is null when the image's file is missing. */
  | { type: 'image'; assetId: string; dataUri: string | null };
