import { printToFileAsync } from 'expo-print';

import type { Printer } from '@/services/Printer';

import { moveToPath } from './nativeFileStorage';

/** In points. */
const PAPER_SIZES = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };

/** In points. Only iOS uses these: Android takes its margins from the `@page` rule. */
const MARGINS = { top: 48, right: 48, bottom: 48, left: 48 };

export const nativePrinter: Printer = {
  async writePdf(html, path, paperSize) {
    const options = { html, ...PAPER_SIZES[paperSize], margins: MARGINS, textZoom: 100 };
    const { uri } = await printToFileAsync(options);
    await moveToPath(uri, path);
  },
};
