import { FakeDiagnosticsService } from '@dev/fakes/FakeDiagnosticsService';
import { createTestServices } from '@test/support/createTestContext';

import { launchWithDiagnostics } from './launchWithDiagnostics';
import { setDiagnosticsPreference } from '../diagnostics/diagnosticsPreference';

const OPEN_ERROR = new Error('disk I/O error');

/** Returns the services of a new process whose database failed to open. */
async function failLaunch(previousServices) {
  const services = { ...previousServices, diagnostics: new FakeDiagnosticsService() };
  services.sqlDriver.failures.inject('open', { error: OPEN_ERROR });
  await expect(launchWithDiagnostics(services)).rejects.toBe(OPEN_ERROR);
  return services;
}

it('enables reporting before the first screen', async () => {
  const { services } = await launchWithDiagnostics(createTestServices());

  expect(services.diagnostics.isEnabled).toBe(true);
});

it('sends the error of a database that stops opening', async () => {
  const context = await launchWithDiagnostics(createTestServices());

  const { diagnostics } = await failLaunch(context.services);

  expect(diagnostics.sentErrors).toEqual([OPEN_ERROR]);
});

it('sends no launch error after an opt-out', async () => {
  const context = await launchWithDiagnostics(createTestServices());
  await setDiagnosticsPreference(context, false);

  const { diagnostics } = await failLaunch(context.services);

  expect(diagnostics.sentErrors).toEqual([]);
});

it('sends no launch error if the preference was never read', async () => {
  const { diagnostics } = await failLaunch(createTestServices());

  expect(diagnostics.sentErrors).toEqual([]);
});

it('sends the error of a first launch once a retry reads the preference', async () => {
  const services = await failLaunch(createTestServices());

  await launchWithDiagnostics(services);

  expect(services.diagnostics.sentErrors).toEqual([OPEN_ERROR]);
});
