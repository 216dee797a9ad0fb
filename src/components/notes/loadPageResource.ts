import type { EditorResource, EditorResourceRequest } from '@/domain/bridge/editorResource';
import type { AppContext } from '@/use-cases/AppContext';
import { loadImageSource } from '@/use-cases/assets/loadImageSource';

import { loadFontFiles } from './loadFontFiles';
import { loadLibraryScript } from './loadLibraryScript';

/** Answers a request from the editor page or the preview page. */
export async function loadPageResource(
  context: AppContext,
  request: EditorResourceRequest,
): Promise<EditorResource> {
  switch (request.type) {
    case 'library':
      return { ...request, script: await loadLibraryScript(request.name) };
    case 'font':
      return {
        ...request,
        files: await loadFontFiles(context.services.fileStorage, request.fontId),
      };
    case 'image': {
      const { assetId, maxWidth } = request;
      return { type: 'image', assetId, dataUri: await loadImageSource(context, assetId, maxWidth) };
    }
  }
}
