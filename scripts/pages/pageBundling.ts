import { writeFileSync } from 'node:fs';

import { type BuildOptions, buildSync } from 'esbuild';

/** The oldest engines on the supported iOS and Android versions. */
const WEBVIEW_TARGETS = ['safari16.4', 'chrome100'];

/** Returns the minified bundle of a script or stylesheet. */
export function bundleEntryPoint(entryPoint: string, options: BuildOptions = {}): string {
  const { outputFiles } = buildSync({
    entryPoints: [entryPoint],
    bundle: true,
    minify: true,
    format: 'iife',
    target: WEBVIEW_TARGETS,
    ...options,
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}

/** Writes src/generated/`moduleName`.ts, with one string export for each entry of `constants`. */
export function writeGeneratedModule(moduleName: string, constants: Record<string, string>): void {
  const declarations = Object.entries(constants).map(
    ([name, value]) => `export const ${name}: string = ${JSON.stringify(value)};\n`,
  );
  writeFileSync(`src/generated/${moduleName}.ts`, declarations.join(''));
}
