// Metro cannot bundle these WebAssembly libraries, so the preview loads them from dev/public.
import { cpSync } from 'node:fs';
import { basename } from 'node:path';

const LIBRARY_PATHS = [
  '@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.mjs',
  '@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.wasm',
  'canvaskit-wasm/bin/full/canvaskit.wasm',
];

export function copyPreviewLibraries(): void {
  for (const path of LIBRARY_PATHS)
    cpSync(`node_modules/${path}`, `dev/public/vendor/${basename(path)}`);
}
