// The child process of checkInputLimits.ts. Its one argument is a key of LIMIT_CASES.
import assert from 'node:assert/strict';

import { updateSettings } from '@/database/settings';
import { seedMidTerm } from '@dev/scenarios/midTerm';

import { LIMIT_CASES } from './limitCases';
import { dumpData } from '../../support/backupFixtures';
import { createTestContext } from '../../support/createTestContext';

async function measureDurationMs(operation) {
  const startTime = performance.now();
  await operation();
  return Math.round(performance.now() - startTime);
}

async function runLimitCase({ limit, message, submitInput }) {
  const { default: initializeSqlite } = await import('@sqlite.org/sqlite-wasm');
  globalThis.sqlite = await initializeSqlite();
  const context = await createTestContext();
  await seedMidTerm(context);
  // The backup case exports first, which stores this value.
  await updateSettings(context.database, {
    lastBackupAt: context.services.clock.getCurrentTime().getTime(),
  });
  const initialData = await dumpData(context);

  const refusalMs = await measureDurationMs(() =>
    assert.rejects(submitInput(context, limit + 1), { userMessage: new RegExp(message) }),
  );
  assert.deepEqual(await dumpData(context), initialData, 'The refused input changed stored data');
  const acceptanceMs = await measureDurationMs(() => submitInput(context, limit));
  return { refusalMs, acceptanceMs, peakRssMb: Math.round(process.resourceUsage().maxRSS / 1024) };
}

void runLimitCase(LIMIT_CASES[process.argv[2]]).then((result) =>
  console.log(JSON.stringify(result)),
);
