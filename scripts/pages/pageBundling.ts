import { writeFileSync } from 'node:fs';

import { type BuildOptions, buildSync } from 'esbuild';

/** The oldest engines on the supported iOS and Android versions. */
const WEBVIEW_TARGETS = ['safari16.4', 'chrome100'];

/** Matches one UTF-16 code unit outside ASCII, such as "é". */
const NON_ASCII_PATTERN = /[\u0080-\uffff]/g;

/**
 * Rewrites JavaScript or JSON with Unicode escapes. Hermes stores a string at two bytes a character if
 * even one is outside ASCII, and esbuild leaves those of a regular expression as they are.
 */
export function escapeNonAscii(source: string): string {
  return source.replace(
    NON_ASCII_PATTERN,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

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
  return escapeNonAscii(outputFiles.map(({ text }) => text).join(''));
}

/** Writes src/generated/`moduleName`.ts, with one string export for each entry of `constants`. */
export function writeGeneratedModule(moduleName: string, constants: Record<string, string>): void {
  const declarations = Object.entries(constants).map(
    ([name, value]) => `export const ${name}: string = ${JSON.stringify(value)};\n`,
  );
  writeFileSync(`src/generated/${moduleName}.ts`, declarations.join(''));
}
