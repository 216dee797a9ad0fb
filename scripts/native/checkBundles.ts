import { deepStrictEqual, ok } from 'node:assert';
import { readFileSync, statSync } from 'node:fs';

import * as z from 'zod/mini';

import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = 'dist/native';

/** Matches "/dev/fakes/FakeClock.ts" and "/src/domain/week.test.ts", but nothing in "/node_modules". */
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\/|^\/src\/.*\.test\.tsx?$/;

const platformSchema = z.object({ bundle: z.string() });
const metadataSchema = z.object({
  fileMetadata: z.object({ ios: platformSchema, android: platformSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readOutputJson(path: string): unknown {
  return JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${path}`, 'utf8'));
}

/** Exports the production entry point, and throws if a bundle contains development code. */
export function checkBundles(): void {
  // React Native ships no Hermes compiler for Linux on Arm.
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const bytecodeFlags = hasCompiler ? [] : ['--no-bytecode'];
  runExpo(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeFlags]);

  const { fileMetadata } = metadataSchema.parse(readOutputJson('metadata.json'));
  for (const { bundle } of Object.values(fileMetadata)) {
    const { sources } = sourceMapSchema.parse(readOutputJson(`${bundle}.map`));
    ok(
      sources.includes('/index.ts'),
      `The sources of ${bundle} must be relative to the project root`,
    );
    deepStrictEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
      [],
    );
    const { size } = statSync(`${OUTPUT_DIRECTORY}/${bundle}`);
    console.log(`${bundle}: ${sources.length} modules, ${(size / 1e6).toFixed(1)} MB`);
  }
}
