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

let appearanceStyle: HTMLStyleElement | undefined;

export function applyAppearance(appearance: NoteAppearance): void {
  const css = getAppearanceCss(appearance);
  appearanceStyle ??= appendStyle(css);
  // Replacing a stylesheet restyles the whole page, even if the text is equal.
  if (appearanceStyle.textContent !== css) appearanceStyle.textContent = css;
}

export function installFonts(files: readonly FontFile[]): void {
  const previousFaces = new Set(document.fonts);
  appendStyle(getFontFaceCss(files));
  // A face is otherwise decoded at its first use, which would be while a note opens.
  for (const face of document.fonts) {
    if (!previousFaces.has(face)) void face.load();
  }
}
