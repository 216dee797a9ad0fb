import { isAllowedLink } from '@/domain/document/links';

import { createInertElement, selectElements } from './htmlElements';
import { formatPlaceholder } from '../commands/imagePlaceholders';

/** An image that is at most this many pixels wide and high is an icon or a tracking pixel. */
const MAX_ICON_SIZE = 32;
/** "16" or "17.6px", but not "2in" or "30%". */
const PIXEL_SIZE_PATTERN = /^([\d.]+)(?:px)?$/;
/** The "🙂" that chat apps give an emoji's image as its `alt`. */
const EMOJI_PATTERN = /^\p{Extended_Pictographic}\P{L}*$/u;

/** An image that has no web address. The pasted text has `placeholder` at its position. */
export interface PastedImage {
  source: string;
  placeholder: string;
}

function isIcon(image: HTMLElement): boolean {
  return ['width', 'height'].every((name) => {
    const size = image.getAttribute(name) ?? image.style.getPropertyValue(name);
    return Number(PIXEL_SIZE_PATTERN.exec(size)?.[1]) <= MAX_ICON_SIZE;
  });
}

function createLink(image: HTMLElement, href: string, text: string): HTMLElement | string {
  if (image.closest('a[href]')) return text;
  const link = createInertElement(image, 'a', { href });
  link.textContent = text;
  return link;
}

/**
 * Replaces each image with text, and returns those that have a placeholder, numbered from
 * `firstNumber`. A note loads nothing from the network, so a remote image becomes a link to it.
 */
export function normalizeImages(body: HTMLElement, firstNumber: number): PastedImage[] {
  const images: PastedImage[] = [];
  for (const image of selectElements(body, 'img[src]')) {
    const source = image.getAttribute('src') ?? '';
    const alt = image.getAttribute('alt')?.trim() ?? '';
    if (isIcon(image) || EMOJI_PATTERN.test(alt)) {
      image.replaceWith(alt);
    } else if (isAllowedLink(source)) {
      image.replaceWith(' ', createLink(image, source, alt || 'Picture'), ' ');
    } else {
      const placeholder = formatPlaceholder(firstNumber + images.length);
      image.replaceWith(placeholder);
      images.push({ source, placeholder });
    }
  }
  return images;
}
