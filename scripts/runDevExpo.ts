// Runs the Expo CLI on the dev entry point: `start` serves it and `export` builds it for the tests.
import { spawn } from 'node:child_process';

import { SHARE_PAGE_PORT } from '@dev/sharePagePort';

import { copyPreviewLibraries } from './copyPreviewLibraries';
import { serveDirectory } from './serveDirectory';

const [command = 'start', ...options] = process.argv.slice(2);

copyPreviewLibraries();

if (command === 'start') {
  serveDirectory('dist/share-page', SHARE_PAGE_PORT).then(
    ({ url }) => console.log(`Recipient page: ${url}/n`),
    (error) =>
      console.warn(`The recipient page is not served on port ${SHARE_PAGE_PORT}: ${error}`),
  );
}

spawn(process.execPath, [require.resolve('expo/bin/cli'), command, ...options], {
  cwd: 'dev',
  stdio: 'inherit',
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
}).on('exit', (exitCode) => process.exit(exitCode ?? 1));
