import type { LibraryName } from '@/domain/document/libraries';

import { bundleEntryPoint } from './pageBundling';

/** Returns a self-contained script that registers the library on `window`. */
export function bundleLibrary(name: LibraryName): string {
  if (name === 'chart') return bundleEntryPoint('webview/renderer/chartLibrary.ts');

  // Every supported engine reads WOFF2, the first source of each font face.
  const css = bundleEntryPoint('katex/dist/katex.css', {
    loader: { '.woff2': 'dataurl', '.woff': 'empty', '.ttf': 'empty' },
  });
  return bundleEntryPoint('webview/renderer/mathLibrary.ts', {
    define: { KATEX_CSS: JSON.stringify(css) },
  });
}
