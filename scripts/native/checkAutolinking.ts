import { ok } from 'node:assert';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import * as z from 'zod/mini';

const expoModulesSchema = z.object({ modules: z.array(z.object({ packageName: z.string() })) });
const reactNativeConfigSchema = z.object({ dependencies: z.record(z.string(), z.unknown()) });
const lockfileSchema = z.object({
  packages: z.record(
    z.string(),
    z.object({ dev: z.optional(z.boolean()), devOptional: z.optional(z.boolean()) }),
  ),
});

function runAutolinking(command: string, platform: string): unknown {
  const cliArguments = [
    require.resolve('expo/bin/autolinking'),
    command,
    '--platform',
    platform,
    '--json',
  ];
  return JSON.parse(execFileSync(process.execPath, cliArguments, { encoding: 'utf8' }));
}

function listAutolinkedPackages(platform: string): string[] {
  const { modules } = expoModulesSchema.parse(runAutolinking('resolve', platform));
  const { dependencies } = reactNativeConfigSchema.parse(
    runAutolinking('react-native-config', platform),
  );
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}

/** Throws if a store build would link a package that only `devDependencies` require. */
export function checkAutolinking(): void {
  const { packages } = lockfileSchema.parse(JSON.parse(readFileSync('package-lock.json', 'utf8')));
  for (const platform of ['ios', 'android']) {
    for (const packageName of listAutolinkedPackages(platform)) {
      const entry = packages[`node_modules/${packageName}`];
      const isDevelopmentOnly = entry?.dev || entry?.devOptional;
      ok(
        !isDevelopmentOnly,
        `The development dependency ${packageName} must not be autolinked on ${platform}`,
      );
    }
  }
}
