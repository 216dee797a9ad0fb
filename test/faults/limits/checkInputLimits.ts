// Usage: npm run check:limits -- [part of a case name]
import { spawnSync } from 'node:child_process';

import { LIMIT_CASES } from './limitCases';

const MAX_HEAP_MB = 256;
/** Also counts Node, SQLite, and the fake file system's copies of the input. */
const MAX_RSS_MB = 768;
const TIMEOUT_MS = 180_000;

function runInChildProcess(caseName) {
  const { status, signal, stdout, stderr } = spawnSync(
    process.execPath,
    [
      `--max-old-space-size=${MAX_HEAP_MB}`,
      '--import=tsx',
      'test/faults/limits/runLimitCase.ts',
      caseName,
    ],
    { encoding: 'utf8', timeout: TIMEOUT_MS, env: { ...process.env, TZ: 'Europe/London' } },
  );
  if (status !== 0)
    return { hasPassed: false, details: `exited with ${signal ?? status}\n${stderr}` };

  const { refusalMs, acceptanceMs, peakRssMb } = JSON.parse(stdout.trim().split('\n').at(-1));
  return {
    hasPassed: peakRssMb <= MAX_RSS_MB,
    details: `accepted in ${acceptanceMs} ms, refused in ${refusalMs} ms, peak RSS ${peakRssMb} MB`,
  };
}

const [nameFilter = ''] = process.argv.slice(2);
const caseNames = Object.keys(LIMIT_CASES).filter((name) => name.includes(nameFilter));
if (caseNames.length === 0) throw new Error(`No case name contains "${nameFilter}"`);

for (const caseName of caseNames) {
  const { hasPassed, details } = runInChildProcess(caseName);
  console.log(`${hasPassed ? 'PASS' : 'FAIL'} ${caseName}: ${details}`);
  if (!hasPassed) process.exitCode = 1;
}
