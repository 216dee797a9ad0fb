import { isAllowedLink } from '../links';

/** "assets/graph.png" or "data:image/png;base64,…" */
const IMAGE_PATH_PATTERN = /^data:image\/|\.(?:avif|bmp|gif|heic|jpe?g|png|svg|tiff?|webp)$/i;
/** "Week%202.md", "slides.pdf#page=2" or "#summary" */
const DOCUMENT_PATH_PATTERN = /^#|\.(?:md|pdf)(?:#|$)/i;

export function isImagePath(path: string): boolean {
  return IMAGE_PATH_PATTERN.test(path);
}

/** Returns false for the "Friday" of "[Deadline]: Friday" and the "x" of "handlers[i](x)". */
export function isLinkDestination(url: string): boolean {
  return isAllowedLink(url) || isImagePath(url) || DOCUMENT_PATH_PATTERN.test(url);
}

/** Returns the text that replaces an image whose file is unavailable. */
export function formatImageLabel(description: string): string {
  return description ? `[Picture: ${description}]` : '[Picture]';
}
