import { createStore } from 'zustand/vanilla';

import type { AttachmentPreview } from '@/domain/bridge/appMessage';
import type { EditorResource, EditorResourceRequest } from '@/domain/bridge/editorResource';
import type { LibraryName } from '@/domain/document/libraries';
import type { FontId } from '@/theme/appearance';

import type { AppChannel } from './AppChannel';
import { installLibrary, isLibraryInstalled } from '../../renderer/libraries';
import { installFonts } from '../../renderer/pageStyles';

type ResourceListener = (resource: EditorResource) => void;

function getResourceKey(resource: EditorResource | EditorResourceRequest): string {
  switch (resource.type) {
    case 'library':
      return `library:${resource.name}`;
    case 'font':
      return `font:${resource.fontId}`;
    case 'image':
      return `image:${resource.assetId}`;
  }
}

/** Requests libraries, fonts and images from the app, because the page can read no file or URL. */
export class ResourceLoader {
  /** By asset id. The app sends each one without a request, and again when it changes. */
  readonly attachmentPreviews = createStore<Record<string, AttachmentPreview>>(() => ({}));
  private readonly pendingListeners = new Map<string, ResourceListener[]>();
  private readonly installedFontIds = new Set<FontId>();

  constructor(private readonly channel: AppChannel) {}

  loadFont(fontId: FontId): void {
    if (!this.installedFontIds.has(fontId)) this.requestResource({ type: 'font', fontId }, []);
  }

  /** Does nothing if the library is already installed. */
  loadLibrary(name: LibraryName, onInstalled: () => void): void {
    if (!isLibraryInstalled(name)) this.requestResource({ type: 'library', name }, [onInstalled]);
  }

  /** `onLoaded` receives null if the image's file is missing. */
  loadImage(assetId: string, maxWidth: number, onLoaded: (dataUri: string | null) => void): void {
    this.requestResource({ type: 'image', assetId, maxWidth }, [
      (resource) => onLoaded(resource.type === 'image' ? resource.dataUri : null),
    ]);
  }

  receiveResource(resource: EditorResource): void {
    if (resource.type === 'library' && !isLibraryInstalled(resource.name)) {
      installLibrary(resource.script);
    }
    if (resource.type === 'font' && !this.installedFontIds.has(resource.fontId)) {
      this.installedFontIds.add(resource.fontId);
      installFonts(resource.files);
    }
    const key = getResourceKey(resource);
    const listeners = this.pendingListeners.get(key) ?? [];
    this.pendingListeners.delete(key);
    listeners.forEach((listener) => listener(resource));
  }

  /** The app may not answer a closed instance, so the next instance must request again. */
  cancelRequests(): void {
    this.pendingListeners.clear();
  }

  private requestResource(request: EditorResourceRequest, listeners: ResourceListener[]): void {
    const key = getResourceKey(request);
    const pendingListeners = this.pendingListeners.get(key);
    if (pendingListeners) {
      pendingListeners.push(...listeners);
      return;
    }
    this.pendingListeners.set(key, listeners);
    this.channel.send({ type: 'resourceRequested', request });
  }
}
