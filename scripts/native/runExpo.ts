import { execFileSync } from 'node:child_process';

const MAX_OUTPUT_BYTE_COUNT = 64 * 1024 * 1024;

/** Runs the Expo CLI without network access and returns its standard output. */
export function runExpo(cliArguments: string[], environment: Record<string, string> = {}): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    encoding: 'utf8',
    env: { ...process.env, ...environment, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    maxBuffer: MAX_OUTPUT_BYTE_COUNT,
  });
}
