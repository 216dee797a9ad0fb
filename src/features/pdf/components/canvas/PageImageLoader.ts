import { Skia, type SkImage } from '@shopify/react-native-skia';
import { createStore } from 'zustand/vanilla';

import { IMAGE_DISPOSAL_DELAY_MS } from '@/domain/drawing/tiles';
import { FULL_PAGE_RESOLUTION, getPageImageKey, type PageImageSpec } from '@/domain/pdf/pageImages';

export interface PageImage extends PageImageSpec {
  image: SkImage;
}

export interface PageImageSource {
  loadUri: (spec: PageImageSpec, signal: AbortSignal) => Promise<string>;
  onError: (error: unknown) => void;
}

/** A page has one slot for its whole image, and one for the sharper image of its visible part. */
export function getSlotKey({ page, resolution }: PageImageSpec): string {
  return `${page.pageIndex}-${resolution === FULL_PAGE_RESOLUTION ? 'full' : 'detail'}`;
}

/** Holds only the images near the viewport, so that memory does not depend on the page count. */
export class PageImageLoader {
  /** `images` is in paint order. */
  readonly store = createStore<{ images: PageImage[] }>(() => ({ images: [] }));
  private readonly controllers = new Map<string, AbortController>();

  constructor(private readonly source: PageImageSource) {}

  /** An image stays in its slot until its replacement has loaded, so panning never flickers. */
  showImages(specs: readonly PageImageSpec[]): void {
    const specsByKey = new Map(specs.map((spec) => [getPageImageKey(spec), spec]));
    for (const [key, controller] of this.controllers) {
      if (specsByKey.has(key)) continue;
      controller.abort();
      this.controllers.delete(key);
    }
    for (const [key, spec] of specsByKey) {
      if (this.controllers.has(key)) continue;
      const controller = new AbortController();
      this.controllers.set(key, controller);
      void this.loadImage(spec, controller.signal);
    }
    const slotKeys = new Set(specs.map(getSlotKey));
    this.setImages(this.store.getState().images.filter((image) => slotKeys.has(getSlotKey(image))));
  }

  private async loadImage(spec: PageImageSpec, signal: AbortSignal): Promise<void> {
    try {
      const data = await Skia.Data.fromURI(await this.source.loadUri(spec, signal));
      const image = signal.aborted ? null : Skia.Image.MakeImageFromEncoded(data);
      data.dispose();
      if (!image) throw new Error(`The image of pageIndex ${spec.page.pageIndex} was not decoded`);
      const { images } = this.store.getState();
      const otherImages = images.filter((other) => getSlotKey(other) !== getSlotKey(spec));
      this.setImages([...otherImages, { ...spec, image }]);
    } catch (error) {
      if (!signal.aborted) this.source.onError(error);
    }
  }

  private setImages(images: PageImage[]): void {
    for (const entry of this.store.getState().images) {
      if (!images.includes(entry)) setTimeout(() => entry.image.dispose(), IMAGE_DISPOSAL_DELAY_MS);
    }
    images.sort((first, second) => first.resolution - second.resolution);
    this.store.setState({ images });
  }
}
