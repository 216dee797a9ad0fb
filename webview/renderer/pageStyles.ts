import {
  type FontFile,
  getAppearanceCss,
  getFontFaceCss,
  type NoteAppearance,
} from '@/theme/noteAppearance';

export function appendStyle(css: string): HTMLStyleElement {
  const style = document.createElement('style');
  style.textContent = css;
  return document.head.appendChild(style);
}

/** Creates or replaces the stylesheet with `id`. */
export function setStylesheet(id: string, css: string): void {
  const style = document.getElementById(id) ?? Object.assign(appendStyle(css), { id });
  // Replacing a stylesheet restyles the whole page, even if the text is equal.
  if (style.textContent !== css) style.textContent = css;
}

export function applyAppearance(appearance: NoteAppearance): void {
  setStylesheet('appearance', getAppearanceCss(appearance));
}

export function installFonts(files: readonly FontFile[]): void {
  const previousFaces = new Set(document.fonts);
  appendStyle(getFontFaceCss(files));
  // A face is otherwise decoded at its first use, which would be while a note opens.
  for (const face of document.fonts) {
    if (!previousFaces.has(face)) void face.load();
  }
}
